/** Asks before something that must not happen by accident. */
import { useCallback } from 'react';

import { useT } from '../../i18n/wording';
import { Text } from '../Text';
import { SheetBody } from './SheetBody';
import { SheetButtons } from './SheetButtons';
import { useSheets } from './SheetHost';

export interface Question {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
}

export function useConfirm(): (question: Question) => Promise<boolean> {
  const sheets = useSheets();
  return useCallback(
    async ({ title, message, ...buttons }) => {
      let confirmed = false;
      function confirm(): void {
        confirmed = true;
        sheets.close();
      }
      sheets.show(
        <SheetBody
          title={title}
          footer={<SheetButtons {...buttons} onConfirm={confirm} />}
        >
          <Text variant="prose" tone="ink-soft">
            {message}
          </Text>
        </SheetBody>,
      );
      await sheets.dismissed();
      return confirmed;
    },
    [sheets],
  );
}

export function useConfirmDeletion(): (
  question: Pick<Question, 'title' | 'message'>,
) => Promise<boolean> {
  const t = useT();
  const confirm = useConfirm();
  return ({ title, message }) =>
    confirm({
      title,
      message,
      confirmLabel: t('common.delete'),
      destructive: true,
    });
}
