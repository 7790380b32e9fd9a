/** Sign in with Apple, with a stand-in for Apple's button and sheet. */
import { expect, jest, test } from '@jest/globals';
import {
  render,
  screen,
  userEvent,
  waitFor,
} from '@testing-library/react-native';
import { Button } from 'react-native';

import { ApiError } from '../../src/api/apiError';
import '../../src/i18n/i18n';
import { AppleOption } from '../../src/screens/account/components/AppleOption';
import { QueryProvider } from '../../src/store/queries';
import { ServicesProvider } from '../../src/store/services';

const proof = { identityToken: 'token', authorizationCode: 'code' };

async function pressApple(sheetGives, serverGives) {
  const apple = {
    Button: ({ onPress }) => <Button title="Apple" onPress={onPress} />,
    authorise: jest.fn(async () => sheetGives),
  };
  const api = {
    appleNonce: async () => 'nonce',
    loginWithApple: jest.fn(serverGives),
  };
  const sessions = { save: jest.fn() };
  render(
    <ServicesProvider value={{ api, sessions }}>
      <QueryProvider onSaveFailed={jest.fn()}>
        <AppleOption apple={apple} />
      </QueryProvider>
    </ServicesProvider>,
  );
  await userEvent.press(screen.getByRole('button'));
  await waitFor(() => expect(apple.authorise).toHaveBeenCalledWith('nonce'));
  return { ...api, ...sessions };
}

test("Apple's proof is exchanged for a session", async () => {
  const { loginWithApple, save } = await pressApple(
    proof,
    async () => 'session',
  );
  expect(loginWithApple).toHaveBeenCalledWith(proof);
  expect(save).toHaveBeenCalledWith('session');
});

test("closing Apple's sheet is not an error", async () => {
  const { loginWithApple } = await pressApple(null, async () => 'session');
  expect(loginWithApple).not.toHaveBeenCalled();
  expect(screen.queryByRole('alert')).toBeNull();
});

test('a server without Apple settings points to e-mail', async () => {
  const { save } = await pressApple(proof, () =>
    Promise.reject(new ApiError('apple_not_configured')),
  );
  expect(await screen.findByRole('alert')).toHaveTextContent(
    /Use your e-mail instead/,
  );
  expect(save).not.toHaveBeenCalled();
});
