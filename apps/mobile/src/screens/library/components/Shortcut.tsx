/** A quiet row that leads from Library to another way of making progress. */
import { useNavigation } from '@react-navigation/native';
import Gauge from 'lucide-react-native/icons/gauge';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import type { ReactNode } from 'react';

import { Row } from '../../../components';
import { useT } from '../../../i18n/wording';

const shortcuts = {
  HeadStart: { icon: Gauge, wording: 'headStart' },
  BestWords: { icon: TrendingUp, wording: 'bestWords' },
} as const;

export function Shortcut({ to }: { to: keyof typeof shortcuts }): ReactNode {
  const t = useT();
  const navigation = useNavigation();
  const { icon, wording } = shortcuts[to];
  return (
    <Row
      leads
      icon={icon}
      title={t(`library.${wording}.title`)}
      subtitle={t(`library.${wording}.subtitle`)}
      onPress={() => navigation.navigate(to)}
    />
  );
}
