/** A forgotten password: ask for a code by mail, then choose a new password with it. */
import {
  forgotPasswordRequest,
  resetPasswordRequest,
} from '@surayomi/contract';
import { useState, type ReactNode } from 'react';

import { Button } from '../../components';
import {
  useResetPassword,
  useSendResetCode,
} from '../../hooks/account/account';
import { useT } from '../../i18n/wording';
import type { ScreenProps } from '../../navigation/routes';
import { AccountField } from './components/AccountField';
import { FormPage } from './components/FormPage';
import { ResendButton } from './components/ResendButton';
import { SubmitButton } from './components/SubmitButton';
import { useAccountForm } from './useAccountForm';

export function ResetPasswordScreen({
  route,
}: ScreenProps<'ResetPassword'>): ReactNode {
  const [{ email, sent }, setStep] = useState({ ...route.params, sent: false });
  return sent ? (
    <ChoosePassword
      email={email}
      onWrongAddress={() => setStep({ email, sent: false })}
    />
  ) : (
    <AskForCode
      email={email}
      onSent={to => setStep({ email: to, sent: true })}
    />
  );
}

interface AskProps {
  email: string;
  onSent: (email: string) => void;
}

function AskForCode({ email, onSent }: AskProps): ReactNode {
  const t = useT();
  const sendCode = useSendResetCode();
  const form = useAccountForm({
    schema: forgotPasswordRequest,
    defaultValues: { email },
    async send(request) {
      await sendCode.mutateAsync(request);
      onSent(request.email);
    },
  });

  return (
    <FormPage title={t('account.reset.title')} intro={t('account.reset.intro')}>
      <AccountField form={form} name="email" kind="email" />
      <SubmitButton form={form} label={t('account.reset.send')} />
    </FormPage>
  );
}

interface ChooseProps {
  email: string;
  onWrongAddress: () => void;
}

function ChoosePassword({ email, onWrongAddress }: ChooseProps): ReactNode {
  const t = useT();
  const sendCode = useSendResetCode();
  const form = useAccountForm({
    schema: resetPasswordRequest,
    defaultValues: { email, code: '', password: '' },
    send: useResetPassword().mutateAsync,
    blame: { invalid_code: 'code' },
  });

  return (
    <FormPage
      title={t('account.reset.title')}
      intro={t('account.reset.sent', { email })}
    >
      <AccountField form={form} name="code" kind="code" next="password" />
      <AccountField form={form} name="password" kind="newPassword" />
      <SubmitButton form={form} label={t('account.reset.submit')}>
        <ResendButton send={() => sendCode.mutateAsync({ email })} />
        <Button
          look="bare"
          size="small"
          label={t('account.reset.otherAddress')}
          onPress={onWrongAddress}
        />
      </SubmitButton>
    </FormPage>
  );
}
