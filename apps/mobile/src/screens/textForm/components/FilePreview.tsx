/** A picked file with its first phrases, so that a wrong or garbled one is seen before it is saved. */
import Captions from 'lucide-react-native/icons/captions';
import FileText from 'lucide-react-native/icons/file-text';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Button, Glyph, Notice, Text } from '../../../components';
import type { ImportedFile } from '../../../hooks/library/adding';
import { useT } from '../../../i18n/wording';

const PHRASES_SHOWN = 3;

interface Props {
  file: ImportedFile;
  busy: boolean;
  onChange: () => void;
}

export function FilePreview({ file, busy, onChange }: Props): ReactNode {
  const t = useT();
  const { name, sourceType, phrases, skipped } = file;
  return (
    <>
      <View testID="file-preview" className="rounded-card border border-line">
        <View className="flex-row items-center gap-3 border-b-hairline border-line py-2.5 pl-4">
          <Glyph
            icon={sourceType === 'srt' ? Captions : FileText}
            tone="ink-faint"
          />
          <View className="flex-1">
            <Text variant="label" numberOfLines={1} ellipsizeMode="middle">
              {name}
            </Text>
            <Text variant="caption" tone="ink-faint">
              {t('textForm.phrases', { count: phrases.length })}
            </Text>
          </View>
          <Button
            look="bare"
            size="small"
            label={t('textForm.changeFile')}
            busy={busy}
            onPress={onChange}
          />
        </View>
        <View className="gap-1.5 px-4 py-3">
          {phrases.slice(0, PHRASES_SHOWN).map((phrase, index) => (
            <Text key={index} variant="prose" tone="ink-soft" numberOfLines={1}>
              {phrase.content}
            </Text>
          ))}
        </View>
      </View>
      {skipped > 0 && (
        <Notice
          look="warning"
          message={t('textForm.cuesSkipped', { skipped })}
        />
      )}
    </>
  );
}
