/** Says why an author cannot be deleted. */
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, SheetBody, Text, useSheets } from '../../../components';

interface Props {
  name: string;
  textCount: number;
}

export function AuthorInUseSheet({ name, textCount }: Props): ReactNode {
  const { t } = useTranslation();
  const sheets = useSheets();
  return (
    <SheetBody
      title={t('library.authors.inUse.title', { name })}
      footer={
        <Button
          look="quiet"
          label={t('library.authors.inUse.dismiss')}
          onPress={sheets.close}
        />
      }
    >
      <Text role="alert" variant="prose" tone="ink-soft">
        {t('library.authors.inUse.message', { count: textCount })}
      </Text>
    </SheetBody>
  );
}
