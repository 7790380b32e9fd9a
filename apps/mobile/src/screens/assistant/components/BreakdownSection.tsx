/** The pieces that the breakdown is laid out with. */
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '../../../components';

interface SectionProps {
  title: string;
  aside?: ReactNode;
  children: ReactNode;
}

export function BreakdownSection({
  title,
  aside,
  children,
}: SectionProps): ReactNode {
  return (
    <View>
      <View className="flex-row items-center justify-between pb-1.5">
        <Text role="heading" variant="footnote" tone="ink-faint">
          {title}
        </Text>
        {aside}
      </View>
      {children}
    </View>
  );
}

export function Item({ children }: { children: ReactNode }): ReactNode {
  return (
    <View className="gap-1.5 border-t-hairline border-line py-2.5">
      {children}
    </View>
  );
}

interface TermProps {
  term: string;
  /** Stands in grey after the term: a reading, or where a pattern was found. */
  beside?: string;
  meaning: string;
}

export function Term({ term, beside, meaning }: TermProps): ReactNode {
  return (
    <View className="gap-0.5">
      <View className="flex-row flex-wrap items-baseline gap-x-2">
        <Text variant="subheading">{term}</Text>
        {beside ? <Text tone="ink-faint">{beside}</Text> : null}
      </View>
      {meaning ? <Text tone="ink-soft">{meaning}</Text> : null}
    </View>
  );
}
