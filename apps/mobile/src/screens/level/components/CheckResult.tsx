/** The level check's estimate, and the words to look over before they are marked. */
import BookOpen from 'lucide-react-native/icons/book-open';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Button, EmptyState, Loaded, Text } from '../../../components';
import {
  useOffer,
  type CheckAnswer,
  type Offer,
} from '../../../hooks/level/levelCheck';
import { useT } from '../../../i18n/wording';
import type { StartingPoint } from '../../../lib/level/check';
import { useTicks, type Ticks } from '../useTicks';
import { Marked, type MarkedProps } from './Marked';
import { MarkFooter } from './MarkFooter';
import { TickList } from './TickList';

interface Props extends MarkedProps {
  start: StartingPoint;
  answers: readonly CheckAnswer[];
}

export function CheckResult({ start, answers, ...rest }: Props): ReactNode {
  return (
    <Loaded query={useOffer(start, answers)}>
      {offer => <Offered offer={offer} {...rest} />}
    </Loaded>
  );
}

function Offered({
  offer,
  marker,
  onLeave,
}: MarkedProps & { offer: Offer }): ReactNode {
  const t = useT();
  const ticks = useTicks();
  const { size, entries } = offer;
  const count = entries.length - ticks.unticked.size;

  function mark(): void {
    const words = entries.filter(({ id }) => !ticks.unticked.has(id));
    marker.mutate({
      kind: 'levelCheck',
      subject: null,
      status: 'known',
      words,
    });
  }

  if (marker.isSuccess) {
    return <Marked marker={marker} onLeave={onLeave} />;
  }
  if (entries.length === 0) {
    return (
      <EmptyState
        icon={BookOpen}
        title={t('level.check.estimate', { count: size })}
        message={t('level.check.noOffer')}
        action={{ label: t('level.markings.toLibrary'), onPress: onLeave }}
      />
    );
  }
  return (
    <>
      <TickList
        entries={entries}
        ticks={ticks}
        header={<Estimate offer={offer} ticks={ticks} />}
      />
      <MarkFooter marker={marker}>
        <Button
          label={t('level.check.mark', { count })}
          disabled={count === 0}
          onPress={mark}
        />
      </MarkFooter>
    </>
  );
}

function Estimate({
  offer: { size, entries },
  ticks,
}: {
  offer: Offer;
  ticks: Ticks;
}): ReactNode {
  const t = useT();
  const allTicked = ticks.unticked.size === 0;
  return (
    <View className="pl-4 pt-3">
      <Text variant="subheading" tone="ink-soft">
        {t('level.check.about')}
      </Text>
      <Text role="heading" variant="display">
        {t('common.words', { count: size })}
      </Text>
      <Text variant="prose" tone="ink-soft" className="pr-4 pt-2">
        {t('level.check.offer')}
      </Text>
      <View className="flex-row items-center pt-2">
        <Text variant="footnote" tone="ink-faint" className="flex-1">
          {t('level.check.ticked', {
            count: entries.length - ticks.unticked.size,
            total: entries.length,
          })}
        </Text>
        <Button
          look="bare"
          size="small"
          label={t(allTicked ? 'level.untickAll' : 'level.tickAll')}
          onPress={() => ticks.untickOnly(allTicked ? entries : [])}
        />
      </View>
    </View>
  );
}
