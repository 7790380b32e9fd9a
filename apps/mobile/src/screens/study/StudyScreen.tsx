/** The Study tab: Vocabulary and the Kanji List. */
import { useState, type ReactNode } from 'react';

import { Screen, Tabs } from '../../components';
import { useT } from '../../i18n/wording';
import { KanjiList } from './components/KanjiList';
import { Vocabulary } from './components/Vocabulary';
import { useListView } from './useListView';

const tabs = ['vocabulary', 'kanji'] as const;

export function StudyScreen(): ReactNode {
  const t = useT();
  const [tab, setTab] = useState<(typeof tabs)[number]>('vocabulary');
  const words = useListView();
  const kanji = useListView();
  return (
    <Screen title={t('common.tabs.study')}>
      <Tabs
        options={tabs.map(value => ({ value, label: t(`study.${value}`) }))}
        value={tab}
        onChange={setTab}
      />
      {tab === 'vocabulary' ? (
        <Vocabulary view={words} />
      ) : (
        <KanjiList view={kanji} />
      )}
    </Screen>
  );
}
