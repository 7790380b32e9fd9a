/** Asks for a rough level, which only decides the check's first words. */
import Shrub from 'lucide-react-native/icons/shrub';
import Sprout from 'lucide-react-native/icons/sprout';
import Trees from 'lucide-react-native/icons/trees';
import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';

import { useT } from '../../../i18n/wording';
import type { StartingPoint } from '../../../lib/level/check';
import { Option, Options } from './Options';

const options = [
  { start: 'beginner', icon: Sprout },
  { start: 'intermediate', icon: Shrub },
  { start: 'advanced', icon: Trees },
] as const;

export function CheckStart({
  onChoose,
}: {
  onChoose: (start: StartingPoint) => void;
}): ReactNode {
  const t = useT();
  return (
    <ScrollView>
      <Options
        heading={t('level.check.heading')}
        message={t('level.check.message')}
      >
        {options.map(({ start, icon }) => (
          <Option
            key={start}
            icon={icon}
            title={t(`level.check.${start}.title`)}
            hint={t(`level.check.${start}.hint`)}
            onPress={() => onChoose(start)}
          />
        ))}
      </Options>
    </ScrollView>
  );
}
