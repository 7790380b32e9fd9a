/** The test login's text for Training Mode. The server is given its rows, and the preview its sound. */
import type { TimedPhrase } from './sound';

const MS_PER_CHARACTER = 160;
const GAP_MS = 600;

const lines = [
  'いらっしゃいませ。',
  '温かいお茶を一つください。',
  '店内でお飲みになりますか。',
  'はい、窓の近くの席は空いていますか。',
  'ええ、どうぞ。',
  '今日はどのお菓子がおすすめですか。',
  '桜餅ができたばかりですよ。',
  'では、それも一つお願いします。',
];

const phrases: TimedPhrase[] = [];
for (const content of lines) {
  const startMs = (phrases.at(-1)?.endMs ?? 0) + GAP_MS;
  phrases.push({
    content,
    startMs,
    endMs: startMs + content.length * MS_PER_CHARACTER,
  });
}

export const timedText = {
  id: '7b1f4c52-3e0a-4d6b-9a87-5c2e8f10d3a4',
  title: '茶店で',
  phrases,
};
