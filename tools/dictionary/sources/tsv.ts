/** Reads and writes tab-separated files that have a header row, gzipped if their name says so. */
import { readFileSync, writeFileSync } from 'node:fs';
import { gunzipSync, gzipSync } from 'node:zlib';

export function readTsv(path: string): string[][] {
  const bytes = path.endsWith('.gz')
    ? gunzipSync(readFileSync(path))
    : readFileSync(path);
  return bytes
    .toString()
    .trimEnd()
    .split(/\r?\n/)
    .slice(1)
    .map(row => row.split('\t'));
}

export function writeTsv(
  path: string,
  header: string[],
  rows: (string | number)[][],
): void {
  const text = `${[header.join('\t'), ...rows.map(row => row.join('\t')).sort()].join('\n')}\n`;
  writeFileSync(
    path,
    path.endsWith('.gz') ? gzipSync(text, { level: 9 }) : text,
  );
}
