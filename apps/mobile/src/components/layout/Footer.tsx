/** The foot of a screen: its main controls, which stay while the rest scrolls. */
import type { ReactNode } from 'react';
import { View } from 'react-native';

export function Footer({ children }: { children: ReactNode }): ReactNode {
  return (
    <View className="gap-2 border-t-hairline border-line px-4 py-3">
      {children}
    </View>
  );
}
