/** Where the learner stands: the words that they know, and those that are due. */
import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { Glyph, Text } from '../../../components';
import { useT } from '../../../i18n/wording';

interface Props {
  known: number;
  due: number;
}

export function StatusLine({ known, due }: Props): ReactNode {
  const t = useT();
  const navigation = useNavigation();
  return (
    <View className="items-start px-4 pb-2 pt-2">
      <Text variant="title" className="-mb-1">
        {t('library.status.known', { count: known })}
      </Text>
      {due > 0 ? (
        <Pressable
          role="button"
          onPress={() =>
            navigation.navigate('Review', { deck: 'words', status: 'learning' })
          }
          className="min-h-11 max-w-full flex-row items-center active:opacity-60"
        >
          <Text variant="title" tone="accent" className="shrink">
            {t('library.status.due', { count: due })}
          </Text>
          <Glyph icon={ChevronRight} tone="accent" size={26} />
        </Pressable>
      ) : (
        <Text variant="title" tone="ink-faint" className="py-[5px]">
          {t(
            known > 0 ? 'library.status.noneDue' : 'library.status.noneMarked',
          )}
        </Text>
      )}
    </View>
  );
}
