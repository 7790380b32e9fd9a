/** One phrase of the draft: its number, its words, its timing and whatever is wrong with it. */
import clsx from 'clsx';
import { memo, type Dispatch, type ReactNode, type RefObject } from 'react';
import { View } from 'react-native';

import { Text } from '../../../components';
import { useT } from '../../../i18n/wording';
import type { DraftPhrase } from '../../../lib/editing/draft';
import type { Spot } from '../../../lib/editing/moves';
import { phraseProblem } from '../../../lib/editing/problems';
import type { EditorAction } from '../editorState';
import { TimingFields } from './TimingFields';
import { WordingField } from './WordingField';

/** What every row shares. */
export interface RowTools {
  dispatch: Dispatch<EditorAction>;
  cursor: RefObject<Spot | null>;
  limit: number;
  showsTimings: boolean;
}

interface Props extends RowTools {
  phrase: DraftPhrase;
  index: number;
  selected: boolean;
  revision: number;
}

/** Typing in one row draws no other. */
export const DraftRow = memo(function DraftRow({
  selected,
  revision,
  cursor,
  limit,
  showsTimings,
  ...field
}: Props): ReactNode {
  const t = useT();
  const { phrase, index } = field;
  const problem = phraseProblem(phrase, limit);
  return (
    <View
      testID={`draft-${index}`}
      className={clsx(
        'flex-row border-b-hairline border-line pr-4',
        selected ? 'bg-accent-tint' : 'bg-page',
      )}
    >
      <Text
        variant="caption"
        weight={selected ? 'bold' : 'regular'}
        tone={selected ? 'accent' : 'ink-faint'}
        className="min-w-12 px-1 pt-[18px] text-center"
      >
        {index + 1}
      </Text>
      <View key={`${phrase.id} ${revision}`} className="flex-1">
        <WordingField {...field} cursor={cursor} />
        {showsTimings && (
          <TimingFields
            {...field}
            selected={selected}
            faulty={problem !== null && problem !== 'phraseTooLong'}
          />
        )}
        {problem && (
          <Text role="alert" tone="danger" className="pb-2.5">
            {t(`editor.problems.${problem}`, { limit })}
          </Text>
        )}
      </View>
    </View>
  );
});
