/** Dictionary entries to look over and untick. */
import { memo, type ReactElement, type ReactNode } from 'react';

import { List, WordRow } from '../../../components';
import type { DictEntry } from '../../../hooks/reading/lookup';
import { describeWord } from '../../../lib/words/describeWord';
import type { Ticks } from '../useTicks';

interface Props {
  entries: readonly DictEntry[];
  ticks: Ticks;
  header: ReactElement;
}

export function TickList({
  entries,
  ticks: { unticked, toggle },
  header,
}: Props): ReactNode {
  return (
    <List
      data={entries}
      keyExtractor={({ id }) => `${id}`}
      ListHeaderComponent={header}
      renderItem={({ item }) => (
        <TickRow
          entry={item}
          ticked={!unticked.has(item.id)}
          onToggle={toggle}
        />
      )}
    />
  );
}

interface RowProps {
  entry: DictEntry;
  ticked: boolean;
  onToggle: Ticks['toggle'];
}

const TickRow = memo(function TickRow({
  entry,
  ticked,
  onToggle,
}: RowProps): ReactNode {
  return (
    <WordRow
      {...describeWord(entry, entry)}
      ticked={ticked}
      onPress={() => onToggle(entry)}
    />
  );
});
