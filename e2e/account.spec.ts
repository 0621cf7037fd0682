import { expect, riderOn, test } from './support/app';
import { PHONE } from './support/browser';

const storedKeys = (page) => page.evaluate('Object.keys(localStorage).sort()');

test('acceptance 5, quota exhausted: the paywall opens, and the trial gets past it', async ({
  rider,
  page,
  server,
}) => {
  await rider.signIn();
  await rider.importRoute();
  const sent = page.waitForRequest((request) => request.method() === 'POST');
  await rider.forecast();
  const first = await sent;
  const again = {
    data: first.postData(),
    headers: { authorization: first.headers().authorization },
  };
  for (let run = 0; run < 19; run++) await page.request.post(first.url(), again);

  // Were the weather asked now, it would show this error instead of the paywall.
  server.setWeather({ error: true });
  await rider.back();
  await rider.button('Forecast').click();
  await expect(rider.text('You have used this week’s free forecasts')).toBeVisible();
  await expect(rider.text('€19.99 a year')).toBeVisible();

  server.setWeather({});
  await rider.button('Start 14-day free trial').click();
  await rider.forecast();
});

test('acceptance 10, offline history: past forecasts open and new ones are blocked', async ({
  rider,
  page,
  line,
}) => {
  await rider.rideOnce();
  await expect(rider.text('19 of 20')).toBeVisible();

  line.cut();
  await page.reload();
  await expect(rider.text('19 of 20')).toBeVisible();
  await rider.tab('History').click();
  await rider.button(/^Jersey and shorts/).click();
  await expect(rider.button(/^Shorts/)).toBeVisible();
  await rider.back();

  await rider.tab('Home').click();
  await rider.button(/^Test route GPX/).click();
  await page.getByLabel('Hours').fill('3');
  await rider.button('Forecast').click();
  await expect(rider.text('No connection — showing last forecast')).toBeVisible();
  await expect(rider.button(/^Jersey and shorts/)).toBeVisible();
  await expect(page.getByLabel('Hours')).toHaveValue('3');

  line.mend();
  await rider.forecast();
});

test('acceptance 12, restore: after a reinstall the plan shows Pro', async ({
  rider,
  browser,
  server,
}) => {
  const email = await rider.signIn();
  await rider.tab('Account').click();
  await rider.button('Upgrade').click();
  await expect(rider.text('It takes no money')).toBeVisible();
  await rider.button('Subscribe').click();
  await expect(rider.text('Unlimited forecasts until')).toBeVisible();

  const reinstalled = riderOn(await browser.newPage(PHONE), server.url);
  await reinstalled.signIn(email);
  await reinstalled.tab('Account').click();
  await reinstalled.button('Restore purchases').click();
  await expect(reinstalled.text('Pro is restored.')).toBeVisible();
  await expect(reinstalled.text(/^Pro$/)).toBeVisible();
});

test('signing out and deleting the account leave only the device id, and its quota', async ({
  rider,
  page,
}) => {
  await rider.rideOnce();
  await rider.tab('Account').click();
  await rider.button('Sign out').click();
  await expect(rider.button('Continue')).toBeVisible();
  await expect.poll(() => storedKeys(page)).toEqual(['cwg.device-id', 'cwg:device-id']);

  await rider.signIn();
  await expect(rider.text('19 of 20')).toBeVisible();
  await rider.tab('Account').click();
  await rider.button('Delete account').click();
  await expect(rider.button('Delete my account')).toBeDisabled();
  await page.getByLabel('Type DELETE to confirm').fill('DELETE');
  await rider.button('Delete my account').click();
  await expect(rider.button('Continue')).toBeVisible();
  await expect.poll(() => storedKeys(page)).toEqual(['cwg.device-id', 'cwg:device-id']);
});
