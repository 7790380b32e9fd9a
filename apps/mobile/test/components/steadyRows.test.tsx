/** When a list is scrolled to make up for the rows above its view. */
import { expect, jest, test } from '@jest/globals';
import { renderHook } from '@testing-library/react-native';

import { useSteadyRows } from '../../src/components';

jest.useFakeTimers();

/** Row 50 starts at the top of a view 500 high, and the next layout finds `change`. */
function scrollAfter(change) {
  const view = { top: 5000, offset: 5000, scrolledTo: null };
  const list = {
    getLayout: index => ({ y: index === 50 ? view.top : 0 }),
    getFirstVisibleIndex: () => 50,
    getAbsoluteLastScrollOffset: () => view.offset,
    getWindowSize: () => ({ height: 500 }),
    scrollToOffset: ({ offset }) => (view.scrolledTo = offset),
  };
  const ref = { current: list };
  const onLayout = renderHook(() => useSteadyRows(ref)).result.current;
  onLayout();
  Object.assign(view, change);
  onLayout();
  return view.scrolledTo;
}

test('it follows a row that is pushed off the screen', () => {
  expect(scrollAfter({ top: 5800, offset: 4900 })).toBe(5700);
  expect(scrollAfter({ top: 5400, offset: 4700 })).toBe(5100);
});

test.each([
  ['a smaller push', { top: 5400 }],
  ['a leap up the list', { top: 5800, offset: 1000 }],
])('it leaves %s to FlashList', (_what, change) => {
  expect(scrollAfter(change)).toBeNull();
});
