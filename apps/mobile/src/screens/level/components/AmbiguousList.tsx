/** The items of a word list that could be several words, for the learner to settle. */
import type { ReactNode } from 'react';

import {
  Badge,
  Button,
  List,
  SheetBody,
  useSheets,
  WordRow,
} from '../../../components';
import type { Ambiguity } from '../../../hooks/level/wordList';
import type { DictEntry } from '../../../hooks/reading/lookup';
import { useT } from '../../../i18n/wording';
import {
  describeWord,
  type WordInBrief,
} from '../../../lib/words/describeWord';
import { ListNote } from './ListNote';

/** By the ambiguity's key. Null is a choice to leave it out. */
export type Settled = ReadonlyMap<string, DictEntry | null>;

export interface Settling {
  settled: Settled;
  onSettle: (settled: Settled) => void;
}

/** In place of a meaning, it has that of each word it could be. */
function describeAmbiguity({
  written,
  readings: [reading = ''],
  entries,
}: Ambiguity): WordInBrief {
  return {
    ...describeWord({ lemma: written, reading }),
    meaning: entries.map(({ senses }) => `${senses[0].glosses[0]}?`).join(' '),
  };
}

export function AmbiguousList({
  ambiguous,
  settled,
  onSettle,
}: Settling & { ambiguous: Ambiguity[] }): ReactNode {
  const t = useT();
  const sheets = useSheets();

  function settleRest(): void {
    const commonest = ambiguous.map(
      ({ key, entries }) => [key, entries[0]] as const,
    );
    onSettle(new Map([...commonest, ...settled]));
  }

  function ask(item: Ambiguity): void {
    function settle(entry: DictEntry | null): void {
      sheets.close();
      onSettle(new Map(settled).set(item.key, entry));
    }
    sheets.show(
      <CandidatesSheet
        item={item}
        chosen={settled.get(item.key)}
        onChoose={settle}
      />,
    );
  }

  return (
    <List
      data={ambiguous}
      keyExtractor={({ key }) => key}
      ListHeaderComponent={
        <ListNote tab="ambiguous">
          <Button
            look="bare"
            size="small"
            label={t('wordList.commonest')}
            disabled={ambiguous.every(({ key }) => settled.has(key))}
            onPress={settleRest}
          />
        </ListNote>
      }
      renderItem={({ item }) => {
        const entry = settled.get(item.key);
        return (
          <WordRow
            {...(entry ? describeWord(entry, entry) : describeAmbiguity(item))}
            ticked={Boolean(entry)}
            trailing={
              entry === undefined && (
                <Badge label={t('wordList.choose')} tone="amber-ink" />
              )
            }
            onPress={() => ask(item)}
          />
        );
      }}
    />
  );
}

interface SheetProps {
  item: Ambiguity;
  chosen: DictEntry | null | undefined;
  onChoose: (entry: DictEntry | null) => void;
}

function CandidatesSheet({
  item: { written, entries },
  chosen,
  onChoose,
}: SheetProps): ReactNode {
  const t = useT();
  return (
    <SheetBody
      flush
      title={t('wordList.whichWord', { written })}
      footer={
        <Button
          look="quiet"
          label={t('wordList.leaveOut')}
          onPress={() => onChoose(null)}
        />
      }
    >
      {entries.map(entry => (
        <WordRow
          key={entry.id}
          {...describeWord(entry, entry)}
          ticked={entry.id === chosen?.id}
          onPress={() => onChoose(entry)}
        />
      ))}
    </SheetBody>
  );
}
