import { expect, test } from 'vitest';
import { RELEASED, upgradedServer } from './released';

test('every rider of 0.1.0 is still signed in, on the same plan and with the same routes', async () => {
  const server = await upgradedServer();
  for (const [rider, { login, answers }] of Object.entries(RELEASED.riders)) {
    const { user, quota } = answers['/me'];
    expect((await server.as(rider).get('/me')).body).toMatchObject({ user, quota });
    const named = ({ routes }) => routes.map(({ id, name }) => [id, name]);
    expect(named((await server.as(rider).get('/routes')).body)).toEqual(named(answers['/routes']));
    if (login.password) expect((await server.signIn(login)).user.id).toBe(user.id);
  }
});
