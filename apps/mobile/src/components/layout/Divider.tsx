/** A hairline across the page, with a few words in its middle. */
import type { ReactNode } from 'react';
import { View } from 'react-native';

export function Divider({ children }: { children: ReactNode }): ReactNode {
  return (
    <View className="flex-row items-center gap-3 self-stretch">
      <View className="flex-1 border-t-hairline border-line" />
      {children}
      <View className="flex-1 border-t-hairline border-line" />
    </View>
  );
}
