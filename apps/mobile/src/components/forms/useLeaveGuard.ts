/** Asks before leaving a screen whose changes are not saved. */
import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useCallback, useRef } from 'react';

import { useT } from '../../i18n/wording';
import { useConfirm, type Question } from '../sheet/useConfirm';

interface Options {
  wording?: Partial<Question>;
  /** While it is given, going back does this in place of leaving. */
  stepBack?: () => void;
}

/** Returns a function that lifts the guard, to call after saving and before navigating. */
export function useLeaveGuard(
  unsaved: boolean,
  { wording, stepBack }: Options = {},
): () => void {
  const t = useT();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const lifted = useRef(false);

  usePreventRemove(unsaved || stepBack !== undefined, async ({ data }) => {
    if (stepBack) {
      return stepBack();
    }
    const leave =
      lifted.current ||
      (await confirm({
        title: t('common.discard.title'),
        message: t('common.discard.message'),
        confirmLabel: t('common.discard.confirm'),
        cancelLabel: t('common.discard.cancel'),
        destructive: true,
        ...wording,
      }));
    if (leave) {
      navigation.dispatch(data.action);
    }
  });

  return useCallback(() => {
    lifted.current = true;
  }, []);
}
