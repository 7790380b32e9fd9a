/** Training Mode: finds the text's timings and media, and says what is lacking. */
import Timer from 'lucide-react-native/icons/timer';
import type { ReactNode } from 'react';

import { EmptyState, Loaded, Screen, TextGone } from '../../components';
import { useTextMedia } from '../../hooks/media/media';
import { useCues, useTrainingSettings } from '../../hooks/media/training';
import { useText } from '../../hooks/reading/reading';
import { useT } from '../../i18n/wording';
import type { ScreenProps } from '../../navigation/routes';
import { MediaWanted } from '../media/MediaWanted';
import { Trainer } from './components/Trainer';

export function TrainingScreen({
  route,
  navigation,
}: ScreenProps<'Training'>): ReactNode {
  const t = useT();
  const { textId, phraseIndex } = route.params;
  const queries = [
    useText(textId),
    useCues(textId),
    useTextMedia(textId),
    useTrainingSettings(textId),
  ] as const;
  const [
    { data: text },
    { data: cues = [] },
    { data: media = 'none' },
    { data: remembered = null },
  ] = queries;
  const unsettled = queries.find(query => query.data === undefined);

  let lacking: ReactNode;
  if (unsettled) {
    lacking = <Loaded<unknown> query={unsettled}>{() => null}</Loaded>;
  } else if (!text) {
    lacking = <TextGone />;
  } else if (cues.length === 0) {
    lacking = (
      <EmptyState
        icon={Timer}
        title={t('training.untimed.title')}
        message={t('training.untimed.message')}
        action={{
          label: t('training.untimed.action'),
          onPress: () => navigation.navigate('TextEditor', { textId }),
        }}
      />
    );
  } else if (typeof media === 'string') {
    lacking = (
      <MediaWanted
        textId={textId}
        why={media}
        invitation={t('training.noMedia.message')}
      />
    );
  } else {
    return (
      <Trainer
        key={`${textId} ${phraseIndex}`}
        file={media}
        source={{ text, cues, remembered, phraseIndex }}
      />
    );
  }
  return <Screen title={t('training.title')}>{lacking}</Screen>;
}
