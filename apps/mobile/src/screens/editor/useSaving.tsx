/** Saves the draft and leaves, or says what stands in the way. Leaving any other way asks first. */
import { useNavigation } from '@react-navigation/native';
import { limits } from '@surayomi/contract';
import { useMemo } from 'react';
import { Keyboard } from 'react-native';

import {
  MessageSheet,
  useLeaveGuard,
  useSheets,
  useShowToast,
} from '../../components';
import {
  useSaveDraft,
  type OpenedText,
  type SaveOutcome,
} from '../../hooks/library/editing';
import { useT } from '../../i18n/wording';
import type { Draft } from '../../lib/editing/draft';
import { draftProblem } from '../../lib/editing/problems';
import { samePhrases } from '../../lib/reading/diffPhrases';

interface Options {
  opened: OpenedText;
  draft: Draft;
  phraseLimit: number;
  onBadPhrase: (index: number) => void;
  /** While it is given, going back does this in place of leaving. */
  stepBack?: () => void;
}

export function useSaving({
  opened,
  draft,
  phraseLimit,
  onBadPhrase,
  stepBack,
}: Options): { save: () => void; saving: boolean } {
  const t = useT();
  const navigation = useNavigation();
  const sheets = useSheets();
  const showToast = useShowToast();
  const { mutate, isPending } = useSaveDraft(opened);
  const changed = useMemo(
    () => !samePhrases(opened.phrases, draft.phrases),
    [opened, draft],
  );
  const liftGuard = useLeaveGuard(changed, { stepBack });

  function leave(outcome: SaveOutcome): void {
    liftGuard();
    navigation.goBack();
    if (outcome === 'saved') {
      // Back may have been pressed during the save, and its question is moot now.
      sheets.close();
      showToast(t('editor.saved'));
    } else {
      sheets.show(
        <MessageSheet
          {...t(`editor.${outcome}`, { returnObjects: true })}
          closeLabel={t('common.done')}
        />,
      );
    }
  }

  function save(): void {
    Keyboard.dismiss();
    const problem = draftProblem(draft, phraseLimit);
    if (problem?.reason === 'phrase') {
      onBadPhrase(problem.index);
      showToast(t('editor.refused.phrase', { phrase: problem.index + 1 }));
    } else if (problem) {
      showToast(
        t(`editor.refused.${problem.reason}`, { limit: limits.textLength }),
      );
    } else if (changed) {
      mutate(draft, { onSuccess: leave });
    } else {
      navigation.goBack();
    }
  }

  return { save, saving: isPending };
}
