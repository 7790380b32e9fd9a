/** The level check's current word, under a segment for each question. */
import clsx from 'clsx';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Loaded, Text } from '../../../components';
import { useQuestion, type Answer } from '../../../hooks/levelCheck';
import { QUESTIONS, type StartingPoint } from '../../../lib/level/check';
import { QuestionCard } from './QuestionCard';

interface Props {
  start: StartingPoint;
  answers: readonly Answer[];
  onAnswer: (answer: Answer) => void;
}

export function CheckQuestion({ start, answers, onAnswer }: Props): ReactNode {
  const question = useQuestion(start, answers);
  return (
    <>
      <Steps answered={answers.length} />
      <Loaded query={question}>
        {entry => (
          <QuestionCard
            key={entry.id}
            entry={entry}
            disabled={question.isPlaceholderData}
            onAnswer={known =>
              onAnswer({ entry, rank: entry.rank ?? 0, known })
            }
          />
        )}
      </Loaded>
    </>
  );
}

function Steps({ answered }: { answered: number }): ReactNode {
  const { t } = useTranslation();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('level.check.progress')}
      aria-valuemin={0}
      aria-valuemax={QUESTIONS}
      aria-valuenow={answered}
      className="flex-row items-center gap-0.5 px-4 pb-1"
    >
      {Array.from({ length: QUESTIONS }, (_, step) => (
        <View
          key={step}
          className={clsx(
            'h-1 flex-1 rounded-full',
            step < answered ? 'bg-accent' : 'bg-line',
          )}
        />
      ))}
      <Text variant="footnote" tone="ink-faint" className="min-w-16 text-right">
        {t('level.check.position', {
          position: answered + 1,
          total: QUESTIONS,
        })}
      </Text>
    </View>
  );
}
