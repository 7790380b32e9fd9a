/** A quiet row that leads from Library to another way of making progress. */
import { useNavigation } from '@react-navigation/native';
import Gauge from 'lucide-react-native/icons/gauge';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Row } from '../../../components';

const shortcuts = {
  HeadStart: { icon: Gauge, wording: 'headStart' },
  BestWords: { icon: TrendingUp, wording: 'bestWords' },
} as const;

export function Shortcut({ to }: { to: keyof typeof shortcuts }): ReactNode {
  const { t } = useTranslation();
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
