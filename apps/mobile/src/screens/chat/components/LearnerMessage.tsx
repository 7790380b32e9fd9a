/** The learner's message, with each mistake struck out beside its correction and explained below. */
import type { ChatCorrection } from '@surayomi/contract';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '../../../components';
import type { ChatMessage } from '../../../hooks/ai/chat';
import { useT } from '../../../i18n/wording';
import { markMistakes } from '../../../lib/ai/markedMessage';

export function LearnerMessage({
  content,
  corrections,
}: Pick<ChatMessage, 'content' | 'corrections'>): ReactNode {
  const stretches = markMistakes(content, corrections ?? []);
  const mistakes = stretches.filter(stretch => typeof stretch !== 'string');
  return (
    <View testID="learner-message" className="items-end py-2 pl-14 pr-4">
      <View className="max-w-full gap-2 rounded-card rounded-br-small bg-fill px-3.5 py-2.5">
        <Text
          selectable
          variant="prose"
          japanese={mistakes.length > 0 || undefined}
        >
          {stretches.map((stretch, at) =>
            typeof stretch === 'string' ? (
              stretch
            ) : (
              <Mistake key={at} {...stretch} />
            ),
          )}
        </Text>
        {mistakes.map(mistake => (
          <Reason key={mistake.offset} {...mistake} />
        ))}
      </View>
    </View>
  );
}

function Mistake({ original, corrected }: ChatCorrection): ReactNode {
  return (
    <>
      <Text
        testID="mistake"
        japanese
        variant="prose"
        tone="danger"
        className="line-through"
      >
        {original}
      </Text>
      <Text
        testID="correction"
        japanese
        variant="prose"
        weight="bold"
        tone="accent"
      >
        {corrected}
      </Text>
    </>
  );
}

function Reason({ original, corrected, reason }: ChatCorrection): ReactNode {
  const t = useT();
  return (
    <View className="border-t-hairline border-line-strong pt-2">
      <Text weight="semibold">
        {t(corrected ? 'chat.correction' : 'chat.removal', {
          original,
          corrected,
        })}
      </Text>
      <Text tone="ink-soft">{reason}</Text>
    </View>
  );
}
