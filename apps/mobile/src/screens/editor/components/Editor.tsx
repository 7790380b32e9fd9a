/** An open draft: its phrases over the toolbar, or Tap to time in their place. */
import Timer from 'lucide-react-native/icons/timer';
import { useMemo, useReducer, useRef, useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { Button, Notice, Screen, useSheets } from '../../../components';
import type { OpenedText } from '../../../hooks/library/editing';
import { useT } from '../../../i18n/wording';
import type { Spot } from '../../../lib/editing/moves';
import { phraseLimit } from '../../../lib/editing/problems';
import { shiftTimings, timePhrase } from '../../../lib/editing/timings';
import { isTimed } from '../../../lib/media/time';
import { TapToTime } from '../../media/TapToTime';
import { editorReducer, openEditor } from '../editorState';
import { useSaving } from '../useSaving';
import { DraftList } from './DraftList';
import { EditorToolbar } from './EditorToolbar';
import { HistoryButtons } from './HistoryButtons';
import { TimingsMenu } from './TimingsMenu';

interface Props {
  opened: OpenedText;
  startIndex: number;
}

export function Editor({ opened, startIndex }: Props): ReactNode {
  const t = useT();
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
  const stopTapping = (): void => setTappingFrom(null);

  const { save, saving } = useSaving({
    opened,
    draft,
    phraseLimit: limit,
    onBadPhrase: index => dispatch({ type: 'reveal', index }),
    stepBack: tappingFrom === null ? undefined : stopTapping,
  });

  function openTimings(): void {
    sheets.show(
      <TimingsMenu
        textId={opened.textId}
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

  if (tappingFrom !== null) {
    return (
      <Screen
        title={t('editor.timings.tap')}
        actions={
          <Button
            look="bare"
            size="small"
            label={t('common.done')}
            onPress={stopTapping}
          />
        }
      >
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
        />
      </Screen>
    );
  }

  return (
    <Screen
      title={t('editor.title')}
      actions={
        <>
          <HistoryButtons
            history={history}
            disabled={saving}
            onPress={type => dispatch({ type })}
          />
          <Button
            size="small"
            label={t('common.save')}
            busy={saving}
            onPress={save}
            className="ml-1 mr-2.5"
          />
        </>
      }
    >
      <View className="border-b-hairline border-line">
        {!showsTimings && <UntimedNotice onPress={openTimings} />}
      </View>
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

function UntimedNotice({ onPress }: { onPress: () => void }): ReactNode {
  const t = useT();
  return (
    <View className="px-4 pb-3 pt-1">
      <Notice
        icon={Timer}
        message={t('editor.timings.none')}
        action={{ label: t('editor.timings.add'), onPress }}
      />
    </View>
  );
}
