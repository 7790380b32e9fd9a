/** Requests and replies for signing in and looking after an account. */
import { z } from 'zod';

import { boundedText, id, instant } from './fields';

export const accountLimits = {
  emailLength: 254,
  passwordMinLength: 8,
  passwordMaxLength: 256,
  codeLength: 6,
  codeMinutes: 15,
} as const;

/** Addresses ignore case and stray spaces. */
export const emailField = z
  .string()
  .trim()
  .toLowerCase()
  .max(accountLimits.emailLength, { abort: true })
  .regex(z.regexes.email, 'Expected an e-mail address');

/** A password being chosen. */
export const passwordField = boundedText(
  accountLimits.passwordMinLength,
  accountLimits.passwordMaxLength,
);

/** A password being tried: a short one is simply wrong. */
export const givenPasswordField = boundedText(
  1,
  accountLimits.passwordMaxLength,
);

/** A mailed code. Japanese keyboards may type its digits full-width. */
export const codeField = z
  .string()
  .normalize('NFKC')
  .trim()
  .regex(
    new RegExp(`^\\d{${accountLimits.codeLength}}$`),
    `Expected ${accountLimits.codeLength} digits`,
  );

export const user = z.object({
  id,
  /** Null for an Apple account that has no address of its own. */
  email: z.string().nullable(),
  emailVerified: z.boolean(),
  hasPassword: z.boolean(),
  createdAt: instant,
  diagnosticsEnabled: z.boolean(),
});
export type User = z.infer<typeof user>;

const token = z.string().min(1).max(8_192);

export const tokens = z.object({ accessToken: token, refreshToken: token });
export type Tokens = z.infer<typeof tokens>;

export const session = tokens.extend({ user });
export type Session = z.infer<typeof session>;

export const registerRequest = z.object({
  email: emailField,
  password: passwordField,
});
export const loginRequest = z.object({
  email: emailField,
  password: givenPasswordField,
});
export type Credentials = z.infer<typeof loginRequest>;

export const refreshRequest = z.object({ refreshToken: token });

export const appleNonceReply = z.object({ nonce: token });

export const appleRequest = z.object({
  identityToken: token,
  /** Lets the server withdraw Apple's grant when the account is deleted. */
  authorizationCode: token.nullish(),
});
export type AppleRequest = z.infer<typeof appleRequest>;

export const forgotPasswordRequest = z.object({ email: emailField });
export type ForgotPasswordRequest = z.infer<typeof forgotPasswordRequest>;

export const resetPasswordRequest = registerRequest.extend({ code: codeField });
export type ResetPasswordRequest = z.infer<typeof resetPasswordRequest>;

export const changePasswordRequest = z.object({
  currentPassword: givenPasswordField,
  newPassword: passwordField,
});
export type ChangePasswordRequest = z.infer<typeof changePasswordRequest>;

export const verifyEmailRequest = z.object({ code: codeField });
export type VerifyEmailRequest = z.infer<typeof verifyEmailRequest>;

export const accountChanges = user.pick({ diagnosticsEnabled: true });
export type AccountChanges = z.infer<typeof accountChanges>;
