import { expect, test } from './support/app';

/** A time in Zurich, in the week that begins on Monday 7 June 2027. */
const on = (weekday, time) => {
  const date = 7 + ['Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat', 'Sun'].indexOf(weekday);
  return new Date(`2027-06-${String(date).padStart(2, '0')}T${time}+02:00`).toISOString();
};
const RAIN = { precipProbPct: 90, precipMmH: 2 };

test.use({ beginsAt: on('Mon', '07:00') });

/** The rider opens the app afresh at that time. */
const visitor = (server, account) => async (weekday, time) => {
  await server.setNow(on(weekday, time));
  await account.open();
};

test('a week of commuting, with both ways checked twice a day, fits the free quota', async ({
  rider,
  account,
  server,
  page,
}) => {
  const openAt = visitor(server, account);
  await account.addRoute('Commute', 12);
  for (const day of ['Mon', 'Tue', 'Wed', 'Thu', 'Fri']) {
    const evening = { from: on(day, '17:00'), to: on(day, '23:00'), ...RAIN };
    server.setWeather({ tempC: 19, overrides: [evening] });
    await openAt(day, '07:00');
    await rider.button(/^Commute GPX/).click();
    if (day === 'Mon') {
      await rider.fill({ 'Start time': '07:45' });
      await rider.radio('Easy').click();
      await rider.button('Add the ride home').click();
    }
    await expect(page.getByLabel('Back at')).toHaveValue('17:30');
    await rider.forecast();
    await expect(rider.text('Today, 07:45–08:21 · Easy · Back at 17:30')).toBeVisible();
    await expect(rider.text(/^For the ride home: .*rain jacket/)).toBeVisible();

    server.setWeather({ tempC: 19, overrides: [{ ...evening, tempC: 15 }] });
    await openAt(day, '16:30');
    await rider.button('Update the ride home').click();
    await expect(rider.text('Today, 17:30–18:06 · Easy · Reverse')).toBeVisible();
    await expect(
      rider.text(/^Colder than at 07:0\d: add .*arm warmers.* if you can/),
    ).toBeVisible();
  }
  await rider.back();
  await expect(rider.text('10 of 20 forecasts left this week')).toBeVisible();
});

test('the ride home has its own part of the Packing list, and its own weather and map', async ({
  rider,
  account,
  server,
  page,
}) => {
  server.setWeather({
    tempC: 19,
    overrides: [{ from: on('Mon', '17:00'), to: on('Mon', '23:00'), tempC: 12, ...RAIN }],
  });
  await account.open(`/plan/${(await account.addRoute('Commute', 12)).id}`);
  await rider.button('Add the ride home').click();
  await rider.fill({ 'Back at': '07:30' });
  await expect(rider.text('The ride home starts before you arrive, at about 07:44.')).toBeVisible();
  await expect(rider.button('Forecast')).toBeDisabled();
  await rider.fill({ 'Back at': '17:30' });
  await rider.forecast();
  await page.getByRole('switch').click();
  await expect(page.getByRole('heading', { name: 'For the ride home' })).toBeVisible();
  await rider.tab('Weather').click();
  await expect(rider.text('The air is 19 °C')).toBeVisible();
  await rider.radio('Ride home').click();
  await expect(rider.text('The air is 12 °C')).toBeVisible();
  await rider.tab('Map').click();
  await expect(rider.text('17:30').first()).toBeVisible();
});

test('a club run changes at the café, and opens as it was for the next Saturday', async ({
  rider,
  account,
  server,
  page,
}) => {
  const noon = { from: on('Sat', '11:00'), to: on('Sat', '18:00'), tempC: 19 };
  server.setWeather({ tempC: 10, overrides: [noon] });
  await account.open(`/plan/${(await account.addRoute('Club run', 100)).id}`);
  await rider.radio('Sat 12').click();
  await rider.radio('Hard').click();
  await rider.button('Add a stop').click();
  await rider.fill({ 'Start time': '09:00', 'Stop 1: At km': '100', 'Stop 1: Minutes': '45' });
  await expect(rider.text('A stop must come before the finish')).toBeVisible();
  await rider.fill({ 'Stop 1: At km': '55' });
  await rider.radio('Reverse').click();
  await rider.forecast();
  await expect(rider.text('Sat 12 Jun, 09:00–13:05 · Hard · Reverse')).toBeVisible();
  await expect(rider.text('Your stop at km 45').locator('..')).toContainText(
    'Take off knee warmers',
  );

  await visitor(server, account)('Sun', '20:00');
  await rider.tab('History').click();
  await rider.button(/Club run.*Reverse/).click();
  await rider.button('Plan again').click();
  for (const kept of ['Sat 19', 'Hard', 'Reverse']) await expect(rider.radio(kept)).toBeChecked();
  await expect(page.getByLabel('Start time')).toHaveValue('09:00');
  await expect(page.getByLabel('Stop 1: At km')).toHaveValue('45');
  await rider.button('Now').click();
  await expect(page.getByLabel('Start time')).toHaveValue('20:15');
});

