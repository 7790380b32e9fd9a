/** Asks before leaving a screen whose changes are not saved. */
import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useCallback, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { useConfirm, type Question } from './sheet/useConfirm';

/** Returns a function that lifts the guard, to call after saving and before navigating. */
export function useLeaveGuard(
  unsaved: boolean,
  wording?: Partial<Question>,
): () => void {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const lifted = useRef(false);

  usePreventRemove(unsaved, async ({ data }) => {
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
