/** Stands in for a model server. It knows no Japanese: its answers are labelled samples, made from the prompt's analysis. */
import { json } from 'node:stream/consumers';

import type { SentencePart } from '@surayomi/contract';

import type { TutorTurn } from '../../apps/server/src/ai/chat';
import type { Explanation } from '../../apps/server/src/ai/explain';
import type { Analysis } from '../../apps/server/src/ai/grounding';
import type { Turn } from '../../apps/server/src/ai/languageModel';
import { serve, type RunningServer } from '../listen';

export interface CompletionRequest {
  messages: Turn[];
}

type Asked = Analysis & ({ sentence: string } | { message: string });

const howToConnect =
  'For real answers, connect a language model by setting AI_URL and AI_MODEL. See docs/ai.md.';

/** Two beginners' slips, so that corrections can be seen without a model. */
const slips = [
  {
    wrong: /(?<=[しきさかたなむる])いでした/g,
    corrected: 'かったです',
    reason: 'Sample: an い-adjective makes its own past tense.',
  },
  {
    wrong: /を(?=好きです|好きだ)/g,
    corrected: 'が',
    reason: 'Sample: what you like takes が.',
  },
];

/** Each word with whatever follows it up to the next. */
function sampleParts(sentence: string, { words }: Analysis): SentencePart[] {
  const cuts = [0];
  let searched = 0;
  for (const [written] of words) {
    const start = sentence.indexOf(written, searched);
    if (searched > 0) {
      cuts.push(start);
    }
    searched = start + written.length;
  }
  return cuts.map((start, at) => ({
    text: sentence.slice(start, cuts[at + 1]),
    reading: '',
    meaning: 'Sample meaning',
  }));
}

function sampleExplanation(sentence: string, analysis: Analysis): Explanation {
  return {
    parts: sampleParts(sentence, analysis),
    grammarPoints: analysis.patterns.slice(-1).map(pattern => ({
      pattern,
      explanation: 'Sample: a model would say what this does in the sentence.',
    })),
    translation: `This is a sample, not a translation. ${howToConnect}`,
  };
}

function sampleTurn(message: string): TutorTurn {
  return {
    corrections: slips.flatMap(({ wrong, ...correction }) =>
      [...message.matchAll(wrong)].map(found => ({
        before: message.slice(0, found.index),
        original: found[0],
        ...correction,
      })),
    ),
    reply: `メッセージをありがとうございます。今日は何を読みましたか。\nThis is a sample reply. ${howToConnect}`,
  };
}

export function sampleAnswer({ messages }: CompletionRequest): object {
  const asked: Asked = JSON.parse(messages[messages.length - 1].content);
  return 'sentence' in asked
    ? sampleExplanation(asked.sentence, asked)
    : sampleTurn(asked.message);
}

/** The body in which a model server sends `answer`. */
export function completionOf(answer: object): string {
  const message = { role: 'assistant', content: JSON.stringify(answer) };
  return JSON.stringify({ choices: [{ message, finish_reason: 'stop' }] });
}

export function startSampleModel(): Promise<RunningServer> {
  return serve((request, response) => {
    json(request)
      .then(body => completionOf(sampleAnswer(body as CompletionRequest)))
      .then(
        completion => response.end(completion),
        () => response.writeHead(400).end(),
      );
  });
}
