/** The top of Library: where the learner stands, and what to do next. */
import type { ReactNode } from 'react';

import type { TextSummary } from '../../../hooks/reading';
import { textToContinue } from '../../../lib/library/listing';
import { ContinueCard } from './ContinueCard';

export function Overview({ texts }: { texts: TextSummary[] }): ReactNode {
  const current = textToContinue(texts);
  return current && <ContinueCard text={current} />;
}
