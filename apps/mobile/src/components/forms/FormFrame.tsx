/** Fields that scroll, above a footer that stays clear of the keyboard. */
import clsx from 'clsx';
import type { ReactNode, Ref } from 'react';
import { ScrollView, View } from 'react-native';

import { Footer } from '../layout/Footer';

interface Props {
  /** Dims the fields and keeps touches from them. */
  locked: boolean;
  footer: ReactNode;
  children: ReactNode;
  ref?: Ref<ScrollView>;
}

export function FormFrame({ locked, footer, children, ref }: Props): ReactNode {
  return (
    <>
      <ScrollView ref={ref} keyboardShouldPersistTaps="handled">
        <View
          className={clsx(
            'gap-5 px-4 pb-6 pt-1',
            locked && 'pointer-events-none opacity-50',
          )}
        >
          {children}
        </View>
      </ScrollView>
      <Footer>{footer}</Footer>
    </>
  );
}
