/** One kind of achievement: its picture, the tier to reach next, and those earned. */
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { Button, Text } from '../../../components';
import { useT } from '../../../i18n/wording';
import type { Kind, Standing } from '../../../lib/achievements/tiers';
import { EarnedTier, NextTier } from './TierRows';

interface Props {
  kind: Kind;
  aside?: string;
  reached: number;
  standing: Standing;
  children: ReactNode;
}

const SHOWN_AT_FIRST = 3;

export function Ladder({
  kind,
  aside,
  reached,
  standing: { earned, next },
  children,
}: Props): ReactNode {
  const t = useT();
  const [shown, setShown] = useState(SHOWN_AT_FIRST);
  return (
    <View className="gap-3 border-t-hairline border-line px-4 py-5">
      <View className="flex-row items-baseline justify-between gap-3">
        <Text role="heading" variant="heading">
          {t(`achievements.kinds.${kind}`)}
        </Text>
        <Text tone="ink-faint" className="shrink">
          {aside}
        </Text>
      </View>
      {children}
      {next && <NextTier tier={next} reached={reached} />}
      {earned.slice(0, shown).map(tier => (
        <EarnedTier key={tier.code} tier={tier} />
      ))}
      {earned.length > shown && (
        <Button
          look="quiet"
          size="small"
          label={t('achievements.earlier', { count: earned.length - shown })}
          onPress={() => setShown(Infinity)}
        />
      )}
    </View>
  );
}
