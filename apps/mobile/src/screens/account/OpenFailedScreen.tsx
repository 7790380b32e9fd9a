/** Shown in place of the app when the learner's database will not open. */
import DatabaseZap from 'lucide-react-native/icons/database-zap';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState, Screen } from '../../components';
import { useServices } from '../../store/services';

interface Props {
  error: unknown;
  onRetry: () => void;
}

export function OpenFailedScreen({ error, onRetry }: Props): ReactNode {
  const { t } = useTranslation();
  const { device } = useServices();
  useEffect(() => {
    device.hideLaunchScreen();
  }, [device]);

  const newer = error instanceof Error && error.name === 'NewerDatabaseError';
  return (
    <Screen>
      <EmptyState
        icon={DatabaseZap}
        title={t('common.openFailed.title')}
        message={t(
          newer ? 'common.openFailed.newer' : 'common.openFailed.message',
        )}
        action={{ label: t('common.tryAgain'), onPress: onRetry }}
      />
    </Screen>
  );
}
