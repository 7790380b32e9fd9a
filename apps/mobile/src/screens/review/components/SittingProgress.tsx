/** A segment for each card of the sitting: green when done, amber while it waits for a second look. */
import type { ReactNode } from 'react';

import { StepMeter, type StepState } from '../../../components';
import { useT } from '../../../i18n/wording';
import type { SittingState } from '../../../lib/review/sitting';

export function SittingProgress({
  current,
  outcomes,
  done,
}: SittingState): ReactNode {
  const t = useT();
  const left = done.filter(isDone => !isDone).length;

  function stateOf(isDone: boolean, card: number): StepState {
    if (isDone) {
      return 'done';
    }
    if (card === current) {
      return 'current';
    }
    return outcomes[card] ? 'postponed' : 'ahead';
  }

  return (
    <StepMeter
      label={t('review.progress')}
      steps={done.map(stateOf)}
      figure={t('review.left', { count: left })}
    />
  );
}
