/** A phrase's start and end, edited in place. */
import clsx from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Input, Text } from '../../../components';
import { useT } from '../../../i18n/wording';
import type { Edge } from '../../../lib/editing/draft';
import { shownTime, typeTime } from '../../../lib/editing/timings';
import type { FieldProps } from './WordingField';

/** Frames on every row would outweigh the words. */
const looks = {
  resting: 'border-transparent bg-page text-ink-faint focus:border-accent',
  selected: 'border-line-strong bg-surface text-ink focus:border-accent',
  faulty: 'border-danger bg-surface text-ink focus:border-danger',
};

interface Props extends FieldProps {
  selected: boolean;
  faulty: boolean;
}

export function TimingFields(props: Props): ReactNode {
  return (
    <View className="-ml-2 -mt-2 flex-row items-center gap-2 pb-1.5">
      <TimeField edge="startMs" {...props} />
      <Text aria-hidden tone="ink-faint">
        –
      </Text>
      <TimeField edge="endMs" {...props} />
    </View>
  );
}

function TimeField({
  edge,
  phrase,
  index,
  selected,
  faulty,
  dispatch,
}: Props & { edge: Edge }): ReactNode {
  const t = useT();
  const sound = selected ? looks.selected : looks.resting;
  return (
    <Input
      label={t(`editor.edges.${edge}.label`, { phrase: index + 1 })}
      placeholder={t(`editor.edges.${edge}.placeholder`)}
      latin
      // The numeric pads have no colon.
      keyboardType="numbers-and-punctuation"
      autoCorrect={false}
      defaultValue={shownTime(phrase, edge)}
      onFocus={() => dispatch({ type: 'select', index })}
      onChangeText={typed =>
        dispatch({
          type: 'type',
          field: `${phrase.id} ${edge}`,
          edit: draft => typeTime(draft, index, edge, typed),
        })
      }
      className={clsx(
        'min-h-11 min-w-20 shrink rounded-control border px-2 py-0 text-center web:[field-sizing:content]',
        faulty ? looks.faulty : sound,
      )}
    />
  );
}
