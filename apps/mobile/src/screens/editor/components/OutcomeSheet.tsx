/** Says what a save did about another device's change to the same text. */
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, SheetBody, Text, useSheets } from '../../../components';
import type { SaveOutcome } from '../../../hooks/editing';

export function OutcomeSheet({
  outcome,
}: {
  outcome: Exclude<SaveOutcome, 'saved'>;
}): ReactNode {
  const { t } = useTranslation();
  const { close } = useSheets();
  const { title, message } = t(`editor.${outcome}`, { returnObjects: true });
  return (
    <SheetBody
      title={title}
      footer={<Button look="quiet" label={t('common.done')} onPress={close} />}
    >
      <Text variant="prose" tone="ink-soft">
        {message}
      </Text>
    </SheetBody>
  );
}
