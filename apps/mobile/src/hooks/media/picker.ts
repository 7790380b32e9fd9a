/** Picks a media file, copies it in, and tries it on the deck that will play it. */
import { useEffect, useRef, useState } from 'react';
import useLatestCallback from 'use-latest-callback';

import type { Attachment } from '../../db/media/attachments';
import type { DeckProps, MediaFile } from '../../device/media';
import {
  importMedia,
  type ImportProblem,
} from '../../services/media/importMedia';
import type { Slot } from '../../services/media/mediaStore';
import { useLearner } from '../../store/learner';

/** A deck fails at once if it is going to, so a slow one gets the benefit of the doubt. */
const LONGEST_TRIAL_MS = 5000;

export interface MediaPicker {
  pick(): void;
  /** While it is, the screen shows `CopyProgress`. */
  busy: boolean;
  /** From 0 to 1. */
  progress: number;
  /** The deck that is trying the copy. Only a mounted one can open a video. */
  trial: DeckProps | null;
  problem: ImportProblem | null;
}

function useTrial(): [DeckProps | null, (file: MediaFile) => Promise<boolean>] {
  const [trial, setTrial] = useState<DeckProps | null>(null);
  function canPlay(file: MediaFile): Promise<boolean> {
    let timer: ReturnType<typeof setTimeout>;
    return new Promise<boolean>(resolve => {
      timer = setTimeout(() => resolve(true), LONGEST_TRIAL_MS);
      setTrial({
        file,
        ref(deck) {
          deck?.durationMs().then(
            ms => resolve(ms > 0),
            () => resolve(false),
          );
        },
      });
    }).finally(() => {
      clearTimeout(timer);
      setTrial(null);
    });
  }
  return [trial, canPlay];
}

/** The last file picked is kept while the caller is mounted, and after that only if a text took it. */
export function useMediaPicker(
  onPicked: (file: Attachment) => void,
): MediaPicker {
  const { device, media } = useLearner();
  const { files } = device.media;
  const [progress, onProgress] = useState<number | null>(null);
  const [problem, setProblem] = useState<ImportProblem | null>(null);
  const [trial, canPlay] = useTrial();
  const held = useRef<{ slot?: Slot; picking?: boolean; left?: boolean }>({});

  useEffect(() => {
    const holding: typeof held.current = (held.current = {});
    return () => {
      holding.left = true;
      holding.slot?.release();
    };
  }, []);

  async function bringIn({
    stem,
  }: Slot): Promise<Attachment | ImportProblem | null> {
    const picked = await files.pick();
    return (
      picked &&
      importMedia(files, picked, { stem, onProgress, canPlay }).finally(
        picked.release,
      )
    );
  }

  async function pick(): Promise<void> {
    if (held.current.picking) {
      return;
    }
    held.current.picking = true;
    const slot = media.reserve();
    setProblem(null);
    const outcome = await bringIn(slot).catch(() => 'unreadable' as const);
    held.current.picking = false;
    onProgress(null);
    if (outcome === null || typeof outcome === 'string') {
      setProblem(outcome);
      slot.release();
    } else if (held.current.left) {
      slot.release();
    } else {
      held.current.slot?.release();
      held.current.slot = slot;
      onPicked(outcome);
    }
  }

  return {
    pick: useLatestCallback(pick),
    busy: progress !== null,
    progress: progress ?? 0,
    trial,
    problem,
  };
}
