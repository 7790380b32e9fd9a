/** Creating an account, signing in and out, and passwords. */
import { expect, expectAccessible, launch, test } from '../support/fixtures';
import { signIn, submitForm } from '../support/steps/account';
import {
  button,
  buttonWith,
  expectAlert,
  formField,
  goBack,
  openTab,
  sheet,
} from '../support/steps/common';

test('a new learner signs up, verifies the address, changes the password and signs in with it', async ({
  openDevice,
  server,
}) => {
  const email = 'hana@example.com';
  const page = await openDevice();
  await expectAccessible(page);
  await submitForm(page, { 'E-mail': email }, 'Create account');
  await expect(page.getByText('An account keeps')).toBeVisible();
  await expect(formField(page, 'E-mail')).toHaveValue(email);
  await submitForm(
    page,
    { 'E-mail': 'hana', Password: 'short' },
    'Create account',
  );
  await expectAlert(page, 'Enter an address such as');
  await expectAlert(page, 'Use 8 to 256 characters');
  await submitForm(
    page,
    { 'E-mail': ' Hana@Example.com ', Password: 'first password' },
    'Create account',
  );
  await expect(page.getByText('Add your first text')).toBeVisible();

  await openTab(page, 'Settings');
  await expect(page.getByText(email)).toBeVisible();
  await expectAccessible(page);
  await buttonWith(page, 'Verify e-mail').click();
  await server.codeFor(email);
  await button(page, 'Send a new code').click();
  await submitForm(page, { Code: await server.codeFor(email) }, 'Verify');
  await expect(page.getByText('E-mail verified')).toBeVisible();
  await expect(buttonWith(page, 'Verify e-mail')).toBeHidden();

  await buttonWith(page, 'Change password').click();
  await submitForm(
    page,
    { 'Current password': 'a guess', 'New password': 'second password' },
    'Change password',
  );
  await expectAlert(page, "That isn't your current password");
  await submitForm(
    page,
    { 'Current password': 'first password' },
    'Change password',
  );
  await expect(page.getByText('Password changed')).toBeVisible();

  await buttonWith(page, 'About').click();
  await expect(
    page.getByText('Electronic Dictionary Research and Development Group'),
  ).toBeVisible();
  await goBack(page);

  await buttonWith(page, 'Sign out').click();
  await button(sheet(page), 'Sign out').click();
  await signIn(page, { email, password: 'first password' });
  await expect(
    page.getByRole('alert').filter({ hasNotText: 'Password changed' }),
  ).toHaveText('Wrong e-mail or password');
  await signIn(page, { email, password: 'second password' });
  await expect(page.getByText('Add your first text')).toBeVisible();
});

test('the first sign-in needs the server, and later launches do not', async ({
  openDevice,
  server,
  account,
}) => {
  const page = await openDevice();
  await server.stop();
  await signIn(page, account);
  await expectAlert(page, 'Needs connection');

  await server.start();
  await formField(page, 'Password').press('Enter');
  await expect(page.getByText('Add your first text')).toBeVisible();

  await server.stop();
  await launch(page);
  await expect(page.getByText('Add your first text')).toBeVisible();
  await openTab(page, 'Settings');
  await expect(page.getByText('Needs connection')).toBeVisible();
  await server.start();
  await expect(page.getByText('Up to date')).toBeVisible();
});

test('a forgotten password is reset with a mailed code, which signs the other device out', async ({
  openDevice,
  server,
  account,
  page: other,
}) => {
  await expect(other.getByText('Add your first text')).toBeVisible();
  const page = await openDevice();
  await submitForm(page, { 'E-mail': account.email }, 'Forgot password?');
  await button(page, 'Send code').click();
  const code = await server.codeFor(account.email, /reset/i);
  const wrongCode = code === '000000' ? '000001' : '000000';
  await submitForm(
    page,
    { Code: wrongCode, 'New password': 'a new password' },
    'Set new password',
  );
  await expectAlert(page, 'That code is wrong or has expired');
  await submitForm(
    page,
    { Code: `${code.slice(0, 3)} ${code.slice(3)}` },
    'Set new password',
  );
  await expect(page.getByText('Add your first text')).toBeVisible();

  await openTab(other, 'Settings');
  await expectAlert(other, 'You were signed out');
  await expect(formField(other, 'E-mail')).toHaveValue(account.email);
  await signIn(other, { email: account.email, password: 'a new password' });
  await expect(other.getByText('Add your first text')).toBeVisible();
});
