/** Proves the account's address with a mailed code. */
import { verifyEmailRequest } from '@surayomi/contract';
import type { ReactNode } from 'react';

import { useShowToast } from '../../components';
import {
  useSendVerificationCode,
  useVerifyEmail,
} from '../../hooks/account/account';
import { useT } from '../../i18n/wording';
import type { ScreenProps } from '../../navigation/routes';
import { useSession } from '../../store/session';
import { AccountField } from './components/AccountField';
import { FormPage } from './components/FormPage';
import { ResendButton } from './components/ResendButton';
import { SubmitButton } from './components/SubmitButton';
import { useAccountForm } from './useAccountForm';

export function VerifyEmailScreen({
  navigation,
}: ScreenProps<'VerifyEmail'>): ReactNode {
  const t = useT();
  const showToast = useShowToast();
  const email = useSession().user?.email;
  const verify = useVerifyEmail();
  const sendCode = useSendVerificationCode();
  const form = useAccountForm({
    schema: verifyEmailRequest,
    defaultValues: { code: '' },
    async send(request) {
      await verify.mutateAsync(request, { onSuccess: navigation.goBack });
      showToast(t('account.verify.done'));
    },
    blame: { invalid_code: 'code' },
  });

  return (
    <FormPage
      title={t('account.verify.title')}
      intro={t('account.verify.intro', { email })}
    >
      <AccountField form={form} name="code" kind="code" />
      <SubmitButton form={form} label={t('account.verify.submit')}>
        <ResendButton send={sendCode.mutateAsync} />
      </SubmitButton>
    </FormPage>
  );
}
