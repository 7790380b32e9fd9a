/** One turn of a sitting: the card, its phrase's player if it has one, and the answers. */
import { createContext, memo, useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from '../../../components';
import type { ReviewCard } from '../../../hooks/study/review';
import { useT } from '../../../i18n/wording';
import { answers, lapsed, type Answer } from '../../../lib/review/schedule';
import { describeKanji, describeWord } from '../../../lib/words/describeWord';
import { PhrasePlayer } from '../../media/PhrasePlayer';
import { AnswerButton } from './AnswerButton';
import { Back, Front } from './Faces';
import { Flip } from './Flip';
import { KanjiAnswer } from './KanjiAnswer';
import { ReadAhead, WordAnswer } from './WordAnswer';

/** A card out of sight has no player. Not a prop, so that taking a card up does not draw it again. */
export const InHand = createContext(true);

interface Props {
  drawn: ReviewCard;
  secondLook: boolean;
  onAnswer: (drawn: ReviewCard, answer: Answer) => void;
}

export const Flashcard = memo(function Flashcard({
  drawn,
  secondLook,
  onAnswer,
}: Props): ReactNode {
  const t = useT();
  const [turned, setTurned] = useState(false);
  const isKanji = 'kanji' in drawn;
  const { headword, reading } = isKanji
    ? describeKanji(drawn.lemma, drawn.kanji)
    : describeWord(drawn, drawn.entry);
  const source = isKanji ? undefined : drawn.source;
  const spoken = reading || headword;
  const card = secondLook ? lapsed(drawn.card) : drawn.card;
  const isNew = drawn.card.intervalDays === 0;
  const note = secondLook ? 'secondLook' : isNew && 'fresh';

  const front = (
    <Front
      headword={headword}
      spoken={spoken}
      note={note ? t(`review.${note}`) : undefined}
      onPress={() => setTurned(true)}
    />
  );
  const back = (
    <Back headword={headword} spoken={spoken} reading={isKanji ? '' : reading}>
      {isKanji ? <KanjiAnswer drawn={drawn} /> : <WordAnswer drawn={drawn} />}
    </Back>
  );

  return (
    <>
      {!isKanji && <ReadAhead drawn={drawn} />}
      <View className="flex-1 overflow-hidden">
        <Flip turned={turned} front={front} back={back} />
      </View>
      <View className="gap-3 px-4 pb-4 pt-2">
        <InHand.Consumer>
          {inHand => inHand && source && <PhrasePlayer phrase={source} />}
        </InHand.Consumer>
        {turned ? (
          <View className="flex-row gap-2">
            {answers.map(answer => (
              <AnswerButton
                key={answer}
                card={card}
                answer={answer}
                onPress={() => onAnswer({ ...drawn, card }, answer)}
              />
            ))}
          </View>
        ) : (
          <Button
            size="large"
            label={t('review.reveal')}
            onPress={() => setTurned(true)}
          />
        )}
      </View>
    </>
  );
});
