/** The large target that opens the system's file picker. */
import FileUp from 'lucide-react-native/icons/file-up';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Glyph, Springy, Text } from '../../../components';
import { useT } from '../../../i18n/wording';

interface Props {
  busy: boolean;
  onPress: () => void;
}

export function FileChooser({ busy, onPress }: Props): ReactNode {
  const t = useT();
  return (
    <Springy aria-busy={busy} disabled={busy} onPress={() => onPress()}>
      <View className="min-h-[183px] items-center justify-center gap-1 rounded-card border border-dashed border-line-strong p-4">
        <View className="mb-2 size-12 items-center justify-center rounded-full bg-fill">
          <Glyph icon={FileUp} />
        </View>
        <Text variant="subheading" className="text-center">
          {t(busy ? 'textForm.readingFile' : 'textForm.chooseFile')}
        </Text>
        <Text tone="ink-faint" className="text-center">
          {t('textForm.chooseFileHint')}
        </Text>
      </View>
    </Springy>
  );
}
