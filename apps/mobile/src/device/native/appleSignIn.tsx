/** Sign in with Apple, on expo-apple-authentication. */
import {
  AppleAuthenticationButton,
  AppleAuthenticationButtonStyle,
  AppleAuthenticationButtonType,
  AppleAuthenticationScope,
  signInAsync,
} from 'expo-apple-authentication';
import type { ReactNode } from 'react';
import { Platform, StyleSheet } from 'react-native';

import { radii } from '../../theme/tokens';
import type { AppleButtonProps, AppleSignIn } from '../appleSignIn';

const styles = StyleSheet.create({ button: { height: 52 } });

function Button({ scheme, onPress }: AppleButtonProps): ReactNode {
  const { BLACK, WHITE } = AppleAuthenticationButtonStyle;
  return (
    <AppleAuthenticationButton
      buttonType={AppleAuthenticationButtonType.CONTINUE}
      buttonStyle={scheme === 'dark' ? WHITE : BLACK}
      cornerRadius={radii.control}
      style={styles.button}
      onPress={onPress}
    />
  );
}

function isCancellation(error: unknown): boolean {
  return (
    error instanceof Error &&
    'code' in error &&
    error.code === 'ERR_REQUEST_CANCELED'
  );
}

const onIos: AppleSignIn = {
  Button,
  async authorise(nonce) {
    try {
      const { identityToken, authorizationCode } = await signInAsync({
        nonce,
        requestedScopes: [AppleAuthenticationScope.EMAIL],
      });
      return identityToken ? { identityToken, authorizationCode } : null;
    } catch (error) {
      if (isCancellation(error)) {
        return null;
      }
      throw error;
    }
  },
};

/** Every iOS that the app runs on has it. */
export const appleSignIn = Platform.OS === 'ios' ? onIos : undefined;
