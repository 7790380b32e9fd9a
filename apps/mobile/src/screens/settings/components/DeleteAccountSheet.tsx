/** Confirms deleting the account, and stays open until the server has done it. */
import type { ReactNode } from 'react';

import { Notice, SheetBody, SheetButtons, Text } from '../../../components';
import { useDeleteAccount } from '../../../hooks/account/account';
import { useT } from '../../../i18n/wording';
import { describeFailure } from '../../account/describeFailure';

export function DeleteAccountSheet(): ReactNode {
  const t = useT();
  const { mutate, isPending, error } = useDeleteAccount();
  return (
    <SheetBody
      title={t('settings.deletion.title')}
      footer={
        <SheetButtons
          destructive
          confirmLabel={t('settings.deletion.confirm')}
          busy={isPending}
          onConfirm={mutate}
        />
      }
    >
      <Text variant="prose" tone="ink-soft">
        {t('settings.deletion.message')}
      </Text>
      {error && <Notice look="error" message={describeFailure(t, error)} />}
    </SheetBody>
  );
}
