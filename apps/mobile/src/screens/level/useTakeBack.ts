/** Undoes a marking, and says how many words went back. */
import { useTranslation } from 'react-i18next';

import { useShowToast } from '../../components';
import { useUndoMarking, type Marking } from '../../hooks/level/markings';

interface TakeBack {
  /** Gives whether it was undone. */
  takeBack(marking: Marking): Promise<boolean>;
  busy: boolean;
}

export function useTakeBack(): TakeBack {
  const { t } = useTranslation();
  const showToast = useShowToast();
  const { mutateAsync, isPending } = useUndoMarking();
  return {
    busy: isPending,
    async takeBack(marking) {
      const count = await mutateAsync(marking).catch(() => null);
      if (count !== null) {
        showToast(t('level.markings.undone', { count }));
      }
      return count !== null;
    },
  };
}
