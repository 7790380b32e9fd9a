/** Lets a row be swiped away to the left. */
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';

import { Glyph } from '../Glyph';

interface Props {
  onRemove: () => void;
  /** Letting go can also count as a press on the row, which should be ignored meanwhile. */
  onSwiping: (swiping: boolean) => void;
  children: ReactNode;
}

/** In a list that recycles rows, give it the item's id as `key`. A swipe must never be the only way to remove. */
export function SwipeToRemove({
  onRemove,
  onSwiping,
  children,
}: Props): ReactNode {
  return (
    <Swipeable
      rightThreshold={96}
      renderRightActions={renderBin}
      onSwipeableOpenStartDrag={() => onSwiping(true)}
      onSwipeableClose={() => onSwiping(false)}
      onSwipeableOpen={() => onRemove()}
    >
      <View className="bg-page">{children}</View>
    </Swipeable>
  );
}

function renderBin(): ReactNode {
  return (
    <View className="flex-1 items-end justify-center bg-danger px-6">
      <Glyph icon={Trash} tone="page" />
    </View>
  );
}
