/** What a screen shows once its text has been deleted, here or on another device. */
import FileX from 'lucide-react-native/icons/file-x';
import type { ReactNode } from 'react';

import { useT } from '../../i18n/wording';
import { EmptyState } from './EmptyState';

export function TextGone(): ReactNode {
  const t = useT();
  return (
    <EmptyState
      icon={FileX}
      title={t('common.textGone.title')}
      message={t('common.textGone.message')}
    />
  );
}
