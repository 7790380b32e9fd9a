/** Steps through the phrases that Find found, and leads back to their list. */
import { useNavigation } from '@react-navigation/native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import Search from 'lucide-react-native/icons/search';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Button, IconButton, Text } from '../../../components';
import { useMatchIndexes } from '../../../hooks/reading/find';
import { useT } from '../../../i18n/wording';
import type { Found, ScreenProps } from '../../../navigation/routes';

interface Props {
  textId: string;
  found: Found;
}

export function MatchBar({
  textId,
  found: { query, index },
}: Props): ReactNode {
  const t = useT();
  const navigation = useNavigation<ScreenProps<'TextView'>['navigation']>();
  const { data: indexes = [], isPending } = useMatchIndexes(textId, query);
  const total = indexes.length;
  const current = indexes.indexOf(index);
  // By position, since an edit may have taken the match in view away.
  const previous = indexes.filter(at => at < index).at(-1) ?? indexes.at(-1);
  const next = indexes.find(at => at > index) ?? indexes.at(0);
  const alone = (next ?? index) === index;

  function show(match = index): void {
    navigation.setParams({ found: { query, index: match } });
  }

  return (
    <View className="min-h-14 flex-row items-center pl-1.5">
      <IconButton
        icon={Search}
        label={t('reader.find.all')}
        onPress={() =>
          navigation.navigate('Find', {
            textId,
            query,
            fromMatch: Math.max(current, 0),
          })
        }
      />
      <View className="flex-1 pl-1">
        <Text variant="label" numberOfLines={1}>
          {query}
        </Text>
        <Text aria-live="polite" variant="caption" tone="ink-faint">
          {current >= 0
            ? t('reader.find.count', { match: current + 1, total })
            : !isPending && t('reader.find.total', { count: total })}
        </Text>
      </View>
      <IconButton
        repeats
        icon={ChevronUp}
        label={t('reader.find.previous')}
        disabled={alone}
        onPress={() => show(previous)}
      />
      <IconButton
        repeats
        icon={ChevronDown}
        label={t('reader.find.next')}
        disabled={alone}
        onPress={() => show(next)}
      />
      <Button
        look="bare"
        size="small"
        label={t('common.done')}
        onPress={() => navigation.setParams({ found: undefined })}
      />
    </View>
  );
}
