/** A word's page: its entry, its status, and the sentences of the library that hold it. */
import { useNavigation } from '@react-navigation/native';
import type { Word } from '@surayomi/japanese';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { List, Loaded, Screen, Text } from '../../components';
import { useWordLookup, type WordLookup } from '../../hooks/reading/lookup';
import { useSetWordStatus } from '../../hooks/reading/words';
import { useSentencesWith, useWordCard } from '../../hooks/study/vocabulary';
import { useT } from '../../i18n/wording';
import type { ScreenProps } from '../../navigation/routes';
import { Headword } from '../dictionary/components/Headword';
import { KanjiLines } from '../dictionary/components/KanjiLines';
import { Senses } from '../dictionary/components/Senses';
import { ListHeading } from './components/ListHeading';
import { SentenceRow } from './components/SentenceRow';
import { StatusFooter } from './components/StatusFooter';

export function WordScreen({
  route: { params: word },
}: ScreenProps<'Word'>): ReactNode {
  const t = useT();
  const lookup = useWordLookup(word);
  const listed = useWordCard(word).data;
  const sentences = useSentencesWith(word);
  const setStatus = useSetWordStatus();

  return (
    <Screen title={t('study.word.title')}>
      <Loaded query={lookup}>
        {found => (
          <List
            data={sentences.data}
            keyExtractor={({ textId, id }) => `${textId} ${id}`}
            renderItem={({ item }) => (
              <SentenceRow word={word} sentence={item} />
            )}
            onEndReached={sentences.readMore}
            ListHeaderComponent={
              <Entry {...found} word={word} count={listed?.count} />
            }
            ListEmptyComponent={
              <Loaded query={sentences}>
                {() => (
                  <Text tone="ink-soft" className="px-4 py-2">
                    {t('study.word.noSentences')}
                  </Text>
                )}
              </Loaded>
            }
          />
        )}
      </Loaded>
      {listed && (
        <StatusFooter
          card={listed.card}
          onChange={status => setStatus.mutate({ words: [word], status })}
        />
      )}
    </Screen>
  );
}

interface EntryProps extends WordLookup {
  word: Word;
  count?: number;
}

function Entry({ word, entry, kanji, count }: EntryProps): ReactNode {
  const t = useT();
  const navigation = useNavigation();
  return (
    <>
      <Headword word={word} entry={entry} />
      <View className="px-4 pb-3">
        {entry ? (
          <Senses senses={entry.senses} />
        ) : (
          <Text tone="ink-soft">{t('dictionary.noEntry')}</Text>
        )}
      </View>
      <KanjiLines
        kanji={kanji}
        onOpen={char => navigation.navigate('Kanji', { char })}
      />
      <View className="border-t-hairline border-line">
        <ListHeading
          label={t('study.word.sentences')}
          value={count ? t('study.times', { count }) : undefined}
        />
      </View>
    </>
  );
}
