/** Says how well a text of this comprehension suits the learner. */
import type { ReactNode } from 'react';

import { Badge } from '../../../components';
import { useT } from '../../../i18n/wording';
import { fitOf } from '../../../lib/library/recommendation';

const tones = {
  justRight: 'accent',
  stretch: 'info',
  easy: 'ink-soft',
} as const;

export function FitBadge({ percent }: { percent: number }): ReactNode {
  const t = useT();
  const fit = fitOf(percent);
  return <Badge label={t(`library.fit.${fit}`)} tone={tones[fit]} />;
}
