/** The wording of signing in and the account forms. */
export const account = {
  tagline: 'Read real Japanese at your level',
  or: 'or',
  showPassword: 'Show password',
  hidePassword: 'Hide password',
  passwordHint: 'At least {{passwordMinLength}} characters',
  fields: {
    email: 'E-mail',
    password: 'Password',
    currentPassword: 'Current password',
    newPassword: 'New password',
    code: 'Code',
  },
  invalid: {
    email: 'Enter an address such as name@example.com',
    password: 'Enter your password',
    newPassword:
      'Use {{passwordMinLength}} to {{passwordMaxLength}} characters',
    code: 'Enter the {{codeLength}} digits from the e-mail',
  },
  failures: {
    wrong_credentials: 'Wrong e-mail or password',
    wrong_password: "That isn't your current password",
    email_taken: 'This address already has an account. Sign in instead.',
    invalid_code: 'That code is wrong or has expired',
    too_many_attempts: 'Too many tries. Wait a while, then try again.',
    mail_unavailable: "Couldn't send the e-mail. Try again later.",
    apple_rejected: "Apple couldn't confirm who you are. Try again.",
    apple_not_configured:
      "This server doesn't offer Apple sign-in. Use your e-mail instead.",
    other: 'Something went wrong. Try again in a moment.',
  },
  signIn: {
    submit: 'Sign in',
    forgot: 'Forgot password?',
    expired:
      'You were signed out. Sign in again to carry on: nothing on this device is lost.',
    deleted: 'Your account and its data have been deleted.',
  },
  create: {
    title: 'Create account',
    intro:
      'An account keeps your texts, words and notes safe, and brings them to your other devices.',
  },
  code: {
    resend: 'Send a new code',
    resent: 'A new code is on its way',
    hint: 'A code works for {{codeMinutes}} minutes',
  },
  reset: {
    title: 'Reset password',
    intro: "Enter your account's address, and we'll e-mail you a code.",
    send: 'Send code',
    sent: 'If {{email}} has an account, a code is on its way there. A new password signs your other devices out.',
    submit: 'Set new password',
    otherAddress: 'Use another address',
  },
  verify: {
    title: 'Verify e-mail',
    intro:
      'We sent a code to {{email}} when you signed up. Enter it here, or ask for a new one.',
    submit: 'Verify',
    done: 'E-mail verified',
  },
  change: {
    title: 'Change password',
    intro: 'A new password signs your other devices out.',
    done: 'Password changed',
  },
  crash: {
    title: 'Something went wrong',
    message: 'Everything you had saved is safe.',
    restart: 'Back to Surayomi',
  },
  firstSync: {
    fetching_zero: 'Fetching your library…',
    fetching_one: 'Fetching your library: {{count, number}} item so far',
    fetching_other: 'Fetching your library: {{count, number}} items so far',
    interrupted: "Your library hasn't all reached this device yet.",
  },
};
