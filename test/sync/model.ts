/** What an account should hold in the end, worked out from a plain list of its edits. */
import type { Payload, SyncRow, TableName } from '@surayomi/contract';
import { expect } from 'vitest';

import { groupBy } from '../../apps/mobile/src/lib/lists/groupBy';
import type { Phone } from './phone';

interface Edit {
  row: SyncRow;
  /** The stamp that its phone gave it. */
  made: number;
  /** The stamp that counts, which is earlier if the server clamped it. */
  stamp: number;
}

/** Sync writes to these itself, to revive a row or merge authors. */
const mended: TableName[] = ['authors', 'texts', 'phrases'];

function writingIn(payload?: Payload<TableName> | null): string[] {
  if (payload && 'phrases' in payload) {
    return payload.phrases.map(phrase => phrase.content);
  }
  return payload && 'bodyHtml' in payload ? [payload.bodyHtml] : [];
}

export class Model {
  /** Each phone's last edit of each row. */
  private readonly edits = new Map<string, Edit>();
  /** Notes and phrases that nobody replaced or deleted while looking at them. */
  private readonly writing = new Set<string>();

  constructor(private readonly phones: Phone[]) {
    for (const phone of phones) {
      const { push } = phone.api;
      phone.api.push = async rows => {
        const reply = await push(rows);
        reply.results.forEach((result, at) => {
          if (result.outcome === 'stored') {
            this.noteStored(phone, rows[at], Date.parse(result.updatedAt));
          }
        });
        return reply;
      };
    }
  }

  private keyOf(phone: Phone, { table, rowId }: SyncRow): string {
    return [this.phones.indexOf(phone), table, rowId].join();
  }

  private noteStored(phone: Phone, row: SyncRow, stamp: number): void {
    const key = this.keyOf(phone, row);
    const edit = this.edits.get(key);
    const made = Date.parse(row.updatedAt);
    if (edit?.made === made) {
      edit.stamp = stamp;
    }
    if (mended.includes(row.table)) {
      this.edits.set(made > (edit?.made ?? 0) ? key : `${key} mended`, {
        row,
        made,
        stamp,
      });
    }
  }

  async save(phone: Phone, rows: SyncRow[]): Promise<void> {
    for (const { table, rowId, payload } of rows) {
      const replaced = (await phone.rows(table))[rowId];
      writingIn(replaced).forEach(text => this.writing.delete(text));
      writingIn(payload).forEach(text => this.writing.add(text));
    }
    await phone.save(...rows);
    for (const row of rows) {
      const made = await phone.stampOf(row.table, row.rowId);
      this.edits.set(this.keyOf(phone, row), { row, made, stamp: made });
    }
  }

  async expectLastWritesOn(phone: Phone): Promise<void> {
    const byRow = groupBy(
      this.edits.values(),
      ({ row }) => row.table + row.rowId,
    );
    for (const edits of byRow.values()) {
      const { table, rowId } = edits[0].row;
      const last = Math.max(...edits.map(edit => edit.stamp));
      const tied = edits.filter(edit => edit.stamp === last);
      expect(tied.map(edit => edit.row.payload)).toContainEqual(
        (await phone.rows(table))[rowId] ?? null,
      );
    }
  }

  async expectAllWritingOn(phone: Phone): Promise<void> {
    const rows = {
      ...(await phone.rows('notes')),
      ...(await phone.rows('phrases')),
    };
    expect(Object.values(rows).flatMap(writingIn)).toEqual(
      expect.arrayContaining([...this.writing]),
    );
  }
}
