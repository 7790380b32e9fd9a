/** Diagnostics, export and deleting the account. */
import type { User } from '@surayomi/contract';
import Activity from 'lucide-react-native/icons/activity';
import Download from 'lucide-react-native/icons/download';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';

import {
  Row,
  RowGroup,
  Toggle,
  useSheets,
  useShowToast,
} from '../../../components';
import {
  useChooseDiagnostics,
  useExportAccount,
} from '../../../hooks/account/account';
import { useT } from '../../../i18n/wording';
import { usePalette } from '../../../theme/palette';
import { describeFailure } from '../../account/describeFailure';
import { DeleteAccountSheet } from './DeleteAccountSheet';

export function DataGroup({ user }: { user: User }): ReactNode {
  const t = useT();
  const sheets = useSheets();
  const diagnostics = useChooseDiagnostics();
  return (
    <RowGroup label={t('settings.data.label')}>
      <Row
        icon={Activity}
        title={t('settings.data.diagnostics')}
        subtitle={t('settings.data.diagnosticsDetail')}
        trailing={
          <Toggle
            label={t('settings.data.diagnostics')}
            value={user.diagnosticsEnabled}
            onChange={diagnostics.mutate}
          />
        }
      />
      <ExportRow />
      <Row
        destructive
        icon={Trash}
        title={t('settings.deletion.action')}
        onPress={() => sheets.show(<DeleteAccountSheet />)}
      />
    </RowGroup>
  );
}

function ExportRow(): ReactNode {
  const t = useT();
  const palette = usePalette();
  const showToast = useShowToast();
  const { mutate, isPending } = useExportAccount();

  function start(): void {
    mutate(undefined, {
      onSuccess({ saved, leftOut }) {
        if (saved) {
          showToast(t('settings.data.exported', { count: leftOut }));
        }
      },
      onError: error => showToast(describeFailure(t, error)),
    });
  }

  return (
    <Row
      icon={Download}
      title={t('settings.data.export')}
      subtitle={t('settings.data.exportDetail')}
      trailing={
        isPending && (
          <ActivityIndicator
            aria-label={t('settings.data.exporting')}
            color={palette['ink-faint']}
          />
        )
      }
      onPress={isPending ? undefined : start}
    />
  );
}
