/**
 * What a rider does on the stand-in's approval page. Gives the page's reply, which redirects to
 * our callback. Fields left out keep the values that the page came with.
 */
export async function submitApproval(url, { deny = false, cookie = '', ...fields } = {}) {
  const page = await (await fetch(url, { headers: { cookie } })).text();
  const action = page.match(deny ? / formaction="(.+?)"/ : / action="(.+?)"/)[1];
  const prefilled = [...page.matchAll(/name="(\w+)"\s+value="(\w+)"/g)].map((found) =>
    found.slice(1),
  );
  const body = new URLSearchParams({ ...Object.fromEntries(prefilled), ...fields });
  return fetch(new URL(action, url), { method: 'POST', body, redirect: 'manual' });
}

/** The path and query of the callback that the platform sends the browser to. */
export async function approve(url, choices = {}) {
  const { pathname, search } = new URL(
    (await submitApproval(url, choices)).headers.get('location'),
  );
  return pathname + search;
}

/** From a start call to the link back into the app, with the verifier that the app kept. */
export async function authorize(client, startPath, { returnTo = 'app', ...choices } = {}) {
  const { url, verifier } = (await client.post(startPath, { returnTo })).body;
  const link = (await client.get(await approve(url, choices))).headers.get('location');
  return { link, verifier, code: new URL(link).searchParams.get('code') };
}

export async function connect(rider, platform, choices = {}) {
  const approval = await authorize(rider, `/connections/${platform}/start`, choices);
  return rider.post('/connections/redeem', approval);
}
