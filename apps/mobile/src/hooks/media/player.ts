/** A player that lasts as long as its screen is in front. */
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import { steadyClock } from '../../lib/async/clock';
import {
  createPlayer,
  type Player,
  type PlayerState,
} from '../../lib/training/player';
import { useServices } from '../../store/services';

/** Calls `stop` on leaving the screen, backgrounding the app, or an interruption. Keep it stable. */
export function useStopWhenAway(stop: () => void): void {
  const { session } = useServices().device.media;
  const focused = useIsFocused();
  useEffect(() => {
    if (focused) {
      const stopListening = session.onInterruption(stop);
      const changes = AppState.addEventListener('change', state => {
        if (state === 'background') {
          stop();
        }
      });
      return () => {
        stopListening();
        changes.remove();
        stop();
      };
    }
  }, [focused, session, stop]);
}

/** It plays whatever `MediaDeck` it is given to. */
export function usePlayer(): [Player, PlayerState] {
  const { session } = useServices().device.media;
  const [player] = useState(() => createPlayer(session, steadyClock));
  useStopWhenAway(player.stop);
  return [player, useSyncExternalStore(player.subscribe, player.state)];
}
