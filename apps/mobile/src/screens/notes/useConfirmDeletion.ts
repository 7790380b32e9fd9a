/** Asks before a note is deleted. */
import { useTranslation } from 'react-i18next';

import { useConfirm } from '../../components';

export function useConfirmDeletion(): () => Promise<boolean> {
  const { t } = useTranslation();
  const confirm = useConfirm();
  return () =>
    confirm({
      title: t('notes.delete.title'),
      message: t('notes.delete.message'),
      confirmLabel: t('common.delete'),
      destructive: true,
    });
}
