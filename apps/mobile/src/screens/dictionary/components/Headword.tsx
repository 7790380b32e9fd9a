/** The top of an entry: the word, its reading, how common it is, and the form that was tapped. */
import { toHiragana, type Token } from '@surayomi/japanese';
import Bookmark from 'lucide-react-native/icons/bookmark';
import Volume2 from 'lucide-react-native/icons/volume-2';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import useLatestCallback from 'use-latest-callback';

import { Badge, IconButton, Text } from '../../../components';
import { useBookmark } from '../../../hooks/notebook/bookmarks';
import type { DictEntry } from '../../../hooks/reading/lookup';
import type { MetWord } from '../../../hooks/reading/words';
import { describeForms } from '../../../i18n/describeForms';
import { useT } from '../../../i18n/wording';
import { vocabId } from '../../../lib/ids';
import { frequencyBand } from '../../../lib/reading/commonness';
import { useServices } from '../../../store/services';

interface Props {
  word: MetWord;
  entry: DictEntry | null;
  token?: Token;
}

export function Headword({ word, entry, token }: Props): ReactNode {
  const t = useT();
  const { device } = useServices();
  const headword = entry?.headword ?? word.lemma;
  const reading = word.reading || token?.reading;
  const band = frequencyBand(entry?.rank ?? null);
  const forms = token && describeForms(t, token.forms);
  const { bookmarked, toggle } = useBookmark({
    kind: 'word',
    targetId: vocabId(word),
    snippet: headword,
    word: { lemma: word.lemma, reading: word.reading },
    textId: word.source?.textId ?? null,
    phraseId: word.source?.phraseId ?? null,
  });
  const speak = useLatestCallback(() => device.speak(reading || headword));

  return (
    <View className="gap-1 pb-3 pl-4 pr-1.5">
      <View className="flex-row items-start">
        <Text
          role="heading"
          selectable
          variant={headword.length > 6 ? 'title' : 'display'}
          numberOfLines={3}
          className="flex-1"
        >
          {headword}
        </Text>
        <IconButton
          icon={Volume2}
          label={t('dictionary.speak')}
          onPress={speak}
        />
        <IconButton
          icon={Bookmark}
          label={t(
            bookmarked ? 'dictionary.removeBookmark' : 'dictionary.bookmark',
          )}
          tone={bookmarked ? 'amber-line' : undefined}
          fill={bookmarked ? 'amber' : undefined}
          onPress={toggle}
        />
      </View>
      <View className="flex-row flex-wrap items-center gap-x-2">
        {reading && reading !== toHiragana(headword) ? (
          <Text variant="prose" tone="ink-soft">
            {reading}
          </Text>
        ) : null}
        {entry && (token?.kind ?? 'word') === 'word' && (
          <Badge
            label={
              band === null
                ? t('dictionary.rare')
                : t('dictionary.rank', { count: band })
            }
          />
        )}
      </View>
      {token && forms ? (
        <Text tone="ink-soft" className="pr-2.5">
          {t('dictionary.formOf', { surface: token.surface, forms, headword })}
        </Text>
      ) : null}
    </View>
  );
}
