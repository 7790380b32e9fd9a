/** The back of a word's card: its glosses, its source sentence, and an easy sentence. */
import type { Word } from '@surayomi/japanese';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { PhraseText, Text } from '../../../components';
import {
  useCardSentences,
  type SourcedWord,
} from '../../../hooks/study/review';
import type { Sentence } from '../../../hooks/study/vocabulary';
import { useT } from '../../../i18n/wording';
import { isTokenOf } from '../../../lib/words/isTokenOf';
import { usePreferences } from '../../../store/preferences';
import { Senses } from '../../dictionary/components/Senses';
import { useLookUp } from '../../dictionary/useLookUp';

export function WordAnswer({ drawn }: { drawn: SourcedWord }): ReactNode {
  const t = useT();
  const { data: { source, easy } = {} } = useCardSentences(drawn);
  return (
    <>
      {drawn.entry ? (
        <Senses senses={drawn.entry.senses} />
      ) : (
        <Text tone="ink-soft" className="text-center">
          {t('common.noEntry')}
        </Text>
      )}
      {source && <Example kind="source" word={drawn} sentence={source} />}
      {easy && <Example kind="easy" word={drawn} sentence={easy} />}
    </>
  );
}

/** Reads a card's sentences while its front is showing, so that its back is drawn whole. */
export function ReadAhead({ drawn }: { drawn: SourcedWord }): ReactNode {
  useCardSentences(drawn);
  return null;
}

interface ExampleProps {
  kind: 'source' | 'easy';
  word: Word;
  sentence: Sentence;
}

function Example({ kind, word, sentence }: ExampleProps): ReactNode {
  const t = useT();
  const [{ textSize, furigana }] = usePreferences();
  const lookUp = useLookUp();

  return (
    <View
      testID={`${kind}-sentence`}
      className="border-t-hairline border-line pt-3"
    >
      <Text variant="caption" tone="ink-faint" numberOfLines={1}>
        {t(`review.${kind}`, { title: sentence.textTitle })}
      </Text>
      <PhraseText
        tokens={sentence.tokens}
        size={textSize}
        furigana={furigana}
        emphasise={token => isTokenOf(word, token)}
        onPressToken={token => lookUp(token, sentence)}
      />
    </View>
  );
}
