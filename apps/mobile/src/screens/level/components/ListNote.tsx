/** The line above a list of matches, with room for a button. */
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '../../../components';
import type { Matches } from '../../../hooks/level/wordList';
import { useT } from '../../../i18n/wording';

interface Props {
  tab: keyof Matches;
  children?: ReactNode;
}

export function ListNote({ tab, children }: Props): ReactNode {
  const t = useT();
  return (
    <View className="flex-row items-center">
      <Text tone="ink-faint" className="flex-1 px-4 py-3">
        {t(`wordList.about.${tab}`)}
      </Text>
      {children}
    </View>
  );
}
