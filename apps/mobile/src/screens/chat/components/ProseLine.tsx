/** A paragraph of English, in which any Japanese word is coloured and can be tapped. */
import type { ReactNode } from 'react';

import { Text } from '../../../components';
import type { ShownToken } from '../../../lib/reading/shownToken';

const marks = {
  unknown: 'bg-info-tint underline decoration-info-line',
  learning: 'bg-amber-tint underline decoration-amber-line decoration-double',
  known: '',
};

interface Props {
  tokens: readonly ShownToken[];
  onPressToken: (token: ShownToken) => void;
}

export function ProseLine({ tokens, onPressToken }: Props): ReactNode {
  return (
    <Text variant="prose">
      {tokens.map(token =>
        token.kind === 'punctuation' ? (
          <Text key={token.offset} variant="prose">
            {token.surface}
          </Text>
        ) : (
          <Text
            key={token.offset}
            role="link"
            variant="prose"
            onPress={() => onPressToken(token)}
            className={marks[token.counted ? token.status : 'known']}
          >
            {token.surface}
          </Text>
        ),
      )}
    </Text>
  );
}
