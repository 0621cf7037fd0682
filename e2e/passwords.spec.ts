import { expect, test } from './support/app';

test('a mistyped address makes no account unless the rider says so', async ({
  rider,
  account,
  page,
  server,
}) => {
  const mistyped = { ...account.login, email: 'mistyped@example.con', create: false };
  await page.goto(server.url);
  await rider.fill({ 'E-mail': mistyped.email, Password: mistyped.password });
  await expect(page.getByLabel('Password')).toHaveAttribute('type', 'password');
  await rider.button('Show').click();
  await expect(page.getByLabel('Password')).not.toHaveAttribute('type', 'password');

  await rider.button('Continue').click();
  await expect(page.getByRole('dialog')).toContainText(mistyped.email);
  await rider.answer('Cancel');
  expect((await account.post('/auth/signin', mistyped)).status).toBe(404);
  await rider.fill({ 'E-mail': account.login.email });
  await rider.button('Continue').click();
  await expect(rider.text('Your rides')).toBeVisible();
});

test('Change password needs the current one, and ends the other sessions only', async ({
  rider,
  account,
}) => {
  await rider.signIn(account.login.email);
  await rider.tab('Account').click();
  await rider.button('Change password').click();
  await rider.fill({ 'Current password': 'not this one', 'New password': 'short' });
  await rider.button('Save new password').click();
  await expect(rider.text('at least 8 characters')).toBeVisible();
  await rider.fill({ 'New password': 'another long password' });
  await rider.button('Save new password').click();
  await expect(rider.text('That is not your current password.')).toBeVisible();
  expect((await account.get('/me')).status).toBe(200);

  await rider.fill({ 'Current password': account.login.password });
  await rider.button('Save new password').click();
  await expect(rider.text('Ways to sign in')).toBeVisible();
  expect((await account.get('/me')).status).toBe(401);
  await rider.tab('Home').click();
  await rider.importRoute();
});

test('a wrong reset code is refused, and keeps what was typed', async ({
  rider,
  account,
  page,
  server,
}) => {
  await page.goto(server.url);
  await rider.button('Forgot your password?').click();
  await rider.fill({
    'E-mail': account.login.email,
    'Reset code': 'AAAA-AAAA-AAAA-AAAA',
    'New password': 'another long password',
  });
  await rider.button('Reset and sign in').click();
  await expect(rider.text('That code is wrong')).toBeVisible();
  const code = await server.command('reset-code', account.login.email);
  await rider.fill({ 'Reset code': code.toLowerCase() });
  await rider.button('Reset and sign in').click();
  await expect(rider.text('Your rides')).toBeVisible();
});
