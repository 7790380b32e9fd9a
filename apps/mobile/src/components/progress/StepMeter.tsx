/** Progress as a segment for each step, with a figure at its right. */
import clsx from 'clsx';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '../Text';

const colours = {
  ahead: 'bg-line',
  current: 'bg-line-strong',
  postponed: 'bg-amber',
  done: 'bg-accent',
};

export type StepState = keyof typeof colours;

interface Props {
  label: string;
  steps: readonly StepState[];
  figure: string;
}

export function StepMeter({ label, steps, figure }: Props): ReactNode {
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={steps.length}
      aria-valuenow={steps.filter(step => step === 'done').length}
      className="flex-row items-center gap-0.5 px-4 pb-1"
    >
      {steps.map((step, at) => (
        <Segment key={at} step={step} />
      ))}
      <Text variant="footnote" tone="ink-faint" className="min-w-16 text-right">
        {figure}
      </Text>
    </View>
  );
}

const Segment = memo(function Segment({
  step,
}: {
  step: StepState;
}): ReactNode {
  return <View className={clsx('h-1 flex-1 rounded-full', colours[step])} />;
});
