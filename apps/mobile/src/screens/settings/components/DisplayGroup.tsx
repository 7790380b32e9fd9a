/** The theme, and the way to the reading preferences. */
import ALargeSmall from 'lucide-react-native/icons/a-large-small';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Row, RowGroup, Segments, useSheets } from '../../../components';
import { useT } from '../../../i18n/wording';
import { themeModes } from '../../../lib/preferences';
import { usePreferences } from '../../../store/preferences';
import { DisplaySheet } from '../../reader/components/DisplaySheet';

export function DisplayGroup(): ReactNode {
  const t = useT();
  const sheets = useSheets();
  const [{ theme }, prefer] = usePreferences();
  return (
    <RowGroup label={t('settings.display.label')}>
      <View className="px-4 py-3">
        <Segments
          label={t('settings.display.theme')}
          options={themeModes.map(value => ({
            value,
            label: t(`settings.display.themes.${value}`),
          }))}
          value={theme}
          onChange={mode => prefer('theme', mode)}
        />
      </View>
      <Row
        leads
        icon={ALargeSmall}
        title={t('settings.display.reading')}
        onPress={() => sheets.show(<DisplaySheet />)}
      />
    </RowGroup>
  );
}
