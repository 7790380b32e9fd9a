/** Says where the training is, counts down the learner's turn, or says why nothing plays. */
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Notice, Ring, Text } from '../../../components';
import { useT } from '../../../i18n/wording';
import type { Player } from '../../../lib/training/player';
import { pauseLength } from '../../../lib/training/sequence';
import { useTicking } from '../../../react/useTicking';
import type { Training } from '../useTraining';

export function TrainingStatus({
  training,
}: {
  training: Training;
}): ReactNode {
  const t = useT();
  const { player, step, failure, current, settings } = training;
  if (!current || failure) {
    const why = failure
      ? t(`media.failures.${failure}`)
      : t('training.range.untimed');
    return (
      <View className="pt-2">
        <Notice look="error" message={why} />
      </View>
    );
  }
  const { repeat } = settings;
  const place = { phrase: current.index + 1, round: step?.round ?? 1, repeat };
  return (
    <View className="min-h-7 flex-row items-center justify-center gap-2 pt-1">
      {step?.stage === 'pause' ? (
        <Countdown player={player} totalMs={pauseLength(step.cue)} />
      ) : (
        <Text variant="footnote" tone="ink-faint">
          {t(repeat > 1 ? 'training.round' : 'training.phrase', place)}
        </Text>
      )}
    </View>
  );
}

function Countdown({
  player,
  totalMs,
}: {
  player: Player;
  totalMs: number;
}): ReactNode {
  const t = useT();
  useTicking(true);
  const leftMs = Math.max(0, totalMs - player.stepElapsedMs());
  return (
    <>
      <Ring share={leftMs / totalMs} size={20} stroke={3} />
      <Text variant="label" tone="accent">
        {t('training.yourTurn')}
      </Text>
      <Text role="timer" variant="label" tone="ink-faint" className="min-w-8">
        {t('training.seconds', { seconds: Math.ceil(leftMs / 1000) })}
      </Text>
    </>
  );
}
