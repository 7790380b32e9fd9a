/** The screens before sign-in. */
import type { ReactNode } from 'react';

import { SignInScreen } from '../screens/account/SignInScreen';
import { Stack, type StackProps } from './stack';

export function SignedOutScreens({ options }: StackProps): ReactNode {
  return (
    <Stack.Navigator screenOptions={options}>
      <Stack.Screen name="SignIn" component={SignInScreen} />
    </Stack.Navigator>
  );
}
