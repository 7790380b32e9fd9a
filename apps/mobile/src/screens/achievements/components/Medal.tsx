/** A kind of achievement as a round badge, grey until it is earned. */
import clsx from 'clsx';
import BookCheck from 'lucide-react-native/icons/book-check';
import Flame from 'lucide-react-native/icons/flame';
import Sprout from 'lucide-react-native/icons/sprout';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Glyph } from '../../../components';
import type { Kind } from '../../../lib/achievements/tiers';

const looks = {
  streak: { icon: Flame, tint: 'bg-amber-tint', tone: 'amber-ink' },
  words: { icon: Sprout, tint: 'bg-accent-tint', tone: 'accent' },
  texts: { icon: BookCheck, tint: 'bg-accent-tint', tone: 'accent' },
} as const;
const unearned = { tint: 'bg-fill', tone: 'ink-faint' } as const;

export function Medal({
  kind,
  earned,
}: {
  kind: Kind;
  earned: boolean;
}): ReactNode {
  const { tint, tone } = earned ? looks[kind] : unearned;
  return (
    <View
      className={clsx('size-11 items-center justify-center rounded-full', tint)}
    >
      <Glyph icon={looks[kind].icon} tone={tone} />
    </View>
  );
}
