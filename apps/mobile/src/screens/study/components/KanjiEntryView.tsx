/** The top of a kanji's page: the character beside its meanings, above its readings. */
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '../../../components';
import type { ListedKanji } from '../../../hooks/study/kanji';
import { useT } from '../../../i18n/wording';
import { describeKanji } from '../../../lib/words/describeWord';
import { KanjiReadings } from './KanjiReadings';

/** KANJIDIC's higher grades are lists of kanji, not years. */
const LAST_SCHOOL_YEAR = 6;

export function KanjiEntryView({ listed }: { listed: ListedKanji }): ReactNode {
  const t = useT();
  const { lemma, kanji, count } = listed;
  const grade = kanji?.grade;
  const facts = [
    count > 0 && t('study.kanjiPage.seen', { count }),
    kanji && t('study.kanjiPage.strokes', { count: kanji.strokeCount }),
    grade && grade <= LAST_SCHOOL_YEAR && t('study.kanjiPage.grade', { grade }),
  ];
  return (
    <View className="gap-4 px-4 pb-3 pt-1">
      <View className="flex-row items-center gap-4">
        <View className="size-24 items-center justify-center rounded-card bg-fill">
          <Text
            role="heading"
            selectable
            variant="hero"
            weight="regular"
            allowFontScaling={false}
          >
            {lemma}
          </Text>
        </View>
        <View className="flex-1 gap-1">
          <Text variant="heading" weight="semibold">
            {describeKanji(lemma, kanji).meaning || t('common.noEntry')}
          </Text>
          <Text variant="caption" tone="ink-faint">
            {facts.filter(Boolean).join(' · ')}
          </Text>
        </View>
      </View>
      {kanji && <KanjiReadings kanji={kanji} />}
    </View>
  );
}
