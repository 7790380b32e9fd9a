/** One word of the level check. A word counts as known only once its meaning has been seen and confirmed. */
import clsx from 'clsx';
import { useState, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { Springy, Text } from '../../../components';
import type { DictEntry } from '../../../hooks/reading/lookup';
import { useT } from '../../../i18n/wording';
import { describeWord } from '../../../lib/words/describeWord';
import { Headword } from '../../review/components/Faces';
import { ListenPill } from '../../review/components/ListenPill';

const SENSES_SHOWN = 3;
const GLOSSES_SHOWN = 4;

const stages = {
  ask: ['no', 'yes'],
  confirm: ['wrong', 'right'],
  learn: ['next'],
} as const;
type Stage = keyof typeof stages;
type Reply = (typeof stages)[Stage][number];

interface Props {
  entry: DictEntry;
  disabled: boolean;
  onAnswer: (known: boolean) => void;
}

export function QuestionCard({ entry, disabled, onAnswer }: Props): ReactNode {
  const t = useT();
  const [stage, setStage] = useState<Stage>('ask');

  function give(reply: Reply): void {
    if (stage === 'ask') {
      setStage(reply === 'yes' ? 'confirm' : 'learn');
    } else {
      onAnswer(reply === 'right');
    }
  }

  return (
    <>
      <ScrollView contentContainerClassName="grow justify-center gap-1 px-4 pb-2 pt-12">
        <Headword>{entry.headword}</Headword>
        <View aria-live="polite" className="min-h-52 gap-2">
          {stage !== 'ask' && <Meaning entry={entry} />}
        </View>
      </ScrollView>
      <Text tone="ink-soft" className="px-4 pt-2 text-center">
        {t(`level.check.${stage}`)}
      </Text>
      <View className="flex-row gap-2 px-4 pb-4 pt-3">
        {stages[stage].map(reply => (
          <ReplyCard
            key={reply}
            reply={reply}
            disabled={disabled}
            onPress={() => give(reply)}
          />
        ))}
      </View>
    </>
  );
}

function Meaning({ entry }: { entry: DictEntry }): ReactNode {
  const { reading } = describeWord(entry, entry);
  return (
    <>
      <View className="mb-2 flex-row flex-wrap items-center justify-center gap-x-3">
        {reading ? (
          <Text variant="heading" weight="regular" tone="ink-soft">
            {reading}
          </Text>
        ) : null}
        <ListenPill spoken={entry.reading} />
      </View>
      {entry.senses.slice(0, SENSES_SHOWN).map(({ glosses }, at) => (
        <Text
          key={at}
          variant="prose"
          tone={at === 0 ? 'ink' : 'ink-faint'}
          numberOfLines={2}
          className="text-center"
        >
          {glosses.slice(0, GLOSSES_SHOWN).join('; ')}
        </Text>
      ))}
    </>
  );
}

interface ReplyProps {
  reply: Reply;
  disabled: boolean;
  onPress: () => void;
}

function ReplyCard({ reply, ...press }: ReplyProps): ReactNode {
  const t = useT();
  const agrees = reply === 'yes' || reply === 'right';
  return (
    <Springy {...press} className="flex-1">
      <View
        className={clsx(
          'min-h-20 justify-center rounded-card border p-3',
          agrees ? 'border-accent bg-accent-tint' : 'border-line bg-surface',
        )}
      >
        <Text
          variant="subheading"
          weight="bold"
          tone={agrees ? 'accent' : 'ink'}
          className="text-center"
        >
          {t(`level.check.${reply}`)}
        </Text>
      </View>
    </Springy>
  );
}
