import { gpxOf, northboundGpx } from '../apps/server/test/support/gpx';
import { expect, hasSharedGpx, SHARED_GPX, test } from './support/app';

test('a real GPX file in, what to wear out', async ({ rider, server }) => {
  test.skip(!hasSharedGpx, 'The real files are not beside this checkout.');
  server.setWeather({ tempC: 12, elevationM: 100 });
  await rider.signIn();
  await rider.importRoute(`${SHARED_GPX}ridewithgps-old-la-honda.gpx`);
  await expect(rider.text(/^48\.3.km/)).toBeVisible();
  await rider.button(/for the climbs/).click();
  await rider.forecast();
  await expect(rider.text('Vest, tights and full gloves')).toBeVisible();
  await expect(rider.text(/^Jacket.* on for the descent at km 33/)).toBeVisible();
});

test('acceptance 1, empty start, and a newcomer needs no file', async ({ rider }) => {
  await rider.signIn();
  await expect(rider.text('Connect a platform or import a GPX file')).toBeVisible();
  await expect(rider.button('Connect a platform')).toBeVisible();
  await expect(rider.button('Import a GPX file')).toBeVisible();
  await rider.button('Try a sample route').click();
  await rider.forecast();
  await expect(rider.text('Test weather')).toBeVisible();
});

test('acceptance 2, 3 and 4: a refused file, a 42 km route, a forecast and the banner', async ({
  rider,
}) => {
  await rider.signIn();
  await rider.button('Import a GPX file').click();
  await rider.pick(gpxOf([[47, 8]]));
  await expect(rider.text('Route needs at least 2 points')).toBeVisible();
  await rider.pick(northboundGpx(42));
  await rider.forecast();
  await expect(rider.button(/^Shorts/)).toBeVisible();
  await rider.back();
  await rider.back();
  await expect(rider.text('19 of 20 forecasts left this week')).toBeVisible();
  await expect(rider.button(/^Test route GPX 42.km/)).toHaveCount(1);
  await expect(rider.text('Next ride')).toBeVisible();
});

test('acceptance 6 and 7: a failed fetch, then a cold ride and its sum', async ({
  rider,
  server,
}) => {
  await rider.signIn();
  await rider.importRoute();
  await rider.radio('Easy').click();
  server.setWeather({ error: true });
  await rider.button('Forecast').click();
  await expect(rider.text('The weather could not be loaded')).toBeVisible();

  server.setWeather({ tempC: 2, windKmh: 20 });
  await rider.forecast();
  for (const item of ['Winter tights', 'Winter full gloves', 'Cap', 'Winter base layer']) {
    await expect(rider.button(new RegExp(`^${item}`))).toBeVisible();
  }
  await rider.button(/^Winter jacket Feels/).click();
  await expect(rider.text('Wind chill at 40 km/h').locator('..')).toContainText('−6.7 °C');
  await rider.back();
  await rider.back();
  await expect(rider.text('19 of 20')).toBeVisible();
});

test('preferences reword a stored forecast and shape the next, and survive a reload', async ({
  rider,
  page,
}) => {
  await rider.rideOnce();
  await rider.tab('Preferences').click();
  await rider.radio('Imperial').click();
  await rider.radio('Run cold').click();
  const saved = page.waitForResponse(
    (response) => response.request().postData()?.includes('removeItems') ?? false,
  );
  await page.getByRole('checkbox', { name: 'Arm warmers' }).click();
  await saved;

  await page.reload();
  await rider.tab('History').click();
  await rider.button(/^Jersey and shorts/).click();
  await expect(rider.text('Feels like 55 °F or more while you pedal')).toBeVisible();
  await rider.back();
  await rider.tab('Home').click();
  await rider.button(/^Test route GPX 26\.1.mi/).click();
  await rider.forecast();
  await expect(rider.text('In place of arm warmers')).toBeVisible();
});

test('start from here: near, far, and with location denied', async ({ rider, context }) => {
  await rider.signIn();
  await rider.importRoute();
  await context.grantPermissions(['geolocation']);
  await context.setGeolocation({ latitude: 47.27, longitude: 8.001 });
  await rider.button('Start from here').click();
  await expect(rider.text('12 km from the end')).toBeVisible();
  await rider.forecast();
  await rider.tab('Map').click();
  await rider.button('Next segment').click();
  await expect(rider.text('Segment 1 of 3')).toBeVisible();
  await rider.back();

  await rider.button('Use the route’s own start').click();
  await context.setGeolocation({ latitude: 47, longitude: 9 });
  await rider.button('Start from here').click();
  await expect(rider.text(/You are 7\d.km from this route/)).toBeVisible();

  await context.clearPermissions();
  await context.grantPermissions([]);
  await rider.button('Start from here').click();
  await expect(rider.button('Start from here')).toBeDisabled();
  await rider.forecast();
});

test('a tap on the map reaches both ways of an out-and-back', async ({ rider, page }) => {
  await rider.signIn();
  await rider.importRoute(
    gpxOf([
      [47, 8],
      [47.1799, 8],
      [47, 8],
    ]),
  );
  await rider.forecast();
  await rider.tab('Map').click();
  const map = page.getByRole('img', { name: /^The route/ });
  const { width, height } = await map.boundingBox();
  const besideTheRoad = { position: { x: width / 2 + 20, y: height * 0.4 } };
  await map.click(besideTheRoad);
  await expect(rider.text('Segment 3 of 8')).toBeVisible();
  await map.click(besideTheRoad);
  await expect(rider.text('Segment 6 of 8')).toBeVisible();
});

test('a name full of markup stays text, and its forecast outlives the route', async ({
  rider,
  page,
}) => {
  const name = '<img src=x onerror=alert(1)><b>Loop</b>';
  await rider.signIn();
  await rider.importRoute(northboundGpx(20, `<![CDATA[${name}]]>`));
  await rider.forecast();
  await page.reload();
  await expect(page.getByRole('heading', { name })).toBeVisible();
  await expect(page.locator('img[src=x], b')).toHaveCount(0);

  await rider.back();
  await rider.button(/GPX 20/).click();
  await rider.button('Delete route').click();
  await rider.answer('Delete only the route');
  await expect(rider.text('Connect a platform or import a GPX file')).toBeVisible();
  await rider.tab('History').click();
  await rider.button(/^Jersey and shorts/).click();
  await rider.tab('Map').click();
  await rider.button('Next segment').click();
  await expect(rider.text('Segment 1 of 4')).toBeVisible();
});
