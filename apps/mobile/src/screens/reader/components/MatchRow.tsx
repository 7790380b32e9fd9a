/** What Find found in one phrase, among its neighbouring words, above the phrase's number. */
import type { ReactNode } from 'react';
import { Pressable, useWindowDimensions } from 'react-native';

import { Text, type Slot } from '../../../components';
import type { Match } from '../../../hooks/reading/find';
import { useT } from '../../../i18n/wording';
import { inContext } from '../../../lib/reading/soughtTokens';

/** Room for two lines and the phrase's number, whether or not it needs both lines. */
const ROW_HEIGHT = 96;

interface Props {
  slot: Slot<Match>;
  onOpen: (match: Match) => void;
}

export function MatchRow({ slot, onOpen }: Props): ReactNode {
  const { fontScale } = useWindowDimensions();
  return (
    <Pressable
      role="button"
      testID="match-row"
      onPress={() => onOpen(slot.item())}
      className="mx-4 justify-center gap-1 border-b-hairline border-line py-3 active:opacity-60"
      style={{ minHeight: ROW_HEIGHT * Math.max(1, fontScale) }}
    >
      {slot.show(match => (
        <Wording match={match} />
      ))}
    </Pressable>
  );
}

function Wording({ match }: { match: Match }): ReactNode {
  const t = useT();
  const [before, found, after] = inContext(match.content, match);
  return (
    <>
      <Text japanese variant="prose" numberOfLines={2}>
        {before}
        <Text japanese variant="prose" weight="bold" tone="accent">
          {found}
        </Text>
        {after}
      </Text>
      <Text variant="caption" tone="ink-faint">
        {t('reader.find.phrase', { phrase: match.index + 1 })}
      </Text>
    </>
  );
}
