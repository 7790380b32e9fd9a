/** The end of a level check or an import: what was marked, and the way to undo it. */
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { Button, EmptyState } from '../../../components';
import type { Marker } from '../../../hooks/level/markings';
import { useT } from '../../../i18n/wording';
import { useTakeBack } from '../useTakeBack';

export interface MarkedProps {
  marker: Marker;
  onLeave: () => void;
}

/** Undoing resets the marker, which brings the list back as it was ticked. */
export function Marked({
  marker: { data: marking, reset },
  onLeave,
}: MarkedProps): ReactNode {
  const t = useT();
  const { takeBack, busy } = useTakeBack();
  const wording = marking
    ? {
        title: t(`level.markings.${marking.status}`, {
          count: marking.wordCount,
        }),
        message: t(`level.markings.next.${marking.status}`),
      }
    : {
        title: t('level.markings.nothing'),
        message: t('level.markings.nothingMessage'),
      };

  return (
    <ScrollView contentContainerClassName="grow justify-center pb-20">
      <View>
        <EmptyState icon={CircleCheck} {...wording} />
      </View>
      <View className="gap-2 px-8">
        <Button label={t('level.markings.toLibrary')} onPress={onLeave} />
        {marking && (
          <Button
            look="quiet"
            label={t('common.undo')}
            busy={busy}
            onPress={async () => (await takeBack(marking)) && reset()}
          />
        )}
      </View>
    </ScrollView>
  );
}
