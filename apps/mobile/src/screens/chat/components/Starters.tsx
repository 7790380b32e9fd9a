/** Ways to begin a conversation that has no messages yet. */
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import type { ReactNode } from 'react';
import { Pressable, ScrollView } from 'react-native';

import { EmptyState, Glyph, guarded, Text } from '../../../components';
import { useT } from '../../../i18n/wording';

interface Props {
  subject: 'practice' | 'sentence';
  /** False once the learner has written something of their own. */
  offered: boolean;
  onPick: (starter: string) => void;
}

export function Starters({ subject, offered, onPick }: Props): ReactNode {
  const t = useT();
  const { starters, ...invitation } = t(`chat.opening.${subject}`, {
    returnObjects: true,
  });
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerClassName="grow"
    >
      <EmptyState icon={MessagesSquare} {...invitation} />
      {offered &&
        starters.map(starter => (
          <Pressable
            key={starter}
            role="button"
            onPress={guarded(() => onPick(starter))}
            className="min-h-12 flex-row items-center gap-3 border-t-hairline border-line py-2 pl-4 pr-6 active:opacity-60"
          >
            <Text variant="label" weight="regular" className="flex-1">
              {starter}
            </Text>
            <Glyph icon={ArrowUp} tone="ink-faint" size={18} />
          </Pressable>
        ))}
    </ScrollView>
  );
}
