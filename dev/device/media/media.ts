/** Gathers the stand-ins for sound and video. */
import type { Media } from '../../../apps/mobile/src/device/media';
import { ElementDeck } from './ElementDeck';
import { files } from './files';
import { microphone } from './microphone';

export const media: Media = {
  files,
  Deck: ElementDeck,
  microphone,
  session: {
    hold: async () => {},
    // A browser takes no calls, so tests send this event in place of one.
    onInterruption(listener) {
      addEventListener('soundinterruption', listener);
      return () => removeEventListener('soundinterruption', listener);
    },
  },
};
