/** The bar at the top of a sheet, by which it is dragged down. */
import { memo, useEffect, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import { withTiming, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

const CLOSING_DRAG = 80;
const CLOSING_VELOCITY = 800;
/** Sooner than a thumb can get there. Setting the gesture up at once would delay the sheet. */
const DRAGGABLE_AFTER_MS = 200;

const bar = (
  <View collapsable={false} className="items-center pb-4 pt-2.5">
    <View className="h-1 w-10 rounded-full bg-line-strong" />
  </View>
);

interface Props {
  /** How far the sheet stands below its place. */
  drop: SharedValue<number>;
  onClose: () => void;
}

export const SheetHandle = memo(function SheetHandle({
  open,
  ...props
}: Props & { open: boolean }): ReactNode {
  const [draggable, setDraggable] = useState(false);
  useEffect(() => {
    if (open) {
      const timer = setTimeout(() => setDraggable(true), DRAGGABLE_AFTER_MS);
      return () => clearTimeout(timer);
    }
  }, [open]);
  return draggable ? <DraggableBar {...props} /> : bar;
});

function DraggableBar({ drop, onClose }: Props): ReactNode {
  const drag = usePanGesture({
    onUpdate: ({ translationY }) => {
      'worklet';
      drop.set(Math.max(0, translationY));
    },
    onDeactivate: ({ translationY, velocityY }) => {
      'worklet';
      if (translationY > CLOSING_DRAG || velocityY > CLOSING_VELOCITY) {
        scheduleOnRN(onClose);
      } else {
        drop.set(withTiming(0));
      }
    },
  });
  return <GestureDetector gesture={drag}>{bar}</GestureDetector>;
}
