/** Pieces that stay on one line. Marking a word draws only the units that hold it again. */
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';

import { isSameUnit, type LineUnit } from '../../lib/reading/lineUnits';
import { TokenView, type Setting } from './TokenView';

interface Props {
  pieces: LineUnit;
  setting: Setting;
}

function isUnchanged(last: Props, next: Props): boolean {
  return last.setting === next.setting && isSameUnit(last.pieces, next.pieces);
}

export const UnitView = memo(function UnitView({
  pieces,
  setting,
}: Props): ReactNode {
  const views = pieces.map((piece, at) => (
    <TokenView key={at} piece={piece} setting={setting} />
  ));
  const isOneWord =
    pieces.length === 1 && pieces[0].token.kind !== 'punctuation';
  return isOneWord ? (
    views
  ) : (
    <View cssInterop={false} style={setting.look.unit}>
      {views}
    </View>
  );
}, isUnchanged);
