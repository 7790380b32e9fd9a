/** Gives a draft the shape that an import has: no empty phrase, and white space only in leads. */
import { splicePhrases, type Draft } from './draft';
import { removePhrase, rewordPhrase } from './wording';

function trimPhrase(draft: Draft, index: number): Draft {
  const { content } = draft.phrases[index];
  const before = content.slice(0, content.search(/\S/));
  const after = content.slice(content.trimEnd().length);
  // One end at a time, or all between would count as changed and lose its readings.
  const trimmed = rewordPhrase(
    rewordPhrase(draft, index, content.trimEnd()),
    index,
    content.trim(),
  );
  const pair = trimmed.phrases.slice(index, index + 2).map((phrase, at) => ({
    ...phrase,
    lead: at === 0 ? phrase.lead + before : after + phrase.lead,
  }));
  return splicePhrases(trimmed, index, 2, pair);
}

export function tidyDraft(draft: Draft): Draft {
  return draft.phrases.reduceRight((tidied, { content }, index) => {
    const trimmed = content.trim();
    if (trimmed === '') {
      return removePhrase(tidied, index);
    }
    return trimmed === content ? tidied : trimPhrase(tidied, index);
  }, draft);
}
