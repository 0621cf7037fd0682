import { serveStatic } from '@hono/node-server/serve-static';
import { Hono } from 'hono';

export const WEB_BASE = '/app';

/** The app's web build. The API owns `/routes` and `/account`, so it lives under its own path. */
export function webApp(root: string): Hono {
  return new Hono()
    .get('/', (c) => c.redirect(`${WEB_BASE}/`))
    .use(`${WEB_BASE}/*`, async (c, next) => {
      await next();
      const hashed = /[.-][0-9a-f]{32}\./.test(c.req.path) && c.res.ok;
      c.header('Cache-Control', hashed ? 'public, max-age=31536000, immutable' : 'no-cache');
    })
    .get(
      `${WEB_BASE}/*`,
      serveStatic({
        root,
        precompressed: true,
        // A path with no file ending is a screen, which the app's router resolves.
        rewriteRequestPath: (path) =>
          /\.\w+$/.test(path) ? path.slice(WEB_BASE.length) : '/index.html',
      }),
    );
}
