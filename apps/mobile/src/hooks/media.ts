/** A text's media, and picking a file for it. */
import { useEffect, useRef, useState } from 'react';

import {
  readMedia,
  saveMedia,
  type Attachment,
  type MediaChange,
} from '../db/media';
import { importMedia, type ImportProblem } from '../services/importMedia';
import type { Slot } from '../services/mediaStore';
import { useLearner } from '../store/learner';
import { useLocalMutation, useLocalQuery, type Query } from './local';

export type { Attachment };

/** `missing` when the text has media that this device does not hold. */
export type TextMedia = Attachment | 'none' | 'missing';

export function useTextMedia(textId: string | undefined): Query<TextMedia> {
  return useLocalQuery(['texts', textId, 'media'], async (db, { device }) => {
    const stored = textId === undefined ? null : await readMedia(db, textId);
    if (!stored?.hasMedia) {
      return 'none';
    }
    const { attachment } = stored;
    return attachment && (await device.media.files.exists(attachment.path))
      ? attachment
      : 'missing';
  });
}

export interface MediaPicker {
  pick(): void;
  busy: boolean;
  /** From 0 to 1 while a file is being copied. */
  progress: number | null;
  problem: ImportProblem | null;
}

/** The last file picked is kept while the caller is mounted, and after that only if a text took it. */
function useMediaPicker(onPicked: (file: Attachment) => void): MediaPicker {
  const { device, media } = useLearner();
  const { files } = device.media;
  const [progress, setProgress] = useState<number | null>(null);
  const [problem, setProblem] = useState<ImportProblem | null>(null);
  const held = useRef<{ slot?: Slot; left?: boolean }>({});

  useEffect(() => {
    const holding: typeof held.current = (held.current = {});
    return () => {
      holding.left = true;
      holding.slot?.release();
    };
  }, []);

  async function bringIn(
    slot: Slot,
  ): Promise<Attachment | ImportProblem | null> {
    const picked = await files.pick();
    return (
      picked &&
      importMedia(files, picked, slot.stem, setProgress).finally(picked.release)
    );
  }

  async function pick(): Promise<void> {
    const slot = media.reserve();
    setProblem(null);
    const outcome = await bringIn(slot).catch(() => 'unreadable' as const);
    setProgress(null);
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

  return { pick, busy: progress !== null, progress, problem };
}

export interface MediaDraft extends MediaPicker {
  /** What the text will have once it is saved. Undefined while loading. */
  shown: TextMedia | undefined;
  /** For `saveMedia`, in the transaction that saves the text. */
  change: MediaChange;
  remove(): void;
}

/** The media of a text that is being added or edited. */
export function useMediaDraft(textId: string | undefined): MediaDraft {
  const { data: stored } = useTextMedia(textId);
  const [change, setChange] = useState<MediaChange>();
  return {
    ...useMediaPicker(setChange),
    shown: change === undefined ? stored : (change ?? 'none'),
    change,
    remove: () => setChange(stored === 'none' ? undefined : null),
  };
}

/** Attaches or relinks at once, outside any form. */
export function useLinkMedia(textId: string): MediaPicker {
  const { mutate } = useLocalMutation((tx, file: Attachment) =>
    saveMedia(tx, textId, file),
  );
  return useMediaPicker(mutate);
}
