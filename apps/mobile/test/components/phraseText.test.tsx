/** What running Japanese draws again when a word is marked. */
import { expect, jest, test } from '@jest/globals';
import { render, screen, userEvent } from '@testing-library/react-native';

import { PhraseText } from '../../src/components';
import { recoloured } from '../../src/lib/reading/marking';
import { fillGaps } from '../../src/lib/reading/shownToken';

const content = '「猫」、犬、鳥。';
const tokens = fillGaps(
  content,
  [...'猫犬鳥'].map(surface => ({
    offset: content.indexOf(surface),
    surface,
    lemma: surface,
    reading: '',
    lemmaReading: '',
    kind: 'word',
    counted: true,
    status: 'unknown',
  })),
);

test('a marked word changes, and the rest of its phrase is left alone', async () => {
  // It is asked about each token that is drawn.
  const emphasise = jest.fn(() => false);
  const onPressToken = jest.fn();
  const props = { size: 20, furigana: 'none', emphasise, onPressToken };
  render(<PhraseText tokens={tokens} {...props} />);
  emphasise.mockClear();

  const marked = recoloured({ tokens }, { lemma: '犬', reading: '' }, 'known');
  screen.rerender(<PhraseText tokens={marked.tokens} {...props} />);

  const drawn = emphasise.mock.calls.map(([token]) => token.surface);
  expect(drawn).toEqual(['犬', '、']);
  await userEvent.press(screen.getByTestId('word-known'));
  expect(onPressToken).toHaveBeenCalledWith(
    expect.objectContaining({ surface: '犬', status: 'known' }),
  );
});
