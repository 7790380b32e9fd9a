/** The sentence's words, gathered under the AI's parts once it has answered. */
import type { ExplainReply } from '@surayomi/contract';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '../../../components';
import { useT } from '../../../i18n/wording';
import {
  readingWorthShowing,
  wordsByPart,
  type SentenceWord,
} from '../../../lib/ai/breakdown';
import { meaningWithForm } from '../meaningWithForm';
import { BreakdownSection, Item, Term } from './BreakdownSection';
import { ByAi } from './ByAi';

interface Props {
  words: readonly SentenceWord[];
  answer?: ExplainReply;
}

export function Parts({ words, answer }: Props): ReactNode {
  const t = useT();
  if (words.length === 0 && !answer) {
    return null;
  }
  return (
    <BreakdownSection title={t('ai.explain.parts')}>
      {answer
        ? wordsByPart(words, answer.parts).map((part, at) => (
            <Item key={at}>
              <ByAi>
                <Term
                  term={part.text.trim()}
                  beside={readingWorthShowing(part.text, part.reading)}
                  meaning={part.meaning}
                />
              </ByAi>
              <WordsOfPart words={part.words} />
            </Item>
          ))
        : words.map(word => (
            <Item key={word.offset}>
              <Term
                term={word.surface}
                beside={readingWorthShowing(word.surface, word.reading)}
                meaning={meaningWithForm(t, word)}
              />
            </Item>
          ))}
    </BreakdownSection>
  );
}

function WordsOfPart({ words }: Pick<Props, 'words'>): ReactNode {
  const t = useT();
  return (
    <View className="gap-1 border-l-2 border-line pl-2.5">
      {words.map(word => {
        const reading = readingWorthShowing(word.surface, word.reading);
        return (
          <Text key={word.offset}>
            <Text>{`${word.surface}  `}</Text>
            {reading !== '' && <Text tone="ink-faint">{`${reading}  `}</Text>}
            <Text tone="ink-faint">{meaningWithForm(t, word)}</Text>
          </Text>
        );
      })}
    </View>
  );
}
