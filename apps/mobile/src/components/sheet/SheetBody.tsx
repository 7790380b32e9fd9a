/** The usual inside of a sheet: a title, content that scrolls, and a footer that stays. */
import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { Text } from '../Text';

interface Props {
  title?: string;
  footer?: ReactNode;
  /** Lets rows reach the edges. */
  flush?: boolean;
  children?: ReactNode;
}

export function SheetBody({
  title,
  footer,
  flush,
  children,
}: Props): ReactNode {
  return (
    <>
      {title !== undefined && (
        <Text
          role="heading"
          variant="heading"
          numberOfLines={3}
          className="px-4 pb-2"
        >
          {title}
        </Text>
      )}
      <ScrollView
        keyboardShouldPersistTaps="handled"
        className="grow-0"
        contentContainerClassName={flush ? '' : 'gap-4 px-4'}
      >
        {children}
      </ScrollView>
      {footer ? <View className="gap-2 px-4 pt-4">{footer}</View> : null}
    </>
  );
}
