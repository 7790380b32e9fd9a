/** Recording phrases. The takes last as long as the caller is mounted. */
import { useCallback, useEffect, useRef, useState } from 'react';
import { AppState } from 'react-native';

import type { MediaFile } from '../../device/media';
import { steadyClock } from '../../lib/async/clock';
import { longestTake, type Cue } from '../../lib/training/sequence';
import { createTakes } from '../../services/media/takes';
import { useLearner } from '../../store/learner';
import { useStopWhenAway } from './player';

type RecorderStatus = 'idle' | 'recording' | 'denied' | 'failed';

export interface Recorder {
  status: RecorderStatus;
  /** By phrase index. */
  takes: Readonly<Partial<Record<number, MediaFile>>>;
  /** Asks for the microphone the first time, and opens Settings once it has been denied. */
  record(cue: Cue): Promise<void>;
  stop(): void;
}

/** `onStart` is called just before the microphone opens, to silence whatever it would hear. */
export function useRecorder(onStart: () => void): Recorder {
  const { device, media } = useLearner();
  const { microphone } = device.media;
  const [store] = useState(() => createTakes(device.media, media, steadyClock));
  const [status, setStatus] = useState<RecorderStatus>('idle');
  const [takes, setTakes] = useState<Recorder['takes']>({});
  const running = useRef<AbortController>(null);
  const mounted = useRef(false);

  const stop = useCallback(() => running.current?.abort(), []);
  useStopWhenAway(stop);

  useEffect(() => {
    mounted.current = true;
    return () => {
      mounted.current = false;
      store.discard();
    };
  }, [store]);

  useEffect(() => {
    if (status === 'denied') {
      const returns = AppState.addEventListener('change', async () => {
        if (await microphone.isAllowed()) {
          setStatus(now => (now === 'denied' ? 'idle' : now));
        }
      });
      return () => returns.remove();
    }
  }, [microphone, status]);

  async function attempt(cue: Cue): Promise<RecorderStatus> {
    // The question itself sends the app to the background, so nothing is running yet.
    if (!(await microphone.ask())) {
      if (status === 'denied') {
        microphone.openSettings();
      }
      return 'denied';
    }
    if (mounted.current) {
      onStart();
      const { signal } = (running.current = new AbortController());
      setStatus('recording');
      const take = await store.record(cue.index, longestTake(cue), signal);
      setTakes(before => (take ? { ...before, [cue.index]: take } : before));
    }
    return 'idle';
  }

  const busy = useRef(false);
  async function record(cue: Cue): Promise<void> {
    if (!busy.current) {
      busy.current = true;
      setStatus(await attempt(cue).catch(() => 'failed' as const));
      busy.current = false;
    }
  }

  return { status, takes, record, stop };
}
