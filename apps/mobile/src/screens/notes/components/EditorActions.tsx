/** The header of an open note: undo, redo and delete. It also asks before leaving anything unsaved. */
import { useNavigation } from '@react-navigation/native';
import Redo from 'lucide-react-native/icons/redo-2';
import Trash from 'lucide-react-native/icons/trash';
import Undo from 'lucide-react-native/icons/undo-2';
import type { ReactNode } from 'react';

import {
  IconButton,
  useConfirmDeletion,
  useLeaveGuard,
} from '../../../components';
import {
  useDeleteDraft,
  type DraftState,
  type NoteDraft,
} from '../../../hooks/notebook/notes';
import { useT } from '../../../i18n/wording';
import type { EditorControls } from './FormatBar';

interface Props extends EditorControls {
  draft: NoteDraft;
  state: DraftState;
}

export function EditorActions({ draft, state, editor, run }: Props): ReactNode {
  const t = useT();
  const navigation = useNavigation();
  const confirmDeletion = useConfirmDeletion();
  const deleting = useDeleteDraft(draft);
  const liftGuard = useLeaveGuard(state.problem !== null);

  function leave(): void {
    liftGuard();
    navigation.goBack();
  }

  async function remove(): Promise<void> {
    run('blur');
    if (await confirmDeletion(t('notes.delete', { returnObjects: true }))) {
      deleting.mutate(undefined, { onSuccess: leave });
    }
  }

  return (
    <>
      <IconButton
        repeats
        icon={Undo}
        label={t('common.undo')}
        disabled={!editor.canUndo}
        onPress={() => run('undo')}
      />
      <IconButton
        repeats
        icon={Redo}
        label={t('common.redo')}
        disabled={!editor.canRedo}
        onPress={() => run('redo')}
      />
      <IconButton
        icon={Trash}
        label={t('notes.delete.action')}
        disabled={state.presence !== 'stored'}
        onPress={remove}
      />
    </>
  );
}
