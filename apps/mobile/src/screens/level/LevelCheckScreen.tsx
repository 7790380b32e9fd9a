/** The level check: a starting point, forty words, and the words that it offers to mark. */
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useState, type ReactNode } from 'react';

import { IconButton, Screen, useLeaveGuard } from '../../components';
import type { CheckAnswer } from '../../hooks/level/levelCheck';
import { useMarker } from '../../hooks/level/markings';
import { useT } from '../../i18n/wording';
import { QUESTIONS, type StartingPoint } from '../../lib/level/check';
import type { ScreenProps } from '../../navigation/routes';
import { CheckQuestion } from './components/CheckQuestion';
import { CheckResult } from './components/CheckResult';
import { CheckStart } from './components/CheckStart';

export function LevelCheckScreen({
  navigation,
}: ScreenProps<'LevelCheck'>): ReactNode {
  const t = useT();
  const [start, setStart] = useState<StartingPoint>();
  const [answers, setAnswers] = useState<CheckAnswer[]>([]);
  const marker = useMarker();
  const liftGuard = useLeaveGuard(answers.length > 0 && !marker.isSuccess, {
    wording: t('level.check.leave', { returnObjects: true }),
  });

  function leave(): void {
    liftGuard();
    navigation.popTo('Tabs', { screen: 'Library' });
  }

  const previous = (
    <IconButton
      repeats
      icon={Undo2}
      label={t('level.check.previous')}
      disabled={answers.length === 0}
      onPress={() => setAnswers(answers.slice(0, -1))}
    />
  );
  return (
    <Screen
      title={t('level.check.title')}
      actions={start && answers.length < QUESTIONS && previous}
    >
      {!start && <CheckStart onChoose={setStart} />}
      {start &&
        (answers.length < QUESTIONS ? (
          <CheckQuestion
            start={start}
            answers={answers}
            onAnswer={answer => setAnswers([...answers, answer])}
          />
        ) : (
          <CheckResult
            start={start}
            answers={answers}
            marker={marker}
            onLeave={leave}
          />
        ))}
    </Screen>
  );
}
