/** Settings: the account, sync, display and the learner's data. */
import { useNavigation } from '@react-navigation/native';
import Info from 'lucide-react-native/icons/info';
import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';

import { Row, RowGroup, Screen, Text } from '../../components';
import { useFreshAccount } from '../../hooks/account/account';
import { useT } from '../../i18n/wording';
import { appVersion } from '../../lib/appVersion';
import { useSession } from '../../store/session';
import { AccountGroup } from './components/AccountGroup';
import { DataGroup } from './components/DataGroup';
import { DisplayGroup } from './components/DisplayGroup';
import { Profile } from './components/Profile';
import { SyncGroup } from './components/SyncGroup';

export function SettingsScreen(): ReactNode {
  const t = useT();
  const navigation = useNavigation();
  const { user } = useSession();
  useFreshAccount();

  return (
    <Screen title={t('common.tabs.settings')}>
      {user && (
        <ScrollView>
          <Profile user={user} />
          <SyncGroup />
          <DisplayGroup />
          <AccountGroup user={user} />
          <DataGroup user={user} />
          <RowGroup>
            <Row
              leads
              icon={Info}
              title={t('settings.about.title')}
              onPress={() => navigation.navigate('About')}
            />
          </RowGroup>
          <Text variant="caption" tone="ink-faint" className="py-6 text-center">
            {t('settings.version', { version: appVersion })}
          </Text>
        </ScrollView>
      )}
    </Screen>
  );
}
