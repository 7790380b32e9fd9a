/** The test login's vocabulary: it knows every word of its texts but those listed here. */
import { readFileSync } from 'node:fs';

import type { SyncRow } from '@surayomi/contract';
import { loadAnalyser, type Token } from '@surayomi/japanese';

import { vocabId } from '../../apps/mobile/src/lib/ids';
import { wordOf } from '../../apps/mobile/src/lib/reading/shownToken';
import { dictionaryPaths } from '../../tools/dictionary/ensureDictionary';
import { row, type SeedText } from './rows';

const DAY_MS = 86_400_000;

/** Each as it begins in the text. */
const learning =
  '傘 野菜 終点 改札 食堂 明かり 波 店内 おすすめ 修理 傷 効率'.split(' ');
const unknown =
  `卵 桜餅 寝過ご わざと 戸 割れ 器 漆 つな 継ぎ目 飾る 技法 金継ぎ 目立 あえて
  際立 水分 取り込 固ま 要する はるか 安上がり にもかかわらず 手間 惜し 受け入れ 姿勢 問いかけ`.split(
    /\s+/,
  );

function isAmong(beginnings: string[], { surface }: Token): boolean {
  return beginnings.some(beginning => surface.startsWith(beginning));
}

function inDays(days: number): string {
  return new Date(Date.now() + days * DAY_MS).toISOString();
}

/** `turn` spreads the words over the days: known in the last two months, or due about now. */
function wordRow(
  token: Token,
  firstTextId: string,
  firstPhraseId: string,
  turn: number,
): SyncRow {
  const word = wordOf(token);
  const known = !isAmong(learning, token);
  return row(
    'vocab',
    {
      ...word,
      firstTextId,
      firstPhraseId,
      status: known ? 'known' : 'learning',
      knownAt: known ? inDays(-(turn % 60)) : null,
      dueAt: known ? null : inDays((turn % 3) - 1),
      intervalDays: known ? 0 : 3,
      ease: 2.5,
    },
    vocabId(word),
  );
}

export function seedWords(texts: SeedText[]): SyncRow[] {
  const analyser = loadAnalyser(readFileSync(dictionaryPaths.lexicon));
  const rows = new Map<string, SyncRow>();
  for (const text of texts) {
    for (const phrase of text.phrases) {
      for (const token of analyser.analyse(phrase.content)) {
        const id = vocabId(wordOf(token));
        if (token.counted && !isAmong(unknown, token) && !rows.has(id)) {
          rows.set(id, wordRow(token, text.id, phrase.id, rows.size));
        }
      }
    }
  }
  return [...rows.values()];
}
