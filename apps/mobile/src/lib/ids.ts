/** Ids made from what a row is about, so that two devices make the same row. */
import type { TableName } from '@surayomi/contract';
import type { Word } from '@surayomi/japanese';
import { parse, v5 } from 'uuid';

/** Part of the stored format: every derived id depends on it. */
const NAMESPACE = parse('5d0c6f0e-8a47-4b53-9c1d-7e2f3a6b9d41');

export function derivedId(
  table: TableName,
  ...naturalKey: (string | number | null)[]
): string {
  return v5(JSON.stringify([table, ...naturalKey]), NAMESPACE);
}

export function vocabId({ lemma, reading }: Word): string {
  return derivedId('vocab', lemma, reading);
}

/** A cheap key for maps, sets and lists of words. */
export function wordName({ lemma, reading }: Word): string {
  return `${lemma}\t${reading}`;
}
