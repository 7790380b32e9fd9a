/** Plays one phrase alone. It shows only when the phrase is timed and its text has media. */
import clsx from 'clsx';
import Play from 'lucide-react-native/icons/play';
import Square from 'lucide-react-native/icons/square';
import { useEffect, type ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { Glyph, Notice, Ring, Text } from '../../components';
import {
  useLinkMedia,
  useTextMedia,
  type Attachment,
} from '../../hooks/media/media';
import { usePlayer } from '../../hooks/media/player';
import { useT } from '../../i18n/wording';
import {
  formatMediaTime,
  isTimed,
  type Span,
  type Timings,
} from '../../lib/media/time';
import type { Player } from '../../lib/training/player';
import { useTicking } from '../../react/useTicking';
import { CopyProgress } from './components/CopyProgress';
import { MediaDeck } from './MediaDeck';

interface Props {
  phrase: Timings & { textId: string };
  className?: string;
}

export function PhrasePlayer({ phrase, className }: Props): ReactNode {
  const { data: media = 'none' } = useTextMedia(phrase.textId);
  if (!isTimed(phrase) || media === 'none') {
    return null;
  }
  return (
    <View key={phrase.textId} className={clsx('gap-2 self-stretch', className)}>
      {media === 'missing' ? (
        <Relink textId={phrase.textId} />
      ) : (
        <PlayRow file={media} startMs={phrase.startMs} endMs={phrase.endMs} />
      )}
    </View>
  );
}

function Relink({ textId }: { textId: string }): ReactNode {
  const t = useT();
  const picker = useLinkMedia(textId);
  const { pick, busy, problem } = picker;
  if (busy) {
    return <CopyProgress {...picker} />;
  }
  return (
    <>
      <Notice
        message={t('media.missing')}
        action={{ label: t('media.relink'), onPress: pick }}
      />
      {problem && (
        <Notice look="error" message={t(`media.problems.${problem}`)} />
      )}
    </>
  );
}

function PlayRow({ file, ...span }: Span & { file: Attachment }): ReactNode {
  const t = useT();
  const [player, { step, failure }] = usePlayer();
  const label = t(step ? 'media.phrase.stop' : 'media.phrase.play');
  useEffect(() => player.stop, [player, span.startMs, span.endMs]);

  return (
    <>
      <Pressable
        role="button"
        aria-label={label}
        onPress={() => (step ? player.stop() : player.playOnce(span))}
        className="min-h-14 flex-row items-center overflow-hidden rounded-control border-hairline border-line-strong pl-3 active:opacity-60"
      >
        <Progress player={player} playing={step?.cue} />
        <View className="flex-1 px-3 py-2">
          <Text variant="label">{label}</Text>
          <Text variant="caption" tone="ink-faint">
            {t('media.phrase.span', {
              start: formatMediaTime(span.startMs),
              end: formatMediaTime(span.endMs),
            })}
          </Text>
        </View>
        <MediaDeck file={file} player={player} className="h-[72px] w-32" />
      </Pressable>
      {failure && (
        <Notice look="error" message={t(`media.failures.${failure}`)} />
      )}
    </>
  );
}

function Progress({
  player,
  playing,
}: {
  player: Player;
  playing?: Span;
}): ReactNode {
  useTicking(playing !== undefined);
  const share = playing
    ? (player.positionMs() - playing.startMs) /
      (playing.endMs - playing.startMs)
    : 0;
  return (
    <Ring share={Math.min(1, share)} size={36} stroke={2.5}>
      <Glyph icon={playing ? Square : Play} tone="ink" fill="ink" size={14} />
    </Ring>
  );
}
