import { inHours } from '../support/account';
import { expect, test } from '../support/app';

const SAVED = 'Showing what is saved on this device.';
const BROKEN = { status: 500, json: { error: { code: 'internal', message: 'It broke.' } } };
const savedForecasts = async (page) =>
  (await page.evaluate('Object.keys(localStorage)')).filter((key) => key.includes(':forecast:'));

test('every screen says that it shows saved data, until the line is back', async ({
  rider,
  account,
  line,
}) => {
  await account.addForecast(await account.addRoute());
  await account.open();
  await line.quiet();
  const visit = async (open, { back = false, waits = false } = {}) => {
    line.cut();
    await open.click();
    await expect(rider.text(`No connection. ${SAVED}`).last()).toBeVisible();
    line.mend({ unnoticed: !waits });
    if (!waits) await rider.button('Try again').first().click();
    await expect(rider.text(SAVED)).toHaveCount(0);
    if (back) await rider.back();
    await line.quiet();
  };

  await visit(rider.button(/^Test route GPX/), { back: true });
  await visit(rider.button('Connections'), { back: true });
  await visit(rider.tab('History'));
  await visit(rider.button(/Test weather/), { back: true });
  await visit(rider.tab('Patterns'));
  await visit(rider.tab('Preferences'));
  await visit(rider.tab('Account'));
  await visit(rider.button('Upgrade'), { back: true, waits: true });
  await account.addRoute('Added elsewhere');
  await visit(rider.tab('Home'), { waits: true });
  await expect(rider.text('Added elsewhere')).toBeVisible();
});

test('a slow refresh is marked, and cannot undo a change made meanwhile', async ({
  rider,
  account,
  line,
}) => {
  await account.open();
  await line.quiet();
  const [release] = await Promise.all([line.hold('GET /me'), rider.tab('Preferences').click()]);
  await expect(rider.text(`Updating. ${SAVED}`)).toBeVisible();
  await rider.radio('Imperial').click();
  await expect.poll(async () => (await account.read('/me')).preferences.units).toBe('imperial');

  const [releaseNext] = await Promise.all([line.hold('GET /me'), release()]);
  await expect(rider.radio('Imperial')).toBeChecked();
  await releaseNext();
  await expect(rider.text(SAVED)).toBeHidden();
});

test('Patterns follows new forecasts, owns up to a 500, and has a card for every route', async ({
  rider,
  account,
  line,
}) => {
  await account.post('/trial');
  await account.addForecast(await account.addRoute('Long ago'));
  const route = await account.addRoute();
  await account.addForecast(route);
  await account.open('/history');
  await rider.tab('Patterns').click();
  await expect(rider.text('From your one forecast')).toHaveCount(2);

  for (let made = 0; made < 101; made++) await account.addForecast(route);
  await rider.tab('Account').click();
  line.answer('GET /forecasts/patterns', BROKEN);
  await rider.tab('History').click();
  await expect(rider.text(`It broke. ${SAVED}`)).toBeVisible();
  line.mend();
  await rider.button('Try again').click();
  await expect(rider.text('Over your last 10 forecasts')).toBeVisible();
  await expect(rider.text('Long ago')).toBeVisible();
  await expect(rider.text(SAVED)).toBeHidden();
});

test('offline, a rider has all 150 routes, 100 forecasts and the next ride', async ({
  rider,
  account,
  line,
  page,
}) => {
  await account.post('/trial');
  const routes = [];
  for (let made = 1; made <= 150; made++) routes.push(await account.addRoute(`Route ${made}`, 6));
  await account.addForecast(routes[1], inHours(2));
  const older = await account.addForecast(routes[2], inHours(30));
  for (let made = 0; made < 100; made++) await account.addForecast(routes[3], inHours(72));
  await account.connect('komoot');
  await account.open();
  await expect.poll(async () => (await savedForecasts(page)).length).toBe(100);
  expect(await savedForecasts(page)).not.toContain(`cwg:1:forecast:${older.id}`);

  // A second launch fetches none of them again.
  const fetched = line.calls('GET /forecasts ').length;
  await page.reload();
  await line.quiet();
  expect(line.calls('GET /forecasts ')).toHaveLength(fetched);

  line.cut();
  await account.open(`/plan/${routes[0].id}`);
  await expect(rider.button('Forecast')).toBeVisible();
  await rider.back();
  await rider.button(/ Route 2 .*Test weather/).click();
  await expect(rider.text('At the start')).toBeVisible();
});

