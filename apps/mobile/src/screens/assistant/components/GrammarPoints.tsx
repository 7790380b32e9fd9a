/** What the AI says of the grammar, and the patterns that the device found. */
import type { ExplainReply } from '@surayomi/contract';
import type { FoundPattern } from '@surayomi/japanese';
import type { ReactNode } from 'react';

import { useT } from '../../../i18n/wording';
import { BreakdownSection, Item, Term } from './BreakdownSection';
import { ByAi } from './ByAi';

interface Props {
  patterns: readonly FoundPattern[];
  answer?: ExplainReply;
}

export function GrammarPoints({ patterns, answer }: Props): ReactNode {
  const t = useT();
  const points = answer?.grammarPoints ?? [];
  if (patterns.length + points.length === 0) {
    return null;
  }
  return (
    <BreakdownSection title={t('ai.explain.grammar')}>
      {points.map(({ pattern, explanation }, at) => (
        <Item key={at}>
          <ByAi>
            <Term term={pattern} meaning={explanation} />
          </ByAi>
        </Item>
      ))}
      {patterns.map(({ name, surface, explanation }) => (
        <Item key={name}>
          <Term term={name} beside={surface} meaning={explanation} />
        </Item>
      ))}
    </BreakdownSection>
  );
}
