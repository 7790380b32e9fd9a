/** Says something that must not be missed, and asks for nothing. */
import type { ReactNode } from 'react';

import { Button } from '../buttons/Button';
import { Text } from '../Text';
import { SheetBody } from './SheetBody';
import { useSheets } from './SheetHost';

interface Props {
  title: string;
  message: string;
  closeLabel: string;
}

export function MessageSheet({ title, message, closeLabel }: Props): ReactNode {
  const sheets = useSheets();
  return (
    <SheetBody
      title={title}
      footer={<Button look="quiet" label={closeLabel} onPress={sheets.close} />}
    >
      <Text role="alert" variant="prose" tone="ink-soft">
        {message}
      </Text>
    </SheetBody>
  );
}
