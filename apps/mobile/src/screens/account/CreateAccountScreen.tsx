/** Create account, by e-mail and password. */
import { registerRequest } from '@surayomi/contract';
import type { ReactNode } from 'react';

import { useCreateAccount } from '../../hooks/account/account';
import { useT } from '../../i18n/wording';
import type { ScreenProps } from '../../navigation/routes';
import { AccountField } from './components/AccountField';
import { FormPage } from './components/FormPage';
import { SubmitButton } from './components/SubmitButton';
import { useAccountForm } from './useAccountForm';

export function CreateAccountScreen({
  route,
}: ScreenProps<'CreateAccount'>): ReactNode {
  const t = useT();
  const form = useAccountForm({
    schema: registerRequest,
    defaultValues: { email: route.params.email, password: '' },
    send: useCreateAccount().mutateAsync,
    blame: { email_taken: 'email' },
  });

  return (
    <FormPage
      title={t('account.create.title')}
      intro={t('account.create.intro')}
    >
      <AccountField form={form} name="email" kind="email" next="password" />
      <AccountField
        form={form}
        name="password"
        kind="newPassword"
        label={t('account.fields.password')}
      />
      <SubmitButton form={form} label={t('account.create.title')} />
    </FormPage>
  );
}
