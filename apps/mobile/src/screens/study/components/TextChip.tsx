/** Shows which text's words are listed, and offers the others. */
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactNode } from 'react';

import { Chip, useSheets } from '../../../components';
import type { TextSummary } from '../../../hooks/reading/reading';
import { useT } from '../../../i18n/wording';
import { TextPickerSheet } from '../../library/components/TextPickerSheet';

interface Props {
  chosen?: TextSummary;
  onChoose: (textId: string | undefined) => void;
}

export function TextChip({ chosen, onChoose }: Props): ReactNode {
  const t = useT();
  const sheets = useSheets();
  const allTexts = t('study.words.allTexts');

  function offerTexts(): void {
    sheets.show(
      <TextPickerSheet
        title={t('study.words.textFilter')}
        noneLabel={allTexts}
        chosenId={chosen?.id}
        onChoose={onChoose}
      />,
    );
  }

  return (
    <Chip
      label={chosen?.title ?? allTexts}
      trailingIcon={ChevronDown}
      onPress={offerTexts}
    />
  );
}
