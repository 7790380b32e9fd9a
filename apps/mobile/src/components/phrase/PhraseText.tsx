/** Running Japanese: tokens that wrap like print, coloured by status, each of which can be tapped. */
import { useMemo, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import type { FuriganaMode } from '../../lib/preferences';
import {
  lineUnits,
  type LineUnit,
  type Piece,
} from '../../lib/reading/lineUnits';
import type { ShownToken } from '../../lib/reading/shownToken';
import { useScheme } from '../../theme/palette';
import { tokenStyles } from './tokenStyles';
import { TokenView } from './TokenView';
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

  function renderPiece(piece: Piece, key: number): ReactNode {
    return (
      <TokenView
        key={key}
        {...piece}
        content={content}
        look={look}
        furigana={furigana}
        emphasised={emphasise?.(piece.token) ?? false}
        actions={actions}
      />
    );
  }

  function renderUnit(unit: LineUnit, key: number): ReactNode {
    if (unit.length === 0) {
      return <View key={`break ${key}`} className="w-full" />;
    }
    return unit.length === 1 && unit[0].token.kind !== 'punctuation' ? (
      renderPiece(unit[0], key)
    ) : (
      <View key={key} cssInterop={false} style={look.unit}>
        {unit.map(renderPiece)}
      </View>
    );
  }

  return (
    <View
      testID="running-text"
      className="select-none flex-row flex-wrap items-end"
    >
      {units.map(renderUnit)}
    </View>
  );
}
