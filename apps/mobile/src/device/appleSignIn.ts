/** Sign in with Apple, on the phones that have it. */
import type { AppleRequest } from '@surayomi/contract';
import type { ComponentType } from 'react';

export interface AppleButtonProps {
  /** Of the page behind it. */
  scheme: 'light' | 'dark';
  onPress: () => void;
}

export interface AppleSignIn {
  /** Apple's own button, which its guidelines ask for. */
  Button: ComponentType<AppleButtonProps>;
  /** Shows Apple's sheet. Null when the learner cancels. */
  authorise(nonce: string): Promise<AppleRequest | null>;
}
