/** How far a long job has come, and the footer that gives way to it. */
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Meter, Text } from '../../../components';
import type { Marker } from '../../../hooks/markings';

export function Progress({
  label,
  share,
}: {
  label: string;
  share: number;
}): ReactNode {
  return (
    <View className="min-h-[52px] justify-center gap-2">
      <Text variant="footnote" tone="ink-soft" aria-live="polite">
        {label}
      </Text>
      <Meter label={label} share={share} />
    </View>
  );
}

export function MarkFooter({
  marker,
  children,
}: {
  marker: Marker;
  children: ReactNode;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <View className="gap-2 border-t-hairline border-line px-4 py-3">
      {marker.isPending ? (
        <Progress label={t('level.markings.progress')} share={marker.share} />
      ) : (
        children
      )}
    </View>
  );
}
