/** Changes the password of a learner who knows the current one. */
import { changePasswordRequest } from '@surayomi/contract';
import type { ReactNode } from 'react';

import { useShowToast } from '../../components';
import { useChangePassword } from '../../hooks/account/account';
import { useT } from '../../i18n/wording';
import type { ScreenProps } from '../../navigation/routes';
import { AccountField } from './components/AccountField';
import { FormPage } from './components/FormPage';
import { SubmitButton } from './components/SubmitButton';
import { useAccountForm } from './useAccountForm';

export function ChangePasswordScreen({
  navigation,
}: ScreenProps<'ChangePassword'>): ReactNode {
  const t = useT();
  const showToast = useShowToast();
  const change = useChangePassword();
  const form = useAccountForm({
    schema: changePasswordRequest,
    defaultValues: { currentPassword: '', newPassword: '' },
    async send(request) {
      await change.mutateAsync(request, { onSuccess: navigation.goBack });
      showToast(t('account.change.done'));
    },
    blame: { wrong_password: 'currentPassword' },
  });

  return (
    <FormPage
      title={t('account.change.title')}
      intro={t('account.change.intro')}
    >
      <AccountField
        form={form}
        name="currentPassword"
        kind="password"
        label={t('account.fields.currentPassword')}
        next="newPassword"
      />
      <AccountField form={form} name="newPassword" kind="newPassword" />
      <SubmitButton form={form} label={t('account.change.title')} />
    </FormPage>
  );
}
