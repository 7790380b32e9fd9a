/** Says a word aloud in the phone's own voice. */
import Volume2 from 'lucide-react-native/icons/volume-2';
import type { ReactNode } from 'react';
import { Pressable } from 'react-native';

import { Glyph, Text } from '../../../components';
import { useT } from '../../../i18n/wording';
import { useServices } from '../../../store/services';

export function ListenPill({ spoken }: { spoken: string }): ReactNode {
  const t = useT();
  const { device } = useServices();
  return (
    <Pressable
      role="button"
      onPress={() => device.speak(spoken)}
      className="min-h-11 flex-row items-center gap-1.5 self-center rounded-full bg-fill px-4 active:opacity-60"
    >
      <Glyph icon={Volume2} size={18} />
      <Text variant="label" tone="ink-soft">
        {t('dictionary.speak')}
      </Text>
    </Pressable>
  );
}
