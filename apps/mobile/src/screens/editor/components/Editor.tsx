/** An open draft: its phrases over the toolbar, or Tap to time in their place. */
import Redo from 'lucide-react-native/icons/redo-2';
import Timer from 'lucide-react-native/icons/timer';
import Undo from 'lucide-react-native/icons/undo-2';
import { useMemo, useReducer, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  Button,
  IconButton,
  Notice,
  Screen,
  useSheets,
} from '../../../components';
import type { OpenedText } from '../../../hooks/editing';
import type { Spot } from '../../../lib/editing/moves';
import { phraseLimit } from '../../../lib/editing/problems';
import { shiftTimings, timePhrase } from '../../../lib/editing/timings';
import { isTimed } from '../../../lib/media/time';
import { TapToTime } from '../../media/TapToTime';
import { editorReducer, openEditor } from '../editorState';
import { useSaving } from '../useSaving';
import { DraftList } from './DraftList';
import { EditorToolbar } from './EditorToolbar';
import { TimingsMenu } from './TimingsMenu';

interface Props {
  opened: OpenedText;
  startIndex: number;
}

export function Editor({ opened, startIndex }: Props): ReactNode {
  const { t } = useTranslation();
  const sheets = useSheets();
  const [state, dispatch] = useReducer(
    editorReducer,
    openEditor(opened.phrases, startIndex),
  );
  const { history, selected } = state;
  const draft = history.present;
  const cursor = useRef<Spot>(null);
  const limit = useMemo(() => phraseLimit(opened.phrases), [opened]);
  const [showsTimings, setShowsTimings] = useState(() =>
    opened.phrases.some(isTimed),
  );
  const [tappingFrom, setTappingFrom] = useState<number | null>(null);

  const { save, saving } = useSaving({
    opened,
    draft,
    phraseLimit: limit,
    onBadPhrase(index) {
      setTappingFrom(null);
      dispatch({ type: 'reveal', index });
    },
  });

  function openTimings(): void {
    sheets.show(
      <TimingsMenu
        phrases={draft.phrases}
        selected={selected}
        onTap={setTappingFrom}
        onType={showsTimings ? undefined : () => setShowsTimings(true)}
        onShift={shift =>
          dispatch({ type: 'edit', draft: shiftTimings(draft, shift) })
        }
      />,
    );
  }

  const saveButton = (
    <Button
      size="small"
      label={t('common.save')}
      busy={saving}
      onPress={save}
      className="ml-1 mr-2.5"
    />
  );
  if (tappingFrom !== null) {
    return (
      <Screen title={t('editor.timings.tap')} actions={saveButton}>
        <TapToTime
          textId={opened.textId}
          phrases={draft.phrases}
          startIndex={tappingFrom}
          onTimed={(index, span) => {
            setShowsTimings(true);
            dispatch({
              type: 'edit',
              draft: timePhrase(draft, index, span),
              select: index,
              run: `tapping from ${tappingFrom}`,
            });
          }}
          onClose={() => setTappingFrom(null)}
        />
      </Screen>
    );
  }

  return (
    <Screen
      title={t('editor.title')}
      actions={
        <>
          <IconButton
            icon={Undo}
            label={t('common.undo')}
            disabled={saving || history.past.length === 0}
            onPress={() => dispatch({ type: 'undo' })}
          />
          <IconButton
            icon={Redo}
            label={t('editor.redo')}
            disabled={saving || history.future.length === 0}
            onPress={() => dispatch({ type: 'redo' })}
          />
          {saveButton}
        </>
      }
    >
      {!showsTimings && (
        <View className="px-4 pb-2 pt-1">
          <Notice
            icon={Timer}
            message={t('editor.timings.none')}
            action={{ label: t('editor.timings.add'), onPress: openTimings }}
          />
        </View>
      )}
      <DraftList
        state={state}
        dispatch={dispatch}
        cursor={cursor}
        limit={limit}
        showsTimings={showsTimings}
      />
      <EditorToolbar
        state={state}
        dispatch={dispatch}
        cursor={cursor}
        onTimings={openTimings}
      />
      {/* Takes the touches, since an edit made now would miss the save. */}
      {saving && <View collapsable={false} className="absolute inset-0" />}
    </Screen>
  );
}
