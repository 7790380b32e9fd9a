/** Sign in, by e-mail and password or with Apple. */
import { loginRequest } from '@surayomi/contract';
import type { ReactNode } from 'react';

import { Button, Divider, Notice, Text } from '../../components';
import { useSignIn } from '../../hooks/account/account';
import { useT } from '../../i18n/wording';
import type { ScreenProps } from '../../navigation/routes';
import { useServices } from '../../store/services';
import { useSession } from '../../store/session';
import { AccountField } from './components/AccountField';
import { AppleOption } from './components/AppleOption';
import { FormPage } from './components/FormPage';
import { SubmitButton } from './components/SubmitButton';
import { Wordmark } from './components/Wordmark';
import { useAccountForm } from './useAccountForm';

export function SignInScreen({ navigation }: ScreenProps<'SignIn'>): ReactNode {
  const t = useT();
  const { appleSignIn } = useServices().device;
  const { ending, lastEmail } = useSession();
  const form = useAccountForm({
    schema: loginRequest,
    defaultValues: {
      email: ending === 'expired' ? lastEmail : '',
      password: '',
    },
    send: useSignIn().mutateAsync,
    blame: { wrong_credentials: 'password' },
  });

  return (
    <FormPage>
      <Wordmark caption={t('account.tagline')} />
      {ending && <Notice message={t(`account.signIn.${ending}`)} />}
      <AccountField form={form} name="email" kind="email" next="password" />
      <AccountField form={form} name="password" kind="password" />
      <SubmitButton form={form} label={t('account.signIn.submit')}>
        <Button
          look="bare"
          size="small"
          label={t('account.signIn.forgot')}
          onPress={() =>
            navigation.navigate('ResetPassword', { email: form.values().email })
          }
        />
      </SubmitButton>
      <Divider>
        <Text tone="ink-faint">{t('account.or')}</Text>
      </Divider>
      {appleSignIn && <AppleOption apple={appleSignIn} />}
      <Button
        look="outlined"
        label={t('account.create.title')}
        onPress={() =>
          navigation.navigate('CreateAccount', { email: form.values().email })
        }
      />
    </FormPage>
  );
}
