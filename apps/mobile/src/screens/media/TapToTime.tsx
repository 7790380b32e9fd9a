/** Times a text by ear: the media plays, and the learner taps as each phrase ends. */
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { EmptyState, Loaded, Text, useIsShortScreen } from '../../components';
import { useTextMedia, type Attachment } from '../../hooks/media/media';
import { useT } from '../../i18n/wording';
import { formatMediaTime } from '../../lib/media/time';
import { TimingControls } from './components/TimingControls';
import { MediaDeck } from './MediaDeck';
import { MediaWanted } from './MediaWanted';
import { useTapToTime, type TimingTask } from './useTapToTime';

interface Props extends TimingTask {
  textId: string;
}

export function TapToTime({ textId, ...task }: Props): ReactNode {
  const t = useT();
  const media = useTextMedia(textId);
  return (
    <Loaded query={media}>
      {file =>
        typeof file === 'string' ? (
          <MediaWanted
            textId={textId}
            why={file}
            invitation={t('media.timing.noMedia')}
          />
        ) : (
          <Timing file={file} {...task} />
        )
      }
    </Loaded>
  );
}

function Timing({
  file,
  ...task
}: TimingTask & { file: Attachment }): ReactNode {
  const t = useT();
  const short = useIsShortScreen();
  const tapping = useTapToTime(task);
  const { index, startMs, player } = tapping;
  const [current, ...coming] = task.phrases.slice(index, index + 3);
  return (
    <>
      <MediaDeck
        file={file}
        player={player}
        className={short ? 'h-24' : 'h-1/4'}
      />
      <ScrollView tabIndex={0} contentContainerClassName="grow gap-2 px-4 py-3">
        {current ? (
          <>
            <View className="flex-row flex-wrap justify-between gap-x-4">
              <Text variant="footnote" tone="ink-soft">
                {t('media.timing.count', {
                  phrase: index + 1,
                  total: task.phrases.length,
                })}
              </Text>
              <Text variant="footnote" tone="ink-faint">
                {t('media.timing.startsAt', { time: formatMediaTime(startMs) })}
              </Text>
            </View>
            <Text variant={short ? 'heading' : 'title'} weight="regular">
              {current.content}
            </Text>
            {!tapping.playing && (
              <Text tone="ink-soft">{t('media.timing.help')}</Text>
            )}
            {coming.map(({ content }, at) => (
              <Text key={at} variant="prose" tone="ink-faint" numberOfLines={2}>
                {content}
              </Text>
            ))}
          </>
        ) : (
          <EmptyState
            icon={CircleCheck}
            title={t('media.timing.finished')}
            message={t('media.timing.finishedHelp')}
          />
        )}
      </ScrollView>
      <TimingControls tapping={tapping} finished={!current} />
    </>
  );
}
