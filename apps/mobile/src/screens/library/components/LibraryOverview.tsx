/** The top of Library: where the learner stands, and what to do next. */
import type { ComponentProps, ReactNode } from 'react';

import type { TextSummary } from '../../../hooks/reading/reading';
import { textToContinue } from '../../../lib/library/listing';
import { ContinueCard } from './ContinueCard';
import { Shortcut } from './Shortcut';
import { StatusLine } from './StatusLine';

/** With fewer marked than this, the learner probably knows more than the app has been told. */
const FEW_WORDS = 100;

interface Props {
  texts: TextSummary[];
  words: ComponentProps<typeof StatusLine> | undefined;
}

export function LibraryOverview({ texts, words }: Props): ReactNode {
  const current = textToContinue(texts);
  const hasTexts = texts.length > 0;
  return (
    <>
      {words && (hasTexts || words.known + words.due > 0) && (
        <StatusLine {...words} />
      )}
      {current && <ContinueCard text={current} />}
      {words && hasTexts && words.known < FEW_WORDS && (
        <Shortcut to="HeadStart" />
      )}
    </>
  );
}
