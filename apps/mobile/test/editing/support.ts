/** Small drafts for tests. A phrase's id is its first index. */
import { startDraft } from '../../src/lib/editing/draft';

export function draftOf(...parts) {
  return startDraft(
    parts.map((part, index) => ({
      id: `${index}`,
      lead: '',
      content: '猫だ。',
      startMs: null,
      endMs: null,
      ruby: [],
      ...part,
    })),
  );
}

export function spansOf({ phrases }) {
  return phrases.map(({ startMs, endMs }) => [startMs, endMs]);
}
