/** Running Japanese: tokens that wrap like print, coloured by status, each of which can be tapped. */
import { useMemo, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import type { FuriganaMode } from '../../lib/preferences';
import { lineUnits } from '../../lib/reading/lineUnits';
import type { ShownToken } from '../../lib/reading/shownToken';
import { useScheme } from '../../theme/palette';
import { tokenStyles } from './tokenStyles';
import { UnitView } from './UnitView';
import { useWordActions, type WordHandlers } from './useWordActions';

const LARGEST_SIZE = 40;

interface Props extends WordHandlers {
  /** They must tile their phrase. */
  tokens: readonly ShownToken[];
  size: number;
  furigana: FuriganaMode;
  emphasise?: (token: ShownToken) => boolean;
}

export function PhraseText({
  tokens,
  size,
  furigana,
  emphasise,
  ...handlers
}: Props): ReactNode {
  const { fontScale } = useWindowDimensions();
  const look = tokenStyles(
    useScheme(),
    Math.min(LARGEST_SIZE, Math.round(size * fontScale)),
    furigana !== 'none',
  );
  const units = useMemo(() => lineUnits(tokens), [tokens]);
  const content = tokens.map(token => token.surface).join('');
  const actions = useWordActions(handlers);
  const setting = useMemo(
    () => ({ content, look, furigana, emphasise, actions }),
    [content, look, furigana, emphasise, actions],
  );

  return (
    <View
      testID="running-text"
      className="select-none flex-row flex-wrap items-end"
    >
      {units.map((pieces, at) =>
        pieces.length === 0 ? (
          <View key={`break ${at}`} className="w-full" />
        ) : (
          <UnitView key={at} pieces={pieces} setting={setting} />
        ),
      )}
    </View>
  );
}
