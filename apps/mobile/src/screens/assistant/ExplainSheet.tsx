/** The AI Assistant sheet: a sentence taken apart on the device at once, and then by the AI. */
import { countCharacters, limits } from '@surayomi/contract';
import type { ReactNode } from 'react';

import { Loaded, Notice, SheetBody } from '../../components';
import { useExplanation, useFindings } from '../../hooks/ai/assistant';
import type { ShownPhrase } from '../../hooks/reading/reading';
import { useT } from '../../i18n/wording';
import { ExplainActions } from './components/ExplainActions';
import { GrammarPoints } from './components/GrammarPoints';
import { Parts } from './components/Parts';
import { Sentence } from './components/Sentence';
import { Translation } from './components/Translation';

interface Props {
  phrase: ShownPhrase;
}

export function ExplainSheet({ phrase }: Props): ReactNode {
  const t = useT();
  return countCharacters(phrase.content) <= limits.snippetLength ? (
    <Breakdown phrase={phrase} />
  ) : (
    <SheetBody title={t('ai.explain.title')}>
      <Notice message={t('ai.explain.tooLong')} />
    </SheetBody>
  );
}

function Breakdown({ phrase }: Props): ReactNode {
  const t = useT();
  const findings = useFindings(phrase);
  const explanation = useExplanation(phrase.content);
  const { answer } = explanation;

  return (
    <SheetBody
      title={t('ai.explain.title')}
      footer={
        <ExplainActions
          phrase={phrase}
          findings={findings.data}
          answer={answer}
        />
      }
    >
      <Sentence phrase={phrase} />
      <Translation {...explanation} />
      <Loaded query={findings}>
        {({ words, patterns }) => (
          <>
            <Parts words={words} answer={answer} />
            <GrammarPoints patterns={patterns} answer={answer} />
          </>
        )}
      </Loaded>
    </SheetBody>
  );
}
