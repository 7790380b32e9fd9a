/** The card, its phrase's player if it has one, and the answers. It stays mounted through a sitting, so the next card costs little. */
import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import useLatestCallback from 'use-latest-callback';

import { Button } from '../../../components';
import type { ReviewCard } from '../../../hooks/study/review';
import { isTimed } from '../../../lib/media/time';
import {
  answers,
  intervalAfter,
  lapsed,
  type Answer,
} from '../../../lib/review/schedule';
import { describeKanji, describeWord } from '../../../lib/words/describeWord';
import { PhrasePlayer } from '../../media/PhrasePlayer';
import { AnswerButton } from './AnswerButton';
import { Back, Front } from './Faces';
import { Flip } from './Flip';
import { KanjiAnswer } from './KanjiAnswer';
import { WordAnswer } from './WordAnswer';

interface Props {
  /** Each new turn starts face up. */
  turn: number;
  drawn: ReviewCard;
  secondLook: boolean;
  onAnswer: (drawn: ReviewCard, answer: Answer) => void;
}

export function Flashcard({
  turn,
  drawn,
  secondLook,
  onAnswer,
}: Props): ReactNode {
  const { t } = useTranslation();
  const [turnedAt, setTurnedAt] = useState<number | null>(null);
  const turned = turnedAt === turn;
  const isKanji = 'kanji' in drawn;
  const { headword, reading } = isKanji
    ? describeKanji(drawn.lemma, drawn.kanji)
    : describeWord(drawn, drawn.entry);
  const spoken = reading || headword;
  const card = secondLook ? lapsed(drawn.card) : drawn.card;
  const isNew = drawn.card.intervalDays === 0;
  const note = secondLook ? 'secondLook' : isNew && 'fresh';

  const reveal = useLatestCallback(() => setTurnedAt(turn));
  const give = useLatestCallback((answer: Answer) => {
    setTurnedAt(null);
    onAnswer({ ...drawn, card }, answer);
  });

  const revealButton = useMemo(
    () => <Button size="large" label={t('review.reveal')} onPress={reveal} />,
    [t, reveal],
  );
  const front = (
    <Front
      headword={headword}
      spoken={spoken}
      note={note ? t(`review.${note}`) : undefined}
      onPress={reveal}
    />
  );
  const back = (
    <Back headword={headword} spoken={spoken} reading={isKanji ? '' : reading}>
      {isKanji ? <KanjiAnswer drawn={drawn} /> : <WordAnswer drawn={drawn} />}
    </Back>
  );

  return (
    <>
      <View className="flex-1 overflow-hidden">
        <Flip turned={turned} front={front} back={back} />
      </View>
      <View className="gap-3 px-4 pb-4 pt-2">
        {!isKanji && drawn.source && isTimed(drawn.source) && (
          <PhrasePlayer key={turn} phrase={drawn.source} />
        )}
        <View className={turned ? 'flex flex-row gap-2' : 'hidden'}>
          {answers.map(answer => (
            <AnswerButton
              key={answer}
              answer={answer}
              days={answer === 'known' ? null : intervalAfter(card, answer)}
              onAnswer={give}
            />
          ))}
        </View>
        <View className={turned ? 'hidden' : 'flex'}>{revealButton}</View>
      </View>
    </>
  );
}
