/** Says how well a text of this comprehension suits the learner. */
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '../../../components';
import { fitOf } from '../../../lib/library/recommendation';

const tones = {
  justRight: 'accent',
  stretch: 'info',
  easy: 'ink-soft',
} as const;

export function FitBadge({ percent }: { percent: number }): ReactNode {
  const { t } = useTranslation();
  const fit = fitOf(percent);
  return <Badge label={t(`library.fit.${fit}`)} tone={tones[fit]} />;
}
