/** Running Japanese: tokens that wrap like print, coloured by status, each of which can be tapped. */
import { useMemo, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import type { FuriganaMode } from '../../lib/preferences';
import { lineUnits } from '../../lib/reading/lineUnits';
import type { ShownToken } from '../../lib/reading/shownToken';
import { useScheme } from '../../theme/palette';
import { tokenStyles } from './tokenStyles';
import { TokenView } from './TokenView';

const LARGEST_SIZE = 40;

interface Props {
  /** They must tile their phrase. */
  tokens: readonly ShownToken[];
  size: number;
  furigana: FuriganaMode;
  emphasise?: (token: ShownToken) => boolean;
  /** Keep it stable, or every token is drawn again. */
  onPressToken?: (token: ShownToken) => void;
  /** What a screen reader offers in place of a long press. */
  onSentenceAction?: () => void;
}

export function PhraseText({
  tokens,
  size,
  furigana,
  emphasise,
  onPressToken,
  onSentenceAction,
}: Props): ReactNode {
  const { fontScale } = useWindowDimensions();
  const look = tokenStyles(
    useScheme(),
    Math.min(LARGEST_SIZE, Math.round(size * fontScale)),
    furigana !== 'none',
  );
  const units = useMemo(() => lineUnits(tokens), [tokens]);
  const content = tokens.map(token => token.surface).join('');

  return (
    <View className="select-none flex-row flex-wrap items-end">
      {units.map((unit, at) =>
        unit.length === 0 ? (
          <View key={`break ${at}`} className="w-full" />
        ) : (
          <View key={at} cssInterop={false} style={look.unit}>
            {unit.map((token, place) => (
              <TokenView
                key={place}
                token={token}
                content={content}
                look={look}
                furigana={furigana}
                emphasised={emphasise?.(token) ?? false}
                onPress={onPressToken}
                onSentenceAction={onSentenceAction}
              />
            ))}
          </View>
        ),
      )}
    </View>
  );
}
