/** What Find found in one phrase, among its neighbouring words, above the phrase's number. */
import type { ReactNode } from 'react';
import { Pressable } from 'react-native';

import { Text } from '../../../components';
import type { Match } from '../../../hooks/reading/find';
import { useT } from '../../../i18n/wording';
import { inContext } from '../../../lib/reading/soughtTokens';

interface Props {
  match: Match;
  onPress: () => void;
}

export function MatchRow({ match, onPress }: Props): ReactNode {
  const t = useT();
  const [before, found, after] = inContext(match.content, match);
  return (
    <Pressable
      role="button"
      testID="match-row"
      onPress={onPress}
      className="mx-4 min-h-24 justify-center gap-1 border-b-hairline border-line py-3 active:opacity-60"
    >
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
    </Pressable>
  );
}
