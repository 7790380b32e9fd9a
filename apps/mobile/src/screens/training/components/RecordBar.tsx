/** Records the current phrase, and plays the take against the original. */
import Mic from 'lucide-react-native/icons/mic';
import MicOff from 'lucide-react-native/icons/mic-off';
import Square from 'lucide-react-native/icons/square';
import { useEffect, type ReactNode } from 'react';
import { View } from 'react-native';

import { Button, IconButton, Notice } from '../../../components';
import type { MediaFile } from '../../../device/media';
import { usePlayer } from '../../../hooks/media/player';
import { useRecorder } from '../../../hooks/media/recording';
import { useT } from '../../../i18n/wording';
import type { Cue } from '../../../lib/training/sequence';
import { MediaDeck } from '../../media/MediaDeck';
import type { Training } from '../useTraining';

interface Props {
  training: Training;
  cue: Cue;
}

export function RecordBar({ training, cue }: Props): ReactNode {
  const t = useT();
  const { status, takes, record, stop } = useRecorder(training.player.stop);
  const take = takes[cue.index];
  const playing = training.step !== null;
  useEffect(stop, [stop, cue.index]);
  useEffect(() => (playing ? stop() : undefined), [playing, stop]);

  if (status === 'recording') {
    return (
      <Button
        look="danger"
        size="small"
        icon={Square}
        label={t('recording.stop')}
        onPress={stop}
      />
    );
  }
  const denied = status === 'denied';
  return (
    <>
      {status === 'failed' && (
        <Notice look="error" message={t('recording.failed')} />
      )}
      {take && !denied ? (
        <Comparison training={training} cue={cue} take={take}>
          <IconButton
            icon={Mic}
            label={t('recording.again')}
            onPress={() => record(cue)}
          />
        </Comparison>
      ) : (
        <Button
          look="quiet"
          size="small"
          icon={denied ? MicOff : Mic}
          label={t(denied ? 'recording.denied' : 'recording.record')}
          onPress={() => record(cue)}
        />
      )}
    </>
  );
}

function Comparison({
  training: { player: original, step },
  cue,
  take,
  children,
}: Props & { take: MediaFile; children: ReactNode }): ReactNode {
  const t = useT();
  const [mine, { step: myStep, failure }] = usePlayer();
  useEffect(() => (step ? mine.stop() : undefined), [mine, step]);

  const hear = {
    original: (): Promise<boolean> => original.playOnce(cue),
    mine(): Promise<boolean> {
      original.stop();
      return mine.playOnce({ startMs: 0, endMs: Infinity });
    },
    both: async (): Promise<boolean> => (await hear.original()) && hear.mine(),
  };
  const sounding = (step && 'original') ?? (myStep && 'mine');

  return (
    <>
      {failure && <Notice look="error" message={t('recording.unplayable')} />}
      <View className="flex-row gap-2">
        <MediaDeck file={take} player={mine} />
        {(['original', 'mine', 'both'] as const).map(name => (
          <Button
            key={name}
            look={name === sounding ? 'tinted' : 'quiet'}
            size="small"
            label={t(`recording.${name}`)}
            onPress={hear[name]}
            className="shrink grow"
          />
        ))}
        {children}
      </View>
    </>
  );
}
