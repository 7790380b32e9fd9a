/** Reading a word list, and matching it with the dictionary. */
import { useMutation, useQuery } from '@tanstack/react-query';
import { useId, useState } from 'react';

import { readText } from '../../lib/importing/readText';
import { cleanLine } from '../../lib/text/clean';
import type { Columns } from '../../lib/wordList/columns';
import { readTable, type Table } from '../../lib/wordList/table';
import {
  matchWordList,
  type Ambiguity,
  type Matches,
} from '../../services/level/wordList';
import { useServices } from '../../store/services';
import type { Mutation, Query } from '../local';

export type { Ambiguity, Matches };

export interface WordList {
  /** Null for a paste. */
  fileName: string | null;
  table: Table;
}

/** Null when the learner cancels. */
export function usePickWordList(): Mutation<void, WordList | null> {
  const { device } = useServices();
  return useMutation({
    meta: { showsOwnError: true },
    async mutationFn() {
      const file = await device.documents.pick();
      return (
        file && {
          fileName: cleanLine(file.name),
          table: readTable(await readText(file)),
        }
      );
    },
  });
}

/** `table` must stay the same for as long as the caller is mounted. */
export function useMatches(
  table: Table,
  columns: Columns,
): { matches: Query<Matches>; share: number } {
  const services = useServices();
  const [share, setShare] = useState(0);
  const matches = useQuery({
    queryKey: ['wordList', useId(), columns],
    structuralSharing: false,
    queryFn({ signal }) {
      setShare(0);
      return matchWordList(services, table, columns, {
        onProgress: setShare,
        signal,
      });
    },
  });
  return { matches, share };
}
