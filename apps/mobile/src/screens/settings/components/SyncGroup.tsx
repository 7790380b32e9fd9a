/** When this device last synced, what is waiting, and what is in the way. */
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactNode } from 'react';

import { Button, Row, RowGroup } from '../../../components';
import { useSyncRecord, useSyncStatus } from '../../../hooks/account/sync';
import { useT } from '../../../i18n/wording';
import { shortTime } from '../../../lib/dates';
import { useLearner } from '../../../store/learner';
import type { SyncStatus } from '../../../sync/sync';

const REFUSALS_SHOWN = 3;

export function SyncGroup(): ReactNode {
  const t = useT();
  const { problem } = useSyncStatus();
  const refusals = useSyncRecord().data?.refusals ?? [];
  const unlisted = refusals.length - REFUSALS_SHOWN;

  return (
    <RowGroup label={t('settings.sync.label')}>
      <Summary />
      {problem && <Problem problem={problem} />}
      {refusals.slice(0, REFUSALS_SHOWN).map(({ rowId, title, reason }) => (
        <Row
          key={rowId}
          icon={CircleAlert}
          title={
            title
              ? t('settings.sync.refused', { title })
              : t('settings.sync.refusedUntitled')
          }
          subtitle={reason ?? undefined}
        />
      ))}
      {unlisted > 0 && (
        <Row title={t('settings.sync.moreRefused', { count: unlisted })} />
      )}
    </RowGroup>
  );
}

function Summary(): ReactNode {
  const t = useT();
  const { sync, device } = useLearner();
  const { running, problem } = useSyncStatus();
  const { syncedAt, waiting = 0 } = useSyncRecord().data ?? {};

  function headline(): string {
    if (running) {
      return t('settings.sync.running');
    }
    return waiting > 0 || problem
      ? t('settings.sync.waiting', { count: waiting })
      : t('settings.sync.upToDate');
  }

  return (
    <Row
      icon={RefreshCw}
      title={headline()}
      subtitle={
        syncedAt
          ? t('settings.sync.last', {
              when: shortTime(syncedAt, device.now()),
            })
          : t('settings.sync.never')
      }
      trailing={
        <Button
          look="tinted"
          size="small"
          label={t('settings.sync.now')}
          disabled={running}
          onPress={sync.nudge}
        />
      }
    />
  );
}

function Problem({ problem }: Pick<SyncStatus, 'problem'>): ReactNode {
  const t = useT();
  const cause = problem === 'storage' ? 'storageTrouble' : 'serverTrouble';
  const isConnection = problem === 'unreachable' || problem === 'timeout';
  return (
    <Row
      icon={CloudOff}
      title={t(
        isConnection ? 'common.needsConnection' : `settings.sync.${cause}`,
      )}
      subtitle={t('settings.sync.willRetry')}
    />
  );
}
