/** The frame of an account form, which scrolls clear of the keyboard. */
import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';

import { Screen, Text } from '../../../components';

interface Props {
  title?: string;
  intro?: string;
  children: ReactNode;
}

export function FormPage({ title, intro, children }: Props): ReactNode {
  return (
    <Screen title={title}>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="w-full max-w-md grow gap-4 self-center px-4 pb-6 pt-2"
      >
        {intro !== undefined && (
          <Text variant="prose" tone="ink-soft" className="pb-1">
            {intro}
          </Text>
        )}
        {children}
      </ScrollView>
    </Screen>
  );
}
