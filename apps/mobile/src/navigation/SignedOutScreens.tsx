/** The screens before sign-in. */
import type { ReactNode } from 'react';

import { CreateAccountScreen } from '../screens/account/CreateAccountScreen';
import { ResetPasswordScreen } from '../screens/account/ResetPasswordScreen';
import { SignInScreen } from '../screens/account/SignInScreen';
import { Stack, type StackProps } from './stack';

export function SignedOutScreens({ options }: StackProps): ReactNode {
  return (
    <Stack.Navigator screenOptions={options}>
      <Stack.Screen name="SignIn" component={SignInScreen} />
      <Stack.Screen name="CreateAccount" component={CreateAccountScreen} />
      <Stack.Screen name="ResetPassword" component={ResetPasswordScreen} />
    </Stack.Navigator>
  );
}
