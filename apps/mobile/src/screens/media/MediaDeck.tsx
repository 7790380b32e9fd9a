/** Opens a file for a player. A video's picture is drawn in the frame that `className` gives it. */
import clsx from 'clsx';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';

import type { MediaFile } from '../../device/media';
import type { Player } from '../../lib/training/player';
import { useServices } from '../../store/services';

interface Props {
  file: MediaFile;
  player: Player;
  className?: string;
}

export const MediaDeck = memo(function MediaDeck({
  file,
  player,
  className,
}: Props): ReactNode {
  const { Deck } = useServices().device.media;
  return (
    <View
      aria-hidden
      className={clsx(
        'overflow-hidden bg-fill',
        file.kind === 'video' ? className : 'absolute size-0',
      )}
    >
      <Deck key={file.path} file={file} ref={player.attach} />
    </View>
  );
});
