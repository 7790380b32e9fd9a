/** Takes a new text as a paste or as a file. */
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';

import { Notice, Segments, TextField } from '../../../components';
import { useT } from '../../../i18n/wording';
import type { Source } from '../useSource';
import { FileChooser } from './FileChooser';
import { FilePreview } from './FilePreview';

const kinds = ['paste', 'file'] as const;

export const SourceField = memo(function SourceField(
  source: Source,
): ReactNode {
  const t = useT();
  return (
    <View className="gap-4">
      <Segments
        label={t('textForm.source')}
        options={kinds.map(value => ({
          value,
          label: t(`textForm.${value}`),
        }))}
        value={source.kind}
        onChange={source.show}
      />
      {source.kind === 'paste' ? (
        <PasteBox {...source} />
      ) : (
        <FileBox {...source} />
      )}
    </View>
  );
});

function PasteBox(source: Source): ReactNode {
  const t = useT();
  return (
    <TextField
      multiline
      label={t('textForm.text')}
      placeholder={t('textForm.textPlaceholder')}
      defaultValue={source.pasted}
      error={source.error}
      spellCheck={false}
      onChangeText={source.paste}
      className="h-40"
    />
  );
}

function FileBox(source: Source): ReactNode {
  const { file, picking, error, pickFile } = source;
  return (
    <View className="gap-2">
      {error ? <Notice look="error" message={error} /> : null}
      {file ? (
        <FilePreview file={file} busy={picking} onChange={pickFile} />
      ) : (
        <FileChooser busy={picking} onPress={pickFile} />
      )}
    </View>
  );
}
