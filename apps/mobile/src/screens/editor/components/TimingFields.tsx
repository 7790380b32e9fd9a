/** A phrase's start and end, edited in place. */
import clsx from 'clsx';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '../../../components';
import type { Edge } from '../../../lib/editing/draft';
import { shownTime, typeTime } from '../../../lib/editing/timings';
import { DraftInput } from './DraftInput';
import type { FieldProps } from './WordingField';

interface Props extends FieldProps {
  faulty: boolean;
}

export function TimingFields(props: Props): ReactNode {
  return (
    <View className="-mt-1 flex-row items-center gap-2 pb-2.5">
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
  faulty,
  dispatch,
}: Props & { edge: Edge }): ReactNode {
  const { t } = useTranslation();
  return (
    <DraftInput
      label={t(`editor.edges.${edge}.label`, { phrase: index + 1 })}
      placeholder={t(`editor.edges.${edge}.placeholder`)}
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
        'min-h-11 max-w-36 flex-1 rounded-control border bg-surface px-1 py-0 text-center',
        faulty
          ? 'border-danger focus:border-danger'
          : 'border-line focus:border-accent',
      )}
    />
  );
}
