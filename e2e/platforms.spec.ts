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
  await expect(rider.text('Signed in with a cycling platform')).toBeVisible();
});
