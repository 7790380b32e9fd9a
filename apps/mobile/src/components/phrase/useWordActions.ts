/** What the words of a phrase do when tapped, and tell a screen reader. It is worked out once for them all. */
import type { Status } from '@surayomi/contract';
import { useMemo } from 'react';
import type { ViewProps } from 'react-native';
import useLatestCallback from 'use-latest-callback';

import { i18n } from '../../i18n/i18n';
import type { ShownToken } from '../../lib/reading/shownToken';

export interface WordHandlers {
  /** A finger has come down on it, which may become a press. */
  onTouchToken?: (token: ShownToken) => void;
  onPressToken?: (token: ShownToken) => void;
  /** What a screen reader offers in place of a long press. */
  onSentenceAction?: () => void;
}

export interface WordActions {
  touch(token: ShownToken): void;
  press(token: ShownToken): void;
  hints: Record<Status, string>;
  sentence: Pick<ViewProps, 'accessibilityActions' | 'onAccessibilityAction'>;
}

/** The result stays the same while the handlers change, so that only a token that changed is drawn again. */
export function useWordActions({
  onTouchToken,
  onPressToken,
  onSentenceAction,
}: WordHandlers): WordActions | undefined {
  const touch = useLatestCallback((token: ShownToken) => onTouchToken?.(token));
  const press = useLatestCallback((token: ShownToken) => onPressToken?.(token));
  const onAccessibilityAction = useLatestCallback(() => onSentenceAction?.());
  const hasSentence = onSentenceAction !== undefined;
  const actions = useMemo(
    () => ({
      touch,
      press,
      hints: {
        unknown: i18n.t('common.status.unknown'),
        learning: i18n.t('common.status.learning'),
        known: i18n.t('common.status.known'),
      },
      sentence: hasSentence
        ? {
            accessibilityActions: [
              { name: 'sentence', label: i18n.t('reader.sentenceActions') },
            ],
            onAccessibilityAction,
          }
        : {},
    }),
    [touch, press, onAccessibilityAction, hasSentence],
  );
  return onPressToken && actions;
}
