/** The sheet's stages, and what Android's back button does in each. */
import { expect, jest, test } from '@jest/globals';
import { act, render, screen } from '@testing-library/react-native';
import { useEffect } from 'react';
import { BackHandler } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

import { SheetHost, Text, useSheets } from '../../src/components';

jest.useFakeTimers();
// react-native-modal warns of its own use of InteractionManager.
jest.spyOn(console, 'warn').mockImplementation(() => {});

function start() {
  const handlers = new Set<() => boolean>();
  jest
    .spyOn(BackHandler, 'addEventListener')
    .mockImplementation((_name, handler) => {
      handlers.add(handler);
      return { remove: () => handlers.delete(handler) };
    });
  let sheets;
  function Screen() {
    sheets = useSheets();
    return <Text>Page</Text>;
  }
  render(
    <SafeAreaInsetsContext value={{ top: 0, right: 0, bottom: 0, left: 0 }}>
      <SheetHost>
        <Screen />
      </SheetHost>
    </SafeAreaInsetsContext>,
    { wrapper: GestureHandlerRootView },
  );
  return { sheets, pressBack: () => [...handlers].some(handler => handler()) };
}

async function after(step) {
  await act(async () => {
    step();
  });
  // One animation starts another, once it has been drawn.
  for (let turn = 0; turn < 4; turn++) {
    await act(() => jest.advanceTimersByTimeAsync(250));
  }
}

const onMount = jest.fn();
function Entry({ word }) {
  useEffect(() => {
    onMount();
  }, []);
  return <Text>{word}</Text>;
}

test('a sheet that stands by is hidden, leaves Back to the screen, and opens without being built again', async () => {
  const { sheets, pressBack } = start();
  await after(() => sheets.standBy(<Entry word="猫" />));
  expect(screen.queryByText('猫')).toBeNull();
  expect(screen.getByText('Page')).toBeOnTheScreen();
  expect(pressBack()).toBe(false);

  await after(() => sheets.show(<Entry word="犬" />));
  expect(screen.getByText('犬')).toBeOnTheScreen();
  expect(screen.queryByText('Page')).toBeNull();
  expect(onMount).toHaveBeenCalledTimes(1);

  await after(() => expect(pressBack()).toBe(true));
  expect(screen.queryByText(/犬|猫/)).toBeNull();
  expect(pressBack()).toBe(false);
});

test('a sheet shown while another is closing stays', async () => {
  const { sheets } = start();
  const closed = jest.fn();
  await after(() => sheets.show(<Text>First</Text>));
  await act(async () => {
    sheets.close().then(closed);
  });
  await after(() => sheets.show(<Text>Second</Text>));
  expect(screen.getByText('Second')).toBeOnTheScreen();
  expect(closed).not.toHaveBeenCalled();

  await after(sheets.close);
  expect(closed).toHaveBeenCalled();
});

test('a sheet closed before it was drawn is gone', async () => {
  const { sheets } = start();
  const closed = jest.fn();
  await after(() => {
    sheets.show(<Text>First</Text>);
    sheets.close().then(closed);
  });
  expect(closed).toHaveBeenCalled();
});
