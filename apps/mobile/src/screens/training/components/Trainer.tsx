/** Training Mode at work: the video, the phrases, and the controls beneath them. */
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { IconButton, Screen, useIsShortScreen } from '../../../components';
import type { Attachment } from '../../../hooks/media/media';
import { useAnalyseFirst } from '../../../hooks/reading/reading';
import { useT } from '../../../i18n/wording';
import { MediaDeck } from '../../media/MediaDeck';
import { useTraining, type TrainingSource } from '../useTraining';
import { RecordBar } from './RecordBar';
import { SettingChips } from './SettingChips';
import { TrainingList } from './TrainingList';
import { TrainingStatus } from './TrainingStatus';
import { Transport } from './Transport';

interface Props {
  source: TrainingSource;
  file: Attachment;
}

export function Trainer({ source, file }: Props): ReactNode {
  const t = useT();
  const training = useTraining(source);
  const { hideText } = training.settings;
  const short = useIsShortScreen();
  useAnalyseFirst(source.text);

  return (
    <Screen
      title={t('training.title')}
      actions={
        <IconButton
          icon={hideText ? EyeOff : Eye}
          label={t(hideText ? 'training.showText' : 'training.hideText')}
          onPress={() => training.change({ hideText: !hideText })}
        />
      }
    >
      <MediaDeck
        file={file}
        player={training.player}
        className={short ? 'h-[22%]' : 'h-[28%]'}
      />
      <SettingChips source={source} training={training} />
      <View className="flex-1 border-y-hairline border-line">
        <TrainingList source={source} training={training} />
      </View>
      <View className="gap-2 px-4 pb-2 pt-1">
        <TrainingStatus training={training} />
        <Transport training={training} />
        {training.current && (
          <RecordBar training={training} cue={training.current} />
        )}
      </View>
    </Screen>
  );
}
