/** What can be done to the selected phrase and to the whole draft. It stays above the keyboard. */
import Copy from 'lucide-react-native/icons/copy';
import Merge from 'lucide-react-native/icons/merge';
import Scissors from 'lucide-react-native/icons/scissors';
import Timer from 'lucide-react-native/icons/timer';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { BarButton, guarded, useShowToast } from '../../../components';
import { useT } from '../../../i18n/wording';
import { tidyDraft } from '../../../lib/editing/tidy';
import {
  mergeWithNext,
  removePhrase,
  splitPhrase,
} from '../../../lib/editing/wording';
import { wholeText } from '../../../lib/reading/wholeText';
import { useServices } from '../../../store/services';
import type { EditorState } from '../editorState';
import type { RowTools } from './DraftRow';

interface Props extends Pick<RowTools, 'dispatch' | 'cursor'> {
  state: EditorState;
  onTimings: () => void;
}

export function EditorToolbar({
  state: { history, selected },
  dispatch,
  cursor,
  onTimings,
}: Props): ReactNode {
  const t = useT();
  const showToast = useShowToast();
  const { device } = useServices();
  const draft = history.present;

  function split(): void {
    const offset =
      cursor.current?.phraseId === draft.phrases[selected].id
        ? cursor.current.offset
        : 0;
    const edited = splitPhrase(draft, selected, offset, device.randomId());
    if (edited === draft) {
      return showToast(t('editor.cannotSplit'));
    }
    dispatch({ type: 'edit', draft: edited, select: selected + 1 });
  }

  function merge(): void {
    const edited = mergeWithNext(draft, selected);
    if (edited === draft) {
      return showToast(t('editor.cannotMerge'));
    }
    dispatch({ type: 'edit', draft: edited });
  }

  function remove(): void {
    if (draft.phrases.length === 1) {
      return showToast(t('editor.refused.noText'));
    }
    dispatch({ type: 'edit', draft: removePhrase(draft, selected) });
    showToast(t('editor.deleted', { phrase: selected + 1 }));
  }

  async function copy(): Promise<void> {
    await device.copyText(wholeText(tidyDraft(draft).phrases));
    showToast(t('reader.textCopied'));
  }

  return (
    <View role="toolbar" className="flex-row border-t-hairline border-line">
      <BarButton
        icon={Scissors}
        label={t('editor.toolbar.split')}
        onPress={split}
      />
      <BarButton
        icon={Merge}
        label={t('editor.toolbar.merge')}
        onPress={merge}
      />
      <BarButton
        icon={Trash}
        label={t('common.delete')}
        onPress={guarded(remove)}
      />
      <BarButton
        icon={Timer}
        label={t('editor.toolbar.timings')}
        onPress={onTimings}
      />
      <BarButton icon={Copy} label={t('editor.toolbar.copy')} onPress={copy} />
    </View>
  );
}
