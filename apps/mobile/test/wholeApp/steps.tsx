/** Launches the whole app and steps through it, noting whatever a phone would object to. */
import { format } from 'node:util';

import { jest } from '@jest/globals';
import {
  fireEvent,
  render,
  screen,
  waitFor,
} from '@testing-library/react-native';

import { createFakeClient } from '../../../../test/api/fake/fakeClient';
import { App } from '../../App';
import { createServices } from '../../src/services/services';
import { createDevice } from './device';
import { worksOnPhones } from './nativeStyles';

export const faults = new Set<string>();

/** react-native-modal still uses this. */
const harmless = /InteractionManager has been deprecated/;

function noteLog(...parts: unknown[]) {
  const message = format(...parts);
  if (!harmless.test(message)) {
    faults.add(message);
  }
}

function inspect(node = screen.UNSAFE_root, inText = false) {
  const { className = '', contentContainerClassName = '' } = node.props;
  for (const name of `${className} ${contentContainerClassName}`.match(
    /\S+/g,
  ) ?? []) {
    if (!worksOnPhones(name)) {
      faults.add(`The class ${name} gives no style on a phone`);
    }
  }
  const holdsText =
    typeof node.type === 'string' ? node.type === 'Text' : inText;
  for (const child of node.children) {
    if (typeof child !== 'string') {
      inspect(child, holdsText);
    } else if (!holdsText) {
      faults.add(`"${child}" stands outside Text`);
    }
  }
}

export async function see(text: string | RegExp) {
  await screen.findAllByText(text);
  inspect();
}

/** Of several, it takes the last, which is the sheet's if one is open. */
export async function press(name: string | RegExp, role = 'button') {
  const found = await screen.findAllByRole(role, { name, disabled: false });
  inspect();
  fireEvent.press(found.at(-1));
}

export async function fill(label: string, text: string) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

/** Presses what closes the sheet, and waits until it has gone. */
export async function pick(name: string | RegExp) {
  await press(name);
  await waitFor(() => {
    if (screen.queryByLabelText('Close')) {
      throw new Error('The sheet is still open');
    }
  });
}

export async function back(screens = 1) {
  for (let left = screens; left > 0; left--) {
    await press('Back');
  }
}

/** Ends on Sign in, and gives the details of an account that the server has. */
export async function launch(device = createDevice()) {
  faults.clear();
  // NativeWind tells of a remount through `log`.
  for (const level of ['log', 'warn', 'error'] as const) {
    jest.spyOn(console, level).mockImplementation(noteLog);
  }
  const services = createServices(device, '');
  const api = createFakeClient(services.sessions);
  const account = { email: 'hana@example.com', password: crypto.randomUUID() };
  await api.register(account);
  render(<App services={{ ...services, api }} />);
  // The database and sync answer in their own time, as they do on a phone.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  return account;
}

export async function signIn({ email, password }) {
  await fill('E-mail', email);
  await fill('Password', password);
  await press('Sign in');
  await see('Add your first text');
}
