/** Achievements: the streak, words known and texts finished, each with its tiers. */
import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';

import { Loaded, Screen, Text } from '../../components';
import { useProgress, type Progress } from '../../hooks/study/achievements';
import { useToday } from '../../hooks/today';
import { useT } from '../../i18n/wording';
import { currentStreak, longestStreak } from '../../lib/achievements/streaks';
import { studyDayOf } from '../../lib/achievements/studyDay';
import { kinds, standingIn } from '../../lib/achievements/tiers';
import type { ScreenProps } from '../../navigation/routes';
import { Growth } from './components/Growth';
import { Ladder } from './components/Ladder';
import { StreakCalendar } from './components/StreakCalendar';
import { Totals } from './components/Totals';

export function AchievementsScreen({
  route,
}: ScreenProps<'Achievements'>): ReactNode {
  const t = useT();
  return (
    <Screen title={t('achievements.title')}>
      <Loaded query={useProgress()}>
        {progress => (
          <Sections progress={progress} openTextId={route.params.textId} />
        )}
      </Loaded>
    </Screen>
  );
}

interface Props {
  progress: Progress;
  openTextId: string | undefined;
}

function Sections({ progress, openTextId }: Props): ReactNode {
  const t = useT();
  const { days, wordsKnown, textsFinished, achievements } = progress;
  const today = useToday();
  const thisDay = studyDayOf(today);
  const figures = {
    streak: currentStreak(days, thisDay),
    words: wordsKnown,
    texts: textsFinished,
  };
  const pictures = {
    streak: <StreakCalendar days={days} today={today} />,
    words:
      wordsKnown > 0 ? (
        <Growth today={today} />
      ) : (
        <Text tone="ink-soft">{t('achievements.growth.none')}</Text>
      ),
    texts: textsFinished === 0 && (
      <Text tone="ink-soft">{t('achievements.noTexts')}</Text>
    ),
  };
  const longest = t('achievements.streak.longest', {
    count: longestStreak(days),
  });

  return (
    <ScrollView contentContainerClassName="pb-4">
      <Totals
        figures={figures}
        studiedToday={days.some(({ day }) => day === thisDay.day)}
      />
      {kinds.map(kind => (
        <Ladder
          key={kind}
          kind={kind}
          aside={kind === 'streak' && days.length > 0 ? longest : undefined}
          reached={figures[kind]}
          standing={standingIn(kind, achievements, openTextId)}
        >
          {pictures[kind]}
        </Ladder>
      ))}
    </ScrollView>
  );
}
