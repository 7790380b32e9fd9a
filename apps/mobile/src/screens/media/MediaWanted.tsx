/** Fills a screen that cannot go on without media, and offers to attach or relink it. */
import AudioLines from 'lucide-react-native/icons/audio-lines';
import FileX from 'lucide-react-native/icons/file-x';
import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { EmptyState, Notice } from '../../components';
import { useLinkMedia } from '../../hooks/media/media';
import { useT } from '../../i18n/wording';
import { CopyProgress } from './components/CopyProgress';

interface Props {
  textId: string;
  why: 'none' | 'missing';
  /** What attaching would allow. */
  invitation: string;
}

export function MediaWanted({ textId, why, invitation }: Props): ReactNode {
  const t = useT();
  const picker = useLinkMedia(textId);
  const { pick, busy, problem } = picker;
  const { label, ...words } =
    why === 'missing'
      ? {
          icon: FileX,
          title: t('media.missing'),
          message: t('media.missingWhy'),
          label: t('media.relink'),
        }
      : {
          icon: AudioLines,
          title: t('training.noMedia.title'),
          message: invitation,
          label: t('media.attach'),
        };
  return (
    <ScrollView contentContainerClassName="grow justify-center">
      <View>
        <EmptyState
          {...words}
          action={busy ? undefined : { label, onPress: pick }}
        />
      </View>
      <View className="min-h-16 px-8">
        {busy && <CopyProgress {...picker} />}
        {problem && (
          <Notice look="error" message={t(`media.problems.${problem}`)} />
        )}
      </View>
    </ScrollView>
  );
}
