/** Undoes a marking, and says how many words went back. */
import { useShowToast } from '../../components';
import { useUndoMarking, type Marking } from '../../hooks/level/markings';
import { useT } from '../../i18n/wording';

interface TakeBack {
  /** Gives whether it was undone. */
  takeBack(marking: Marking): Promise<boolean>;
  busy: boolean;
}

export function useTakeBack(): TakeBack {
  const t = useT();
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
