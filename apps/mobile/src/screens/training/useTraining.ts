/** A sitting of training: its settings, the current phrase, and the player that follows them. */
import { useEffect, useMemo, useState } from 'react';
import useLatestCallback from 'use-latest-callback';

import { usePlayer } from '../../hooks/media/player';
import {
  useRecordTraining,
  useSaveTrainingSettings,
} from '../../hooks/media/training';
import type { TextSummary } from '../../hooks/reading/reading';
import type { Player, PlayerState } from '../../lib/training/player';
import type { Cue, Plan } from '../../lib/training/sequence';
import {
  cuesInRange,
  defaultSettings,
  fitRange,
  widenRange,
  type Range,
  type TrainingSettings,
} from '../../lib/training/settings';

export interface TrainingSource {
  text: TextSummary;
  cues: readonly Cue[];
  remembered: TrainingSettings | null;
  /** The phrase to open at. */
  phraseIndex?: number;
}

export interface Training extends PlayerState {
  player: Player;
  settings: TrainingSettings;
  plan: Plan;
  /** Undefined when the range holds no timed phrase. */
  current: Cue | undefined;
  change(settings: Partial<TrainingSettings>): void;
  setRange(range: Range): void;
  /** Goes on from the current phrase unless given another. */
  play(from?: Cue): void;
  /** Keeps playing if it was. */
  goTo(cue: Cue): void;
}

function useSettings({
  text,
  remembered,
  phraseIndex,
}: TrainingSource): [TrainingSettings, Training['change']] {
  const { mutate: save } = useSaveTrainingSettings(text.id);
  const [chosen, setChosen] = useState(() => {
    const last = remembered ?? defaultSettings(text.phraseCount);
    return phraseIndex === undefined
      ? last
      : { ...last, ...widenRange(last, phraseIndex) };
  });
  const settings = useMemo(
    () => ({ ...chosen, ...fitRange(chosen, text.phraseCount) }),
    [chosen, text.phraseCount],
  );
  return [
    settings,
    change => {
      setChosen({ ...settings, ...change });
      save({ ...settings, ...change });
    },
  ];
}

export function useTraining(source: TrainingSource): Training {
  const [settings, change] = useSettings(source);
  const [player, { step, failure }] = usePlayer();
  const { mutate: recordTraining } = useRecordTraining();
  /** At the range's end it stays on the last phrase, for the learner to record it. */
  const [place, setPlace] = useState({
    index: source.phraseIndex ?? 0,
    ended: false,
  });
  if (step && (step.cue.index !== place.index || place.ended)) {
    setPlace({ index: step.cue.index, ended: false });
  }

  const plan = useMemo<Plan>(
    () => ({ ...settings, cues: cuesInRange(source.cues, settings) }),
    [source.cues, settings],
  );
  const latestPlan = useLatestCallback(() => plan);
  useEffect(() => player.setSpeed(settings.speed), [player, settings.speed]);

  const first = plan.cues.at(0);
  const current = plan.cues.find(cue => cue.index >= place.index) ?? first;

  async function play(from = place.ended ? first : current): Promise<void> {
    if (from) {
      recordTraining();
      if (await player.play(from, latestPlan)) {
        setPlace(({ index }) => ({ index, ended: true }));
      }
    }
  }

  function restAt(index: number): void {
    player.stop();
    setPlace({ index, ended: false });
  }

  return {
    player,
    step,
    failure,
    settings,
    plan,
    current,
    change,
    setRange(range) {
      restAt(range.start - 1);
      change(range);
    },
    play,
    goTo: cue => (step ? play(cue) : restAt(cue.index)),
  };
}
