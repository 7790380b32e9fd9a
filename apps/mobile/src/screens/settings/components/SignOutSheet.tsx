/** Confirms signing out. Meanwhile it tries to send what is waiting, and says what becomes of the rest. */
import { useEffect, type ReactNode } from 'react';

import { SheetBody, SheetButtons, Text, useSheets } from '../../../components';
import { useSyncRecord } from '../../../hooks/account/sync';
import { useT } from '../../../i18n/wording';
import { useLearner } from '../../../store/learner';
import { useSession } from '../../../store/session';

export function SignOutSheet(): ReactNode {
  const t = useT();
  const sheets = useSheets();
  const { sync } = useLearner();
  const { signOut } = useSession();
  const record = useSyncRecord().data;
  useEffect(() => sync.nudge(), [sync]);

  return (
    <SheetBody
      title={t('settings.signOut.title')}
      footer={
        <SheetButtons
          confirmLabel={t('settings.signOut.action')}
          onConfirm={() => sheets.close().then(signOut)}
        />
      }
    >
      <Text variant="prose" tone="ink-soft">
        {record && t('settings.signOut.message', { count: record.waiting })}
      </Text>
    </SheetBody>
  );
}
