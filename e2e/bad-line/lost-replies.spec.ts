import { expect, test } from '../support/app';

const forecastsMade = async (account) => (await account.read('/forecasts')).forecasts.length;

async function loseAForecast({ rider, line }) {
  await rider.button(/^Test route GPX/).click();
  await planTomorrow(rider);
  await Promise.all([line.lose('POST /forecasts'), rider.button('Forecast').click()]);
  await expect(rider.text('No connection — showing last forecast')).toBeVisible();
  line.mend();
}

async function planTomorrow(rider) {
  await rider
    .radio(/^\w{3} \d+$/)
    .first()
    .click();
  await rider.fill({ 'Start time': '23:00' });
}

test('after a lost forecast, new preferences get new advice', async ({
  rider,
  account,
  line,
  server,
}) => {
  server.setWeather({ tempC: 2 });
  await account.addRoute();
  await account.open();
  await loseAForecast({ rider, line });
  await rider.back();
  await rider.tab('Preferences').click();
  // The tick is still on its way when the rider asks.
  const [release] = await Promise.all([
    line.hold('PATCH /preferences'),
    rider.checkbox('Jacket').click(),
  ]);
  await rider.tab('Home').click();
  await rider.button(/^Test route GPX/).click();
  await planTomorrow(rider);
  await Promise.all([
    rider.forecast(),
    rider.button('Forecast').locator('[role=progressbar]').waitFor().then(release),
  ]);
  await expect(rider.button(/^Jacket/)).toHaveCount(0);
  expect(await forecastsMade(account)).toBe(2);
});

for (const [minutes, made] of [
  [9, 1],
  [11, 2],
]) {
  test(`${minutes} minutes after a lost forecast, the same ride is ${made > 1 ? 'a new one' : 'a retry'}`, async ({
    rider,
    account,
    line,
    page,
  }) => {
    await account.addRoute();
    await account.open();
    await loseAForecast({ rider, line });
    await page.clock.setSystemTime(Date.now() + minutes * 60_000);
    await rider.forecast();
    expect(await forecastsMade(account)).toBe(made);
  });
}

test('two devices keep each other’s wardrobe ticks', async ({ rider, account, line }) => {
  await account.open('/preferences');
  await line.quiet();
  const { ownedItems } = (await account.read('/me')).preferences;
  await account.patch('/preferences', { ownedItems: ownedItems.filter((item) => item !== 'cap') });
  await rider.checkbox('Vest').click();
  await expect(rider.checkbox('Cap')).not.toBeChecked();
  await expect(rider.checkbox('Vest')).not.toBeChecked();
});

test('a lost deletion is told without a retry, and a mere sign-out is not taken for one', async ({
  rider,
  account,
  line,
}) => {
  const askToDelete = async () => {
    await rider.fill({ 'Type DELETE to confirm': 'DELETE' });
    await rider.button('Delete my account').click();
  };
  await account.open('/delete-account');
  await line.quiet();
  line.cut();
  await askToDelete();
  await expect(rider.text('No connection.').first()).toBeVisible();
  await account.post('/auth/signout');
  line.mend();
  await expect(rider.text('Your session has ended.')).toBeVisible();

  await rider.signIn(account.login.email);
  await rider.tab('Account').click();
  await rider.button('Delete account').click();
  await Promise.all([line.lose('DELETE /account'), askToDelete()]);
  line.mend();
  await expect(rider.text('Your account is deleted.')).toBeVisible();
});

test('signing out offline warns first, and the token dies when the line is back', async ({
  rider,
  account,
  line,
  page,
}) => {
  await account.open('/account');
  await line.quiet();
  line.cut();
  await rider.button('Sign out').click();
  await rider.answer('Sign out anyway');
  await expect(rider.button('Continue')).toBeVisible();
  await page.reload();
  await line.quiet();
  expect((await account.get('/me')).status).toBe(200);

  line.mend();
  await expect.poll(async () => (await account.get('/me')).status).toBe(401);
  await expect
    .poll(() => page.evaluate('JSON.stringify(localStorage)'))
    .not.toContain(account.token);
});

test('a failure that comes after the rider has moved on is still told', async ({
  rider,
  account,
  line,
  page,
}) => {
  await page.clock.install();
  await account.open('/paywall');
  await Promise.all([line.hold('POST /trial'), rider.button('Start 14-day free trial').click()]);
  await rider.back();
  await page.clock.fastForward(15_000);
  await expect(rider.text('What you started earlier did not finish.')).toBeVisible();
});
