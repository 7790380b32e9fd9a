/** When a list draws the rows past its edges. */
import { expect, jest, test } from '@jest/globals';
import { NavigationContext } from '@react-navigation/native';
import { act, renderHook } from '@testing-library/react-native';

import {
  DRAW_DISTANCE,
  useSpareRows,
} from '../../src/components/lists/useSpareRows';

jest.useFakeTimers();

async function afterAMoment({ inFront }) {
  const navigation = { isFocused: () => inFront, addListener: () => () => {} };
  const { result } = renderHook(() => useSpareRows('words'), {
    wrapper: props => <NavigationContext value={navigation} {...props} />,
  });
  expect(result.current.drawDistance).toBeLessThan(0);
  await act(() => jest.advanceTimersByTimeAsync(1000));
  return result.current;
}

test('a list in front draws them once it has stood for a moment', async () => {
  const { drawDistance } = await afterAMoment({ inFront: true });
  expect(drawDistance).toBe(DRAW_DISTANCE);
});

test('a covered list does not draw them', async () => {
  const { drawDistance } = await afterAMoment({ inFront: false });
  expect(drawDistance).toBeLessThan(0);
});