test('History reaches past the saved 100, and Show more says when it fails', async ({
  rider,
  account,
  line,
  page,
}) => {
  await account.post('/trial');
  await account.addForecast(await account.addRoute('The oldest', 6), inHours(72));
  const route = await account.addRoute('Usual', 6);
  for (let made = 0; made < 100; made++) await account.addForecast(route);
  await page.setViewportSize({ width: 390, height: 16_000 });
  await account.open('/history');
  await expect(rider.button(/Usual/)).toHaveCount(100);
  await line.quiet();

  line.cut();
  await rider.button('Show more').click();
  await expect(rider.text('No connection. Check your network')).toBeVisible();
  line.mend({ unnoticed: true });
  await rider.button('Show more').click();
  await expect(rider.button(/The oldest/)).toBeVisible();
  await expect(rider.button('Show more')).toBeHidden();
});

test('sign-in opened offline gets its platform buttons back', async ({
  rider,
  line,
  page,
  server,
}) => {
  line.cut();
  await page.goto(server.url);
  await expect(rider.button('Continue')).toBeVisible();
  await line.quiet();
  line.mend();
  await expect(rider.button(/with Strava$/)).toBeVisible();
});

test('a trial that has ended shows as ended offline', async ({ rider, account, line, page }) => {
  await account.post('/trial');
  await account.open();
  await expect(rider.text('Pro trial: unlimited forecasts')).toBeVisible();
  await line.quiet();
  line.cut();
  await page.clock.setSystemTime(inHours(14 * 24 + 1));
  await page.reload();
  await expect(rider.text('20 of 20 forecasts left')).toBeVisible();
  await rider.tab('Account').click();
  await expect(rider.text('Your trial ended on')).toBeVisible();
});

test('a 502 or a timeout offers the last forecast, and No connection ends with the outage', async ({
  rider,
  account,
  line,
  page,
}) => {
  const route = await account.addRoute();
  await account.addForecast(route);
  await page.clock.install();
  await account.open(`/plan/${route.id}`);
  await line.quiet();
  const lastForecast = rider.button(/Test weather/);

  line.answer('POST /forecasts', { status: 502, body: 'Bad gateway' });
  await rider.button('Forecast').click();
  await expect(rider.text('The server is having trouble.')).toBeVisible();
  await expect(lastForecast).toBeVisible();

  line.mend();
  await Promise.all([line.hold('POST /forecasts'), rider.button('Forecast').click()]);
  await page.clock.fastForward(15_000);
  await expect(rider.text('The server took too long to answer.').first()).toBeVisible();
  await expect(lastForecast).toBeVisible();

  line.cut();
  await rider.button('Forecast').click();
  await expect(rider.text('No connection — showing last forecast')).toBeVisible();
  line.mend();
  await expect(rider.text('No connection')).toHaveCount(0);
  await expect(rider.text('is back now. Try again.')).toBeVisible();
});

test('Home shows a sync that failed, and does not ask a connected rider to connect', async ({
  rider,
  account,
  line,
}) => {
  const overview = await account.connect('komoot');
  for (const { id } of (await account.read('/routes')).routes)
    await account.delete(`/routes/${id}`);
  line.answer('POST /sync', BROKEN);
  await account.open();
  await expect(rider.text('It broke.')).toBeVisible();

  const reply = (state) => ({
    json: { ...overview, connections: [{ ...overview.connections[0], ...state }] },
  });
  line.mend();
  line.answer('POST /sync', reply({ problem: 'Komoot did not answer.', unfinished: 'failed' }));
  await rider.button('Try again').click();
  await expect(rider.text('Komoot did not answer.')).toBeVisible();
  await expect(rider.text('No routes have synced yet')).toBeVisible();
  await expect(rider.text('Connect a platform')).toHaveCount(0);

  line.mend();
  line.answer(/ \/(sync|connections) /, reply({ problem: 'Komoot said no.', refused: true }));
  await rider.button('Try again').click();
  await rider.button('Reconnect Komoot').click();
  await rider.button('Reconnect Komoot').click();
  await expect(rider.text('This is not Komoot.')).toBeVisible();
});

test('a screen that cannot be drawn keeps its way back, and can be tried again', async ({
  rider,
  account,
  line,
}) => {
  await account.open('/account');
  line.answer('GET /billing/price', { json: { amount: 1, currency: '?', store: 'local' } });
  await rider.button('Upgrade').click();
  await expect(rider.text('This screen could not be shown.')).toBeVisible();
  await expect(rider.button('Back')).toBeVisible();
  line.mend();
  await rider.button('Try again').click();
  await expect(rider.text('€19.99 a year')).toBeVisible();
});
