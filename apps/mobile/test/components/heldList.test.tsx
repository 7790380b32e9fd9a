/** For how long a list follows the row that it opened at. */
import { expect, jest, test } from '@jest/globals';
import { NavigationContext } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { act, render, screen } from '@testing-library/react-native';

import { HeldList } from '../../src/components';

jest.useFakeTimers();
jest.mock('@shopify/flash-list', () => ({ FlashList: () => null }));

function openAtRow() {
  const view = { top: 0, offset: 0 };
  const list = {
    getLayout: index => ({ y: index === 50 ? view.top : 0 }),
    getFirstVisibleIndex: () => 50,
    getAbsoluteLastScrollOffset: () => view.offset,
    getWindowSize: () => ({ height: 500 }),
    scrollToOffset: ({ offset }) => (view.offset = offset),
    recomputeViewableItems() {},
  };
  const navigation = { isFocused: () => true, addListener: () => () => {} };
  render(
    <NavigationContext value={navigation}>
      <HeldList ref={{ current: list }} opensAt={50} keyExtractor={String} />
    </NavigationContext>,
  );
  const settings = () => screen.UNSAFE_getByType(FlashList).props;
  function offsetWithRowAt(top) {
    view.top = top;
    settings().onCommitLayoutEffect();
    return view.offset;
  }
  return { view, settings, offsetWithRowAt };
}

test("it undoes FlashList's late scroll to where the row was", () => {
  const { view, offsetWithRowAt } = openAtRow();
  offsetWithRowAt(5000);
  offsetWithRowAt(4846);
  view.offset = 5000;
  act(() => jest.runAllTimers());
  expect(view.offset).toBe(4846);
});

test('it holds the row up to the layout in which FlashList takes over', () => {
  const { settings, offsetWithRowAt } = openAtRow();
  expect(offsetWithRowAt(4990)).toBe(4990);
  act(() => jest.runAllTimers());
  // It still has its spare rows to measure.
  expect(settings().maintainVisibleContentPosition.disabled).toBe(true);
  expect(offsetWithRowAt(5000)).toBe(5000);
  act(() => jest.runAllTimers());
  expect(settings().maintainVisibleContentPosition.disabled).toBe(false);
  expect(offsetWithRowAt(5044)).toBe(5044);
  expect(offsetWithRowAt(5088)).toBe(5044);
});
