/** How far the analysis of a new text has come, with the way to call it off. */
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Button, LabelledMeter } from '../../../components';
import { useT } from '../../../i18n/wording';

interface Props {
  share: number;
  onCancel: () => void;
}

export function SaveProgress({ share, onCancel }: Props): ReactNode {
  const t = useT();
  return (
    <View className="flex-row items-center gap-4">
      <View className="flex-1">
        <LabelledMeter label={t('textForm.analysing')} share={share} />
      </View>
      <Button look="quiet" label={t('common.cancel')} onPress={onCancel} />
    </View>
  );
}
