import { randomUUID } from 'node:crypto';

/** Real HTTP calls, as one rider or as nobody. */
export function clientFor(url, token = undefined) {
  const call = async (method, path, body = undefined, headers = {}) => {
    const raw = typeof body === 'string' || body instanceof Uint8Array;
    const response = await fetch(url + path, {
      method,
      headers: { ...(token && { authorization: `Bearer ${token}` }), ...headers },
      body: raw || body === undefined ? body : JSON.stringify(body),
      redirect: 'manual',
    });
    const text = await response.text();
    const isJson = response.headers.get('content-type')?.includes('json');
    return {
      status: response.status,
      headers: response.headers,
      body: isJson ? JSON.parse(text) : text,
    };
  };
  return {
    url,
    token,
    call,
    get: (path) => call('GET', path),
    post: (path, body = undefined, headers = {}) => call('POST', path, body, headers),
    put: (path, body) => call('PUT', path, body),
    patch: (path, body) => call('PATCH', path, body),
    delete: (path) => call('DELETE', path),
  };
}

export function newLogin(given = {}) {
  return {
    email: `${randomUUID()}@example.com`,
    password: 'a long password',
    deviceId: randomUUID(),
    timeZone: 'UTC',
    ...given,
  };
}

export async function signIn(url, given = {}) {
  const login = newLogin(given);
  const { status, body } = await clientFor(url).post('/auth/signin', login);
  if (status !== 200) throw new Error(`Sign-in answered ${status}: ${JSON.stringify(body)}`);
  return { ...clientFor(url, body.token), login, user: body.user };
}
