/** The audio or video of a text that is being added or edited. */
import FileAudio from 'lucide-react-native/icons/audio-lines';
import FileX from 'lucide-react-native/icons/file-x';
import Film from 'lucide-react-native/icons/film';
import Paperclip from 'lucide-react-native/icons/paperclip';
import Replace from 'lucide-react-native/icons/refresh-cw';
import X from 'lucide-react-native/icons/x';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';

import { Button, Field, Glyph, IconButton, Text } from '../../components';
import type { Attachment, MediaDraft } from '../../hooks/media/media';
import { useT } from '../../i18n/wording';
import { CopyProgress } from './components/CopyProgress';

const MEGABYTE = 1024 * 1024;

export const MediaField = memo(function MediaField(
  draft: MediaDraft,
): ReactNode {
  const t = useT();
  return (
    <Field
      label={t('media.field.label')}
      hint={t(
        draft.shown === 'missing' ? 'media.missingWhy' : 'media.field.hint',
      )}
      error={draft.problem ? t(`media.problems.${draft.problem}`) : undefined}
    >
      <Control {...draft} />
    </Field>
  );
});

function Control(draft: MediaDraft): ReactNode {
  const t = useT();
  const { shown = 'none', pick, remove } = draft;
  if (draft.busy) {
    return <CopyProgress {...draft} />;
  }
  if (shown === 'none') {
    return (
      <Button
        look="outlined"
        icon={Paperclip}
        label={t('media.attach')}
        onPress={pick}
      />
    );
  }
  return (
    <View className="min-h-[52px] flex-row items-center rounded-control border border-line-strong bg-surface py-1 pl-3.5 pr-1">
      {shown === 'missing' ? (
        <>
          <Glyph icon={FileX} tone="amber-ink" />
          <Text weight="medium" className="flex-1 pl-3">
            {t('media.missing')}
          </Text>
          <Button
            look="bare"
            size="small"
            label={t('media.relink')}
            onPress={pick}
          />
        </>
      ) : (
        <>
          <FileDetails {...shown} />
          <IconButton
            icon={Replace}
            label={t('media.field.replace')}
            onPress={pick}
          />
        </>
      )}
      <IconButton icon={X} label={t('media.field.remove')} onPress={remove} />
    </View>
  );
}

function FileDetails({ kind, name, size }: Attachment): ReactNode {
  const t = useT();
  return (
    <>
      <Glyph icon={kind === 'video' ? Film : FileAudio} />
      <View className="flex-1 pl-3">
        <Text variant="label" numberOfLines={1} ellipsizeMode="middle">
          {name}
        </Text>
        <Text variant="caption" tone="ink-faint">
          {t('media.field.details', {
            kind: t(`media.kinds.${kind}`),
            megabytes: Math.ceil((10 * size) / MEGABYTE) / 10,
          })}
        </Text>
      </View>
    </>
  );
}
