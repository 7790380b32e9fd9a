/** The level check's current word, under a segment for each question. */
import type { ReactNode } from 'react';

import { Loaded, StepMeter } from '../../../components';
import { useQuestion, type CheckAnswer } from '../../../hooks/level/levelCheck';
import { useT } from '../../../i18n/wording';
import { QUESTIONS, type StartingPoint } from '../../../lib/level/check';
import { QuestionCard } from './QuestionCard';

interface Props {
  start: StartingPoint;
  answers: readonly CheckAnswer[];
  onAnswer: (answer: CheckAnswer) => void;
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
  const t = useT();
  return (
    <StepMeter
      label={t('level.check.progress')}
      steps={Array.from({ length: QUESTIONS }, (_, step) =>
        step < answered ? 'done' : 'ahead',
      )}
      figure={t('level.check.position', {
        position: answered + 1,
        total: QUESTIONS,
      })}
    />
  );
}
