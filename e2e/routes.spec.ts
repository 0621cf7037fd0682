import { gpxOf, northbound, northboundGpx } from '../apps/server/test/support/gpx';
import { expect, test } from './support/app';
import { TWO_RIDES } from './support/files';

test('Plan ride says once what the import mended', async ({ rider, account, page }) => {
  const points = northbound(20, 400);
  points.splice(200, 0, [0, 0, 400]);
  await account.open();
  await rider.importRoute(gpxOf(points));
  const [{ notices }] = (await account.read('/routes')).routes;
  await expect(rider.text(notices[0].message)).toBeVisible();
  await page.reload();
  await expect(rider.text(/^20.km/)).toBeVisible();
  await expect(rider.text(notices[0].message)).toBeHidden();
});

test('another ride of a file takes the first one’s place', async ({ rider, account }) => {
  await account.open('/import');
  await rider.pick(TWO_RIDES);
  await expect(rider.button(/^Short 20.km Imported/)).toBeVisible();
  await rider.button(/^Long/).click();
  await expect(rider.button('Forecast')).toBeVisible();
  await rider.back();
  await expect(rider.button(/ GPX \d/)).toHaveText([/^Long/]);
});

test('a file imported twice is one route, and the rider is told', async ({ rider, account }) => {
  await account.addRoute();
  await account.open();
  await rider.importRoute(northboundGpx(42));
  await expect(rider.text('You already have this route')).toBeVisible();
  await rider.back();
  await expect(rider.button(/^Test route GPX/)).toHaveCount(1);
});

test('Home lists forecast routes first, and has a search from eight routes', async ({
  rider,
  account,
  page,
}) => {
  const oldest = await account.addRoute('Commute');
  await account.addRoute('L’Étape du Tour');
  for (let made = 1; made <= 5; made++) await account.addRoute(`Loop ${made}`);
  await account.addForecast(oldest);
  await account.open();
  const rows = rider.button(/ GPX \d/);
  await expect(rows.first()).toHaveText(/^Commute/);
  await expect(rows.nth(1)).toHaveText(/^Loop 5/);
  await expect(page.getByLabel('Search routes')).toBeHidden();

  await account.addRoute('Loop 6');
  await page.reload();
  await page.getByLabel('Search routes').pressSequentially("tour l'etape");
  await expect(rows).toHaveText([/^L’Étape/]);
  await rider.fill({ 'Search routes': 'ventoux' });
  await expect(rider.text('No route has that in its name.')).toBeVisible();
  await rider.button('Clear the search').click();
  await expect(rider.text('Next ride')).toBeVisible();
});

test('deleting a synced route says that it will stay away', async ({ rider, account }) => {
  await account.connect('strava');
  await account.open();
  await rider
    .button(/ Strava \d/)
    .first()
    .click();
  await rider.button('Delete route').click();
  await expect(
    rider.text('It stays on Strava, but syncing will not bring it back'),
  ).toBeInViewport();
  await rider.answer('Delete route');
  await expect(rider.text('Route deleted')).toBeVisible();
});

test('a chosen duration can be reset, goes with the effort, and must be possible', async ({
  rider,
  account,
  page,
}) => {
  await account.open(`/plan/${(await account.addRoute()).id}`);
  await rider.fill({ Hours: '0', Minutes: '1' });
  await expect(rider.text('Nobody rides 42 km that fast.')).toBeVisible();
  await expect(rider.button('Forecast')).toBeDisabled();
  await rider.button('Reset to 1 h 41 min').click();
  await expect(page.getByLabel('Minutes')).toHaveValue('41');
  await rider.fill({ Minutes: '55' });
  await rider.radio('Hard').click();
  await expect(page.getByLabel('Minutes')).toHaveValue('24');
});

test.describe('from London', () => {
  test.use({ timezoneId: 'Europe/London', beginsAt: '2027-06-07T23:30+01:00' });

  test('08:00 in the Alps is their 08:00, and the zone is named', async ({ rider, account }) => {
    await account.open(`/plan/${(await account.addRoute()).id}`);
    await expect(rider.text('Times are in Zurich time')).toBeVisible();
    await rider.fill({ 'Start time': '08:00' });
    await rider.forecast();
    await expect(rider.text('Today, 08:00–09:41 Zurich time')).toBeVisible();
    expect((await account.read('/forecasts')).forecasts[0].startAt).toBe(
      '2027-06-08T06:00:00.000Z',
    );
  });
});
