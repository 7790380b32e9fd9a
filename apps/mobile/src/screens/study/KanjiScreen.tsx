/** A kanji's page: meanings, readings, status, and the learner's words and texts that use it. */
import { useState, type ReactElement, type ReactNode } from 'react';

import { List, Loaded, Row, Screen, Tabs, Text } from '../../components';
import {
  useKanji,
  useKanjiTexts,
  useKanjiWords,
  useSetKanjiStatus,
  type KanjiText,
  type KanjiWord,
} from '../../hooks/study/kanji';
import { useT } from '../../i18n/wording';
import { wordName } from '../../lib/ids';
import type { ScreenProps } from '../../navigation/routes';
import { KanjiEntryView } from './components/KanjiEntryView';
import { KanjiWordRow } from './components/KanjiWordRow';
import { StatusFooter } from './components/StatusFooter';

const tabs = ['words', 'texts'] as const;

export function KanjiScreen({
  route,
  navigation,
}: ScreenProps<'Kanji'>): ReactNode {
  const t = useT();
  const { char } = route.params;
  const [tab, setTab] = useState<(typeof tabs)[number]>('words');
  const kanji = useKanji(char);
  const uses = { words: useKanjiWords(char), texts: useKanjiTexts(char) };
  const setStatus = useSetKanjiStatus(char);

  function renderUse({ item }: { item: KanjiWord | KanjiText }): ReactElement {
    return 'title' in item ? (
      <Row
        leads
        title={item.title}
        value={t('study.times', { count: item.count })}
        onPress={() => navigation.navigate('TextView', { textId: item.id })}
      />
    ) : (
      <KanjiWordRow word={item} />
    );
  }

  return (
    <Screen title={t('study.kanji')}>
      <Loaded query={kanji}>
        {listed => (
          <>
            <List<KanjiWord | KanjiText>
              data={uses[tab].data}
              keyExtractor={item =>
                'title' in item ? item.id : wordName(item)
              }
              renderItem={renderUse}
              onEndReached={tab === 'words' ? uses.words.readMore : undefined}
              ListHeaderComponent={
                <>
                  <KanjiEntryView listed={listed} />
                  <Tabs
                    options={tabs.map(value => ({
                      value,
                      label: t(`study.kanjiPage.${value}`),
                    }))}
                    value={tab}
                    onChange={setTab}
                  />
                </>
              }
              ListEmptyComponent={
                <Loaded<unknown> query={uses[tab]}>
                  {() => (
                    <Text tone="ink-soft" className="p-4">
                      {t(`study.kanjiPage.none.${tab}`)}
                    </Text>
                  )}
                </Loaded>
              }
            />
            <StatusFooter card={listed.card} onChange={setStatus.mutate} />
          </>
        )}
      </Loaded>
    </Screen>
  );
}
