/** The heading over a section of search results, with the way to the rest of them. */
import { memo, type ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { Text } from '../../../components';
import { useT } from '../../../i18n/wording';
import type { Heading, Section } from '../useShortlist';

interface Props extends Heading {
  onUnfold: (section: Section) => void;
}

export const ResultsHeading = memo(function ResultsHeading({
  section,
  hasMore,
  atLimit,
  onUnfold,
}: Props): ReactNode {
  const t = useT();
  return (
    <View className="min-h-11 flex-row items-end pl-4">
      <Text
        role="heading"
        variant="footnote"
        tone="ink-faint"
        className="flex-1 pb-1"
      >
        {t(`study.words.${section}`)}
      </Text>
      {atLimit && (
        <Text variant="caption" tone="ink-faint" className="px-4 pb-1">
          {t('study.words.bestOnly')}
        </Text>
      )}
      {hasMore && (
        <Pressable
          role="button"
          aria-label={t(`study.words.showMoreOf.${section}`)}
          onPress={() => onUnfold(section)}
          className="min-h-11 justify-end px-4 pb-1 active:opacity-60"
        >
          <Text variant="footnote" tone="accent">
            {t('study.words.showMore')}
          </Text>
        </Pressable>
      )}
    </View>
  );
});
