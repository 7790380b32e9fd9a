/** The tabs, and every screen that opens over them. */
import type { ReactNode } from 'react';

import { TextViewScreen } from '../screens/reader/TextViewScreen';
import { BottomTabs } from './BottomTabs';
import { Stack, type StackProps } from './stack';

export function SignedInScreens({ options }: StackProps): ReactNode {
  return (
    <Stack.Navigator screenOptions={options}>
      <Stack.Screen name="Tabs" component={BottomTabs} />
      <Stack.Screen name="TextView" component={TextViewScreen} />
    </Stack.Navigator>
  );
}
