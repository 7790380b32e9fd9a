/** "Already know some Japanese?": the two ways to mark many words, and the markings that can be undone. */
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import Gauge from 'lucide-react-native/icons/gauge';
import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';

import { RowGroup, Screen } from '../../components';
import { useMarkings } from '../../hooks/level/markings';
import { useT } from '../../i18n/wording';
import { QUESTIONS } from '../../lib/level/check';
import type { ScreenProps } from '../../navigation/routes';
import { MarkingRow } from './components/MarkingRow';
import { Option, Options } from './components/Options';

export function HeadStartScreen({
  navigation,
}: ScreenProps<'HeadStart'>): ReactNode {
  const t = useT();
  const { data: markings = [] } = useMarkings();
  return (
    <Screen title={t('level.headStart.title')}>
      <ScrollView contentContainerClassName="pb-6">
        <Options
          heading={t('level.headStart.heading')}
          message={t('level.headStart.message')}
        >
          <Option
            icon={Gauge}
            title={t('level.headStart.check')}
            hint={t('level.headStart.checkHint', { count: QUESTIONS })}
            onPress={() => navigation.navigate('LevelCheck')}
          />
          <Option
            icon={FileSpreadsheet}
            title={t('level.headStart.list')}
            hint={t('level.headStart.listHint')}
            onPress={() => navigation.navigate('WordListImport')}
          />
        </Options>
        {markings.length > 0 && (
          <RowGroup label={t('level.markings.title')}>
            {markings.map(marking => (
              <MarkingRow key={marking.key} marking={marking} />
            ))}
          </RowGroup>
        )}
      </ScrollView>
    </Screen>
  );
}
