/** What the words of a phrase do when tapped, and tell a screen reader. It is worked out once for them all. */
import type { Status } from '@surayomi/contract';
import { useMemo } from 'react';
import type { ViewProps } from 'react-native';
import useLatestCallback from 'use-latest-callback';

import { i18n } from '../../i18n/i18n';
import type { ShownToken } from '../../lib/reading/shownToken';

export interface WordActions {
  press(token: ShownToken): void;
  hints: Record<Status, string>;
  sentence: Pick<ViewProps, 'accessibilityActions' | 'onAccessibilityAction'>;
}

/** The result stays the same while the handlers change, so that only a token that changed is drawn again. */
export function useWordActions(
  onPress?: (token: ShownToken) => void,
  onSentence?: () => void,
): WordActions | undefined {
  const press = useLatestCallback((token: ShownToken) => onPress?.(token));
  const onAccessibilityAction = useLatestCallback(() => onSentence?.());
  const hasSentence = onSentence !== undefined;
  const actions = useMemo(
    () => ({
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
    [press, onAccessibilityAction, hasSentence],
  );
  return onPress && actions;
}
