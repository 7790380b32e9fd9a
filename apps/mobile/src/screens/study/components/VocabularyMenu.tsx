/** The less frequent actions on the vocabulary. */
import { useNavigation } from '@react-navigation/native';
import Gauge from 'lucide-react-native/icons/gauge';
import ListChecks from 'lucide-react-native/icons/list-checks';
import type { ReactNode } from 'react';

import { MenuSheet } from '../../../components';
import { useT } from '../../../i18n/wording';
import type { VocabularyFilter } from '../../../lib/review/scope';
import { useAnkiExportItem } from '../../exporting/exportItems';

interface Props {
  filter: VocabularyFilter;
  /** How many words the filter holds. */
  count: number;
  onSelect: () => void;
}

export function VocabularyMenu({ filter, count, onSelect }: Props): ReactNode {
  const t = useT();
  const navigation = useNavigation();
  const ankiExport = useAnkiExportItem(filter, count);
  return (
    <MenuSheet
      title={t('study.vocabulary')}
      items={[
        count > 0 && {
          icon: ListChecks,
          title: t('study.words.select'),
          onPress: onSelect,
        },
        ankiExport,
        {
          icon: Gauge,
          title: t('library.headStart.title'),
          subtitle: t('library.headStart.subtitle'),
          onPress: () => navigation.navigate('HeadStart'),
        },
      ]}
    />
  );
}
