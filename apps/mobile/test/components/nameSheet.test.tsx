/** What the sheet for naming an author, a folder or a conversation hands on. */
import { expect, jest, test } from '@jest/globals';
import {
  fireEvent,
  render,
  screen,
  userEvent,
} from '@testing-library/react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

import { NameSheet, SheetHost } from '../../src/components';

async function saveName(typed: string) {
  const onSave = jest.fn(async () => {});
  render(
    <SafeAreaInsetsContext value={{ top: 0, right: 0, bottom: 0, left: 0 }}>
      <SheetHost>
        <NameSheet title="Rename" maxLength={20} onSave={onSave} />
      </SheetHost>
    </SafeAreaInsetsContext>,
  );
  fireEvent.changeText(screen.getByLabelText('Name'), typed);
  await userEvent.press(screen.getByRole('button', { name: 'Save' }));
  return onSave;
}

test('a pasted name is saved without what cannot be seen', async () => {
  expect(await saveName(' 学\u200b校\tの話 ')).toHaveBeenCalledWith(
    '学校 の話',
  );
});

test('a name that is wholly invisible is refused', async () => {
  expect(await saveName('\u200b')).not.toHaveBeenCalled();
  expect(screen.getByRole('alert')).toHaveTextContent('Enter a name');
});
