/** A word in a list: the word beside its reading, over one line of meaning. */
import type { Status } from '@surayomi/contract';
import clsx from 'clsx';
import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { useT } from '../../i18n/wording';
import type { WordInBrief } from '../../lib/words/describeWord';
import { Glyph } from '../Glyph';
import { Text } from '../Text';

interface LinesProps extends WordInBrief {
  /** A faint line under the meaning. */
  caption?: string;
}

interface FrameProps {
  leading?: ReactNode;
  /** Makes the row a checkbox, with a tick in place of what leads it. */
  ticked?: boolean;
  /** A label at the right end. It is part of what can be pressed. */
  trailing?: ReactNode;
  /** A control of its own, beside the row. */
  action?: ReactNode;
  onPress?: () => void;
  onLongPress?: () => void;
  children: ReactNode;
}

interface Props extends LinesProps, Omit<FrameProps, 'leading' | 'children'> {
  /** Leads with the first character, tinted by this status. */
  tile?: TileProps['status'];
}

export function WordRow({
  headword,
  reading,
  meaning,
  caption,
  tile,
  ...frame
}: Props): ReactNode {
  const [initial] = headword;
  return (
    <WordFrame
      leading={tile && <Tile char={initial} status={tile} />}
      {...frame}
    >
      <WordLines {...{ headword, reading, meaning, caption }} />
    </WordFrame>
  );
}

export function WordFrame({
  leading,
  ticked,
  trailing,
  action,
  onPress,
  onLongPress,
  children,
}: FrameProps): ReactNode {
  return (
    <View className="mx-4 flex-row items-center border-b-hairline border-line">
      <Pressable
        testID="word-row"
        role={onPress && (ticked === undefined ? 'button' : 'checkbox')}
        aria-checked={ticked}
        disabled={!onPress}
        onPress={() => onPress?.()}
        onLongPress={onLongPress}
        className="min-h-16 flex-1 flex-row items-center gap-3 py-2 active:opacity-60"
      >
        {ticked === undefined ? leading : <Tick ticked={ticked} />}
        <View className="flex-1">{children}</View>
        {trailing}
      </Pressable>
      {action}
    </View>
  );
}

export function WordLines({
  headword,
  reading,
  meaning,
  caption,
}: LinesProps): ReactNode {
  const t = useT();
  return (
    <>
      <Text japanese variant="subheading" numberOfLines={1}>
        {headword}
        <Text japanese tone="ink-faint">
          {reading && `\u2002${reading}`}
        </Text>
      </Text>
      <Text tone={meaning ? 'ink-soft' : 'ink-faint'} numberOfLines={1}>
        {meaning || t('common.noEntry')}
      </Text>
      {caption !== undefined && (
        <Text variant="caption" tone="ink-faint" numberOfLines={1}>
          {caption}
        </Text>
      )}
    </>
  );
}

const tiles = {
  none: { tint: 'bg-fill', tone: 'ink' },
  unknown: { tint: 'bg-info-tint', tone: 'info' },
  learning: { tint: 'bg-amber-tint', tone: 'amber-ink' },
  known: { tint: 'bg-accent-tint', tone: 'accent' },
} as const;

interface TileProps {
  char: string;
  status: Status | 'none';
  /** Screen readers skip the tile unless it is the row's subject. */
  announced?: boolean;
}

export function Tile({ char, status, announced }: TileProps): ReactNode {
  const { tint, tone } = tiles[status];
  return (
    <Text
      aria-hidden={!announced}
      variant="heading"
      weight="regular"
      tone={tone}
      maxFontSizeMultiplier={1.4}
      className={clsx('w-11 rounded-control py-[9px] text-center', tint)}
    >
      {char}
    </Text>
  );
}

function Tick({ ticked }: { ticked: boolean }): ReactNode {
  return (
    <View
      className={clsx(
        'm-2.5 size-6 items-center justify-center rounded-full border-[1.5px]',
        ticked ? 'border-accent bg-accent' : 'border-ink-faint bg-page',
      )}
    >
      {ticked && <Glyph icon={Check} tone="on-accent" size={16} />}
    </View>
  );
}
