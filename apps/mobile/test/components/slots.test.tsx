/** Rows that keep their frames from one search to the next. */
import { expect, jest, test } from '@jest/globals';
import { render, screen, userEvent } from '@testing-library/react-native';
import { memo } from 'react';
import { Pressable } from 'react-native';

import { SlotItems, Text, useSlots } from '../../src/components';

test('new items change the wording and what a press opens, and leave the frames alone', async () => {
  const onOpen = jest.fn();
  const drawFrame = jest.fn(({ slot }) => (
    <Pressable onPress={() => onOpen(slot.item())}>
      {slot.show(word => (
        <Text>{word}</Text>
      ))}
    </Pressable>
  ));
  const Row = memo(props => drawFrame(props));
  function Results({ words }) {
    const slotAt = useSlots(words);
    return (
      <SlotItems value={words}>
        {words.map((_, at) => (
          <Row key={at} slot={slotAt(at)} />
        ))}
      </SlotItems>
    );
  }
  render(<Results words={['猫', '犬', '鳥']} />);

  screen.rerender(<Results words={['馬', '牛']} />);
  await userEvent.press(screen.getByText('牛'));

  expect(onOpen.mock.calls).toEqual([['牛']]);
  expect(screen.queryByText(/猫|犬|鳥/)).toBeNull();
  expect(drawFrame).toHaveBeenCalledTimes(3);
});
