/** What a word list comes to, for the learner to correct before it is imported. */
import { useMemo, useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { Button, LabelledMeter, Loaded, Segments } from '../../../components';
import type { Marking } from '../../../hooks/level/markings';
import {
  useMatches,
  type Matches,
  type WordList,
} from '../../../hooks/level/wordList';
import type { DictEntry } from '../../../hooks/reading/lookup';
import { useT } from '../../../i18n/wording';
import { findColumns } from '../../../lib/wordList/columns';
import { useTicks, type Ticks } from '../useTicks';
import type { Settled } from './AmbiguousList';
import { ColumnChips } from './ColumnChips';
import { Marked, type MarkedProps } from './Marked';
import { MarkFooter } from './MarkFooter';
import { MatchTabs } from './MatchTabs';

const statuses = ['known', 'learning'] as const;

function wordsToImport(
  { matched, ambiguous }: Matches,
  unticked: Ticks['unticked'],
  settled: Settled,
): DictEntry[] {
  const entries = [
    ...matched.filter(({ id }) => !unticked.has(id)),
    ...ambiguous.flatMap(({ key }) => settled.get(key) ?? []),
  ];
  return [...new Map(entries.map(entry => [entry.id, entry])).values()];
}

export function ListPreview({
  list: { table, fileName },
  marker,
  onLeave,
}: MarkedProps & { list: WordList }): ReactNode {
  const t = useT();
  const [columns, setColumns] = useState(() => findColumns(table));
  const [status, setStatus] = useState<Marking['status']>('known');
  const [settled, setSettled] = useState<Settled>(new Map());
  const ticks = useTicks();
  const { matches, share } = useMatches(table, columns);
  const words = useMemo(
    () =>
      matches.data ? wordsToImport(matches.data, ticks.unticked, settled) : [],
    [matches.data, ticks.unticked, settled],
  );

  if (marker.isSuccess) {
    return <Marked marker={marker} onLeave={onLeave} />;
  }
  return (
    <>
      <ColumnChips table={table} columns={columns} onChange={setColumns} />
      {matches.isPending ? (
        <View className="flex-1 justify-center px-8">
          <LabelledMeter label={t('wordList.matching')} share={share} />
        </View>
      ) : (
        <Loaded query={matches}>
          {found => (
            <MatchTabs
              matches={found}
              ticks={ticks}
              settled={settled}
              onSettle={setSettled}
            />
          )}
        </Loaded>
      )}
      <MarkFooter marker={marker}>
        <Segments
          label={t('wordList.importAs')}
          options={statuses.map(value => ({
            value,
            label: t(`wordList.as.${value}`),
          }))}
          value={status}
          onChange={setStatus}
        />
        <Button
          label={t('wordList.import', { count: words.length })}
          disabled={words.length === 0}
          onPress={() =>
            marker.mutate({
              kind: 'wordList',
              subject: fileName,
              status,
              words,
            })
          }
        />
      </MarkFooter>
    </>
  );
}
