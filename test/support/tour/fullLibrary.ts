/** An account with something on every screen, and names too long for any of them. */
import type { Payload, SyncRow } from '@surayomi/contract';

import { derivedId, vocabId } from '../../../apps/mobile/src/lib/ids';
import { row, seedText } from '../../../dev/seed/rows';
import { sampleTexts } from '../../../dev/seed/texts';
import { seedWords } from '../../../dev/seed/words';
import { timedPhrases } from '../steps/media';

export const storyTitle =
  '終点の食堂で温かいうどんを食べた夜のこと、あるいは寝過ごすということについて';
export const filmTitle =
  'A_Day_In_The_Life_Of_A_Cat.S01E01.1080p.Japanese.Subtitles';

const createdAt = new Date().toISOString();
const folder = 'Grammar that I keep on forgetting';
const author = row('authors', {
  name: '楠山正雄 and the Society for the Retelling of Old Stories',
  createdAt,
});
const story = seedText(storyTitle, sampleTexts[2].paragraphs.join('\n'), {
  authorId: author.rowId,
  tags: ['stories for the last train home', '昔話'],
});
const film = seedText(
  filmTitle,
  timedPhrases.with(0, {
    ...timedPhrases[0],
    content:
      '毎日乗っている電車が海まで続いていることを、私はその夜、店のおばあさんに教えられて初めて知った。',
  }),
  { sourceType: 'srt' },
);
const texts = [
  story,
  film,
  ...sampleTexts.map(({ title, tags, paragraphs }) =>
    seedText(title, paragraphs.join('\n'), {
      tags,
      createdAt: new Date(0).toISOString(),
    }),
  ),
];
const [phrase, secondPhrase] = story.phrases;

function bookmark(
  payload: Omit<Payload<'bookmarks'>, 'textId' | 'createdAt'>,
): SyncRow {
  const rowId = derivedId('bookmarks', payload.kind, payload.targetId);
  return row('bookmarks', { ...payload, textId: story.id, createdAt }, rowId);
}

function notebook(): SyncRow[] {
  const word = { lemma: '電車', reading: 'でんしゃ' };
  const phraseId = phrase.id;
  return [
    row('folders', { name: folder }, derivedId('folders', folder)),
    row('notes', {
      title: 'Everything that 〜てしまう can mean, and how to tell which',
      bodyHtml:
        '<h2>Regret</h2><p>終点まで<mark>眠ってしまった</mark>らしい。</p>',
      folder,
      textId: story.id,
    }),
    bookmark({
      kind: 'word',
      targetId: vocabId(word),
      snippet: word.lemma,
      word,
      phraseId,
    }),
    bookmark({
      kind: 'sentence',
      targetId: phraseId,
      snippet: phrase.content,
      word: null,
      phraseId,
    }),
    bookmark({
      kind: 'text',
      targetId: story.id,
      snippet: storyTitle,
      word: null,
      phraseId: null,
    }),
  ];
}

export function fullLibrary(): SyncRow[] {
  return [
    author,
    ...texts.flatMap(text => text.rows),
    row(
      'positions',
      { phraseId: secondPhrase.id, readAt: createdAt },
      story.id,
    ),
    ...seedWords(texts),
    ...notebook(),
  ];
}
