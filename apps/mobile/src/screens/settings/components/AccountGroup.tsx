/** Verifying the address, changing the password and signing out. */
import { useNavigation } from '@react-navigation/native';
import type { User } from '@surayomi/contract';
import KeyRound from 'lucide-react-native/icons/key-round';
import LogOut from 'lucide-react-native/icons/log-out';
import Mail from 'lucide-react-native/icons/mail';
import type { ReactNode } from 'react';

import { Row, RowGroup, useSheets } from '../../../components';
import { useT } from '../../../i18n/wording';
import { SignOutSheet } from './SignOutSheet';

export function AccountGroup({ user }: { user: User }): ReactNode {
  const t = useT();
  const navigation = useNavigation();
  const sheets = useSheets();
  return (
    <RowGroup label={t('settings.account.label')}>
      {user.email !== null && !user.emailVerified && (
        <Row
          leads
          icon={Mail}
          title={t('account.verify.title')}
          value={t('settings.account.unverified')}
          onPress={() => navigation.navigate('VerifyEmail')}
        />
      )}
      {user.hasPassword && (
        <Row
          leads
          icon={KeyRound}
          title={t('account.change.title')}
          onPress={() => navigation.navigate('ChangePassword')}
        />
      )}
      <Row
        icon={LogOut}
        title={t('settings.signOut.action')}
        onPress={() => sheets.show(<SignOutSheet />)}
      />
    </RowGroup>
  );
}
