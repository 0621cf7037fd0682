import { expect, test } from './support/app';

test('from Connect to a forecast on a synced route, and Disconnect', async ({ rider }) => {
  await rider.signIn();
  await rider.button('Connect a platform').click();
  await rider.button('Connect with Strava').click();
  await rider.button('Allow').click();
  await expect(rider.text('Last synced')).toBeVisible();
  await rider.back();
  await rider.button(/^Sunday club loop Strava/).click();
  await rider.forecast();
  await rider.back();
  await rider.back();
  await rider.tab('Preferences').click();
  await expect(rider.text(/Your synced rides average \d+.km\/h/)).toBeVisible();

  await rider.tab('Home').click();
  await rider.button('Connections').click();
  await rider.button('Disconnect Strava').click();
  await rider.button('Delete the routes').click();
  await expect(rider.button('Connect with Strava')).toBeVisible();
  await rider.back();
  await expect(rider.text('Connect a platform or import a GPX file')).toBeVisible();
});

test('platform sign-in, after first refusing it', async ({ rider, page, server }) => {
  await page.goto(server.url);
  await rider.button('Connect with Komoot').click();
  await rider.button('Deny').click();
  await expect(rider.text('You did not allow access')).toBeVisible();
  await rider.button('Back').last().click();

  await rider.button('Connect with Komoot').click();
  await rider.button('Allow').click();
  await expect(rider.button(/Komoot \d/).first()).toBeVisible();
  await rider.tab('Account').click();
  await expect(rider.text('Your only way in')).toBeVisible();
});

test('a disconnected platform is still a way in, and Account lists it', async ({
  rider,
  page,
  server,
}) => {
  const approve = async (platform) => {
    await rider.button(`Connect with ${platform}`).click();
    await rider.button('Allow').click();
  };
  await page.goto(server.url);
  await approve('Strava');
  await rider.button('Connections').click();
  await approve('Komoot');
  await rider.button('Disconnect Strava').click();
  await rider.answer('Delete the routes');
  await rider.back();
  await rider.tab('Account').click();
  await expect(rider.button(/^Remove (Strava|Komoot)$/)).toHaveCount(2);
  await rider.button('Sign out').click();

  await approve('Strava');
  await expect(rider.button(/Komoot \d/).first()).toBeVisible();
});

test('Strava is credited, and what came from it leaves the device when access is revoked', async ({
  rider,
  account,
  page,
}) => {
  await account.connect('strava');
  const { routes } = await account.read('/routes');
  await account.addForecast(routes.find(({ name }) => name === 'Sunday club loop'));
  const credit = rider.text('Powered by Strava');
  await account.open();
  await expect(credit).toBeVisible();
  for (const screen of [/^Sunday club loop Strava/, /Test weather/, 'Connections']) {
    await rider.button(screen).click();
    await expect(rider.button('Back')).toBeVisible();
    await expect(credit).toBeVisible();
    await rider.back();
  }

  const { url } = (await account.post('/connections/strava/start')).body;
  await fetch(new URL('/strava/settings/revoke', url), {
    method: 'POST',
    body: new URLSearchParams({ athlete: '77' }),
  });
  await expect.poll(async () => (await account.read('/routes')).routes).toEqual([]);
  await page.reload();
  await expect(rider.button('Reconnect Strava')).toBeVisible();
  await expect.poll(() => page.evaluate('JSON.stringify(localStorage)')).not.toContain('Sunday');
});
