/** The AI's translation, or the wait for it, or why there is none. */
import type { ReactNode } from 'react';

import { Text } from '../../../components';
import type { Explanation } from '../../../hooks/ai/assistant';
import { useT } from '../../../i18n/wording';
import { BreakdownSection } from './BreakdownSection';
import { AiLegend } from './ByAi';
import { FailureNotice } from './FailureNotice';
import { Waiting } from './Waiting';

export function Translation({
  answer,
  failure,
  retry,
}: Explanation): ReactNode {
  const t = useT();
  if (failure) {
    return <FailureNotice failure={failure} onRetry={retry} />;
  }
  return answer ? (
    <BreakdownSection title={t('ai.explain.translation')} aside={<AiLegend />}>
      <Text selectable variant="prose">
        {answer.translation}
      </Text>
    </BreakdownSection>
  ) : (
    <Waiting label={t('ai.explain.asking')} />
  );
}
