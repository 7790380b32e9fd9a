/** Asks for another mailed code, and says how that went. */
import { useTransition, type ReactNode } from 'react';

import { Button, useShowToast } from '../../../components';
import { useT } from '../../../i18n/wording';
import { describeFailure } from '../describeFailure';

export function ResendButton({
  send,
}: {
  send: () => Promise<void>;
}): ReactNode {
  const t = useT();
  const showToast = useShowToast();
  const [busy, start] = useTransition();

  const resend = (): Promise<void> =>
    send().then(
      () => showToast(t('account.code.resent')),
      (error: unknown) => showToast(describeFailure(t, error)),
    );

  return (
    <Button
      look="bare"
      size="small"
      label={t('account.code.resend')}
      busy={busy}
      onPress={() => start(resend)}
    />
  );
}
