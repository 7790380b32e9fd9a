/** The words of the mails that carry a code. */
import { accountLimits } from '@surayomi/contract';

import type { Mail } from '../messages/senders';
import type { CodePurpose } from './codes';

const wording = {
  verify: {
    subject: 'Confirm your address for Surayomi',
    aim: 'confirm your e-mail address',
    otherwise:
      'If you did not create a Surayomi account, you can ignore this message.',
  },
  reset: {
    subject: 'Reset your Surayomi password',
    aim: 'choose a new password',
    otherwise:
      'If you did not ask for it, ignore this message. Your password is unchanged.',
  },
};

export function codeMail(purpose: CodePurpose, to: string, code: string): Mail {
  const { subject, aim, otherwise } = wording[purpose];
  const paragraphs = [
    `Enter this code in Surayomi to ${aim}:`,
    code,
    `It works once, within ${accountLimits.codeMinutes} minutes.`,
    otherwise,
  ];
  return { to, subject, text: paragraphs.join('\n\n') };
}
