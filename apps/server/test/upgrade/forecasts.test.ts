import { Figures, wordAdvice } from '@cwg/advice';
import { forecastSchema, GARMENTS, meSchema } from '@cwg/contracts';
import { expect, test } from 'vitest';
import { RELEASED, upgradedServer } from './released';

const forecasts = Object.values(RELEASED.forecasts);

test('every 0.1.0 forecast opens as it was, and knows where it joined its route', async () => {
  const server = await upgradedServer();
  for (const { rider, answer, request } of forecasts) {
    const { body } = await server.as(rider).get(`/forecasts/${answer.id}`);
    expect(body).toEqual({ ...answer, joinKm: request.joinKm });
  }
  expect(forecasts.some(({ request }) => request.joinKm)).toBe(true);
});

test('the app reads each of them, with words for every item and caution', () => {
  const figures = new Figures({ units: 'metric', clock24: true, utcOffsetMin: () => 0 });
  for (const { answer } of forecasts) {
    const { items, cautions } = wordAdvice(forecastSchema.parse(answer).recommendation, figures);
    const stored = answer.recommendation;
    expect(items.map(({ item, note }) => [item, !!note])).toEqual(
      stored.items.map(({ item, note }) => [item, !!note]),
    );
    expect([
      ...items.map(({ reason }) => reason),
      ...cautions.map(({ message }) => message),
    ]).not.toContain('');
    expect(cautions.map(({ kind }) => kind)).toEqual(stored.cautions.map(({ kind }) => kind));
  }
});

test('a retry of a 0.1.0 request still gets its first answer', async () => {
  const server = await upgradedServer();
  const { rider, request, idempotencyKey, answer } = RELEASED.forecasts.rain;
  const again = await server
    .as(rider)
    .post('/forecasts', request, { 'Idempotency-Key': idempotencyKey });
  expect(again.body.id).toBe(answer.id);
});

test('patterns are as they were, and old forecasts are planned rides', async () => {
  const rider = (await upgradedServer()).as('everything');
  const path = `/forecasts/patterns/${RELEASED.routes.hilly.id}`;
  expect((await rider.get(path)).body).toEqual({
    ...RELEASED.riders.everything.answers[path],
    routeName: RELEASED.routes.hilly.answer.name,
  });
  const { forecast, laterIds } = (await rider.get('/forecasts/next')).body;
  expect([forecast.id, ...laterIds]).not.toContain(RELEASED.forecasts.onDeletedRoute.answer.id);
  expect((await rider.delete(`/forecasts/${forecast.id}`)).status).toBe(204);
});

test('a rider who owned everything owns the new garments, and for another they are new', async () => {
  const server = await upgradedServer();
  const preferencesOf = async (name) =>
    meSchema.parse((await server.as(name).get('/me')).body).preferences;
  expect((await preferencesOf('everything')).ownedItems.toSorted()).toEqual(GARMENTS.toSorted());
  expect(await preferencesOf('partial')).toEqual({
    ...RELEASED.riders.partial.answers['/me'].preferences,
    newItems: ['warm-socks', 'light-gloves', 'headband', 'face-cover'],
  });
  await server.as('partial').patch('/preferences', { addItems: ['headband'] });
  expect((await preferencesOf('partial')).newItems).toBeUndefined();
});
