/** A text's media, and picking a file for it. */
import { useState } from 'react';
import useLatestCallback from 'use-latest-callback';

import {
  readMedia,
  saveMedia,
  type Attachment,
  type MediaChange,
} from '../../db/media/attachments';
import { useLocalMutation, useLocalQuery, type Query } from '../local';
import { useMediaPicker, type MediaPicker } from './picker';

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
    remove: useLatestCallback(() =>
      setChange(stored === 'none' ? undefined : null),
    ),
  };
}

/** Attaches or relinks at once, outside any form. */
export function useLinkMedia(textId: string): MediaPicker {
  const { mutate } = useLocalMutation((tx, file: Attachment) =>
    saveMedia(tx, textId, file),
  );
  return useMediaPicker(mutate);
}