test('Thursday’s plan is updated on Saturday, and again after a change of preferences', async ({
  rider,
  account,
  server,
}) => {
  const openAt = visitor(server, account);
  await account.addRoute();
  server.setWeather({ tempC: 9 });
  await openAt('Thu', '20:00');
  await rider.button(/^Test route GPX/).click();
  await rider.radio('Sat 12').click();
  await rider.fill({ 'Start time': '09:00' });
  await rider.forecast();
  await expect(rider.button('Update')).toBeHidden();

  server.setWeather({ tempC: 7 });
  await openAt('Sat', '07:30');
  await rider.button('Update').click();
  await expect(rider.text(/^Colder than on Thursday: add full gloves/)).toBeVisible();
  await rider.back();
  await expect(rider.text('18 of 20')).toBeVisible();
  await expect(rider.button('Update')).toBeHidden();

  await rider.tab('Preferences').click();
  await rider.checkbox('Sunscreen').click();
  await rider.tab('Home').click();
  await expect(rider.button('Update')).toBeVisible();
  await rider.button(/Test route.*Test weather/).click();
  await expect(rider.text('Your preferences have changed since this forecast.')).toBeVisible();
  await rider.button('Update').click();
  await expect(rider.text(/^Nothing has changed in what to wear since 07:3\d/)).toBeVisible();

  await rider.back();
  await rider.tab('History').click();
  await rider.button(/Stale/).click();
  await rider.button('Open the newer forecast').click();
  await expect(rider.text(/^Nothing has changed/)).toBeVisible();
});

test('a ride that was too cold makes the next list warmer, and the answer can be changed', async ({
  rider,
  account,
  server,
}) => {
  const openAt = visitor(server, account);
  await account.addForecast(await account.addRoute(), on('Mon', '09:00'));
  await openAt('Mon', '10:30');
  await expect(rider.button(/^Test route GPX/)).toBeVisible();
  await expect(rider.text('How did it feel?')).toBeHidden();

  await openAt('Mon', '11:00');
  await expect(rider.text('Jersey and shorts')).toBeVisible();
  await rider.radio('Too warm').click();
  await expect(rider.text('as if it were 1 °C warmer')).toBeVisible();
  await rider.radio('Too cold').click();
  await expect(rider.text('as if it were 1 °C colder')).toBeVisible();
  await rider.button(/^Test route GPX/).click();
  await rider.forecast();
  await expect(rider.text('Jersey, shorts and arm warmers')).toBeVisible();
  await rider.back();
  await rider.back();
  await expect(rider.text('Next ride')).toBeVisible();
  await expect(rider.text('How did it feel?')).toBeHidden();

  await rider.tab('Preferences').click();
  await expect(rider.text(/between Neutral and Run cold.* 1.°C colder/)).toBeVisible();
  await expect(rider.radio('Run cold')).not.toBeChecked();
  await rider.tab('History').click();
  await rider.button(/^Jersey and shorts/).click();
  await rider.radio('Right').click();
  await expect(rider.text('leaves your advice as it was')).toBeVisible();
  expect((await account.read('/me')).preferences.comfortOffsetC).toBe(0);
});

test('a better start is one tap from being planned, and becomes the next ride', async ({
  rider,
  account,
  server,
  page,
}) => {
  server.setWeather({ overrides: [{ from: on('Mon', '05:00'), to: on('Mon', '11:00'), ...RAIN }] });
  const wet = await account.addForecast(await account.addRoute(), on('Mon', '09:00'), {
    effort: 'hard',
  });
  await account.open(`/forecast/${wet.id}`);
  await rider.button('Leave at 11:00 and you stay dry').click();
  await expect(page.getByLabel('Start time')).toHaveValue('11:00');
  await rider.forecast();
  await expect(rider.text(/· dry$/)).toBeVisible();
  await account.open();
  await expect(rider.button(/Today, 11:00–12:24 · Hard/)).toBeVisible();
});

test('the next ride gives way when it is removed, deleted, or loses its route', async ({
  rider,
  account,
}) => {
  for (const day of ['Tue', 'Wed', 'Thu', 'Fri', 'Sat']) {
    await account.addForecast(await account.addRoute(`${day} route`), on(day, '09:00'));
  }
  const nextRide = (day) => rider.button(new RegExp(` ${day} route .*Test weather`));
  const deleteRoute = async (day, answer) => {
    await expect(nextRide(day)).toBeVisible();
    await rider.button(new RegExp(`^${day} route GPX`)).click();
    await rider.button('Delete route').click();
    await rider.answer(answer);
  };
  await account.open();
  await expect(nextRide('Tue')).toBeVisible();
  await rider.button('Remove').click();
  await rider.answer('Remove');
  await nextRide('Wed').click();
  await rider.button('Delete forecast').click();
  await rider.answer('Delete forecast');
  await deleteRoute('Thu', 'Delete only the route');
  await deleteRoute('Fri', 'Delete its forecasts too');
  await expect(nextRide('Sat')).toBeVisible();

  await rider.tab('History').click();
  await expect(rider.text(/^\w+ route$/)).toHaveText(['Sat route', 'Thu route', 'Tue route']);
});
