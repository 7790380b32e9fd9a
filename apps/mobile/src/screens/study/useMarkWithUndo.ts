/** Changes the status of words, and says so in a toast that can take it back. */
import type { Status } from '@surayomi/contract';
import type { Word } from '@surayomi/japanese';

import { useShowToast } from '../../components';
import { useUndoVocab } from '../../hooks/reading/words';
import { useMarkWords } from '../../hooks/study/vocabulary';
import { useT } from '../../i18n/wording';

interface Marking {
  /** Gives whether the change was saved. */
  mark(words: readonly Word[], status: Status): Promise<boolean>;
  /** The status that is being saved. */
  pending?: Status;
}

export function useMarkWithUndo(textId?: string): Marking {
  const t = useT();
  const showToast = useShowToast();
  const { mutateAsync, isPending, variables } = useMarkWords(textId);
  const { mutate: takeBack } = useUndoVocab();

  return {
    pending: isPending ? variables.status : undefined,
    async mark(words, status) {
      const undo = await mutateAsync({ words, status }).catch(() => null);
      if (undo) {
        showToast(
          t('study.words.marked', {
            count: words.length,
            status: t(`common.status.${status}`),
          }),
          { label: t('common.undo'), onPress: () => takeBack(undo) },
        );
      }
      return undo !== null;
    },
  };
}
