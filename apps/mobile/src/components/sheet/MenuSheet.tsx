/** A sheet of actions or choices. It closes when one is picked. */
import type { ComponentProps, ReactNode } from 'react';

import { Row } from '../rows/Row';
import { SheetBody } from './SheetBody';
import { useSheets } from './SheetHost';

export type MenuItem = ComponentProps<typeof Row> & { onPress: () => void };

interface Props {
  title?: string;
  items: readonly (MenuItem | false)[];
  /** Shown above the items. */
  children?: ReactNode;
}

export function MenuSheet({ title, items, children }: Props): ReactNode {
  const sheets = useSheets();

  function pick(item: MenuItem): void {
    sheets.close();
    item.onPress();
  }

  return (
    <SheetBody title={title} flush>
      {children}
      {items.map(
        (item, index) =>
          item && <Row key={index} {...item} onPress={() => pick(item)} />,
      )}
    </SheetBody>
  );
}
