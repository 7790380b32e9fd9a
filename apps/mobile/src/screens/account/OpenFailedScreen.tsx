/** Shown in place of the app when the learner's database will not open. */
import DatabaseZap from 'lucide-react-native/icons/database-zap';
import type { ReactNode } from 'react';

import { NewerDatabaseError } from '../../db/migrate';
import { useT } from '../../i18n/wording';
import { Stopped } from './components/Stopped';

interface Props {
  error: unknown;
  onRetry: () => void;
}

export function OpenFailedScreen({ error, onRetry }: Props): ReactNode {
  const t = useT();
  const newer = error instanceof NewerDatabaseError;
  return (
    <Stopped
      icon={DatabaseZap}
      title={t('common.openFailed.title')}
      message={t(
        newer ? 'common.openFailed.newer' : 'common.openFailed.message',
      )}
      action={{ label: t('common.tryAgain'), onPress: onRetry }}
    />
  );
}
