/** Says that the account's library is on its way to this device. Once it has arrived, shows nothing. */
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Notice } from '../../components';
import { useSyncStatus } from '../../hooks/account/sync';
import { useT } from '../../i18n/wording';
import { useLearner } from '../../store/learner';

export function FirstSyncProgress(): ReactNode {
  const t = useT();
  const { sync } = useLearner();
  const { hasSynced, problem, received } = useSyncStatus();
  if (hasSynced) {
    return null;
  }
  return (
    <View className="px-4 py-2">
      {problem ? (
        <Notice
          look="warning"
          icon={CloudOff}
          message={t('account.firstSync.interrupted')}
          action={{ label: t('common.tryAgain'), onPress: sync.nudge }}
        />
      ) : (
        <Notice
          icon={CloudDownload}
          message={t('account.firstSync.fetching', { count: received })}
        />
      )}
    </View>
  );
}
