/** When a list is scrolled to make up for the rows above its view. */
import { expect, jest, test } from '@jest/globals';
import { renderHook } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { useSteadyRows } from '../../src/components';

jest.useFakeTimers();

/** Rows are 100 high in a view of 500. It is scrolled back from row 50, and then finds the rows above `pushed` taller. */
function scrollsAfter({ back = 0, pauseMs = 0, pushed }) {
  const view = { offset: 5000, pushed: 0, scrolls: [] };
  const list = {
    getLayout: index => ({ y: index * 100 + view.pushed }),
    getFirstVisibleIndex: () => (view.offset - view.pushed) / 100,
    getAbsoluteLastScrollOffset: () => view.offset,
    getWindowSize: () => ({ height: 500 }),
    scrollToOffset: ({ offset }) => view.scrolls.push(offset),
  };
  const ref = { current: list };
  const steady = renderHook(() => useSteadyRows(ref)).result.current;
  steady.onCommitLayoutEffect();
  view.offset -= back;
  steady.onScroll();
  jest.advanceTimersByTime(pauseMs);
  view.pushed = pushed;
  steady.onCommitLayoutEffect();
  jest.runAllTimers();
  return view.scrolls;
}

test('it follows a row that is pushed off the screen', () => {
  expect(scrollsAfter({ back: 100, pushed: 800 })).toEqual([5700]);
  expect(scrollsAfter({ back: 300, pushed: 400 })).toEqual([5100]);
  expect(scrollsAfter({ back: 600, pushed: 100 })).toEqual([4500]);
  expect(scrollsAfter({ back: 900, pauseMs: 500, pushed: 600 })).toEqual([
    4700,
  ]);
});

test.each([
  ['a smaller push', { pushed: 400 }],
  ['a smaller push after a rest', { back: 300, pauseMs: 500, pushed: 400 }],
  ['a leap up the list', { back: 4000, pushed: 800 }],
  ['a layout that moves nothing', { back: 600, pushed: 0 }],
])('it leaves %s to FlashList', (_what, change) => {
  expect(scrollsAfter(change)).toEqual([]);
});

test('on Android it scrolls again once the new heights have arrived', () => {
  const onAndroid = jest.replaceProperty(Platform, 'OS', 'android');
  expect(scrollsAfter({ pushed: 800 })).toEqual([5800, 5800]);
  onAndroid.restore();
});
