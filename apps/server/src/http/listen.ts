import { getRequestListener } from '@hono/node-server';
import type { Hono } from 'hono';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { isIPv6, type AddressInfo, type Socket } from 'node:net';
import { SettingsError } from '../settings';

/** Leaves the rest of a shutdown time to end within 10 seconds. */
const DRAIN_MS = 8000;
const TIMEOUTS = {
  /** Longer than a proxy keeps an idle connection, so that it never reuses one as it closes. */
  keepAliveTimeout: 125_000,
  /** The largest upload, on a slow line. */
  requestTimeout: 20 * 60_000,
};

export interface Listener {
  url: string;
  /** Lets calls that are under way finish first. */
  close(): Promise<void>;
}

export async function listen(app: Hono, host: string, port: number): Promise<Listener> {
  const server = createServer(TIMEOUTS, getRequestListener(app.fetch));
  const sockets = new Set<Socket>();
  server.on('connection', (socket) => {
    sockets.add(socket.once('close', () => sockets.delete(socket)));
  });
  await once(server.listen(port, host), 'listening').catch(({ message }: Error) => {
    throw new SettingsError(`Cannot listen at this HOST and PORT: ${message}`);
  });
  const { port: bound } = server.address() as AddressInfo;
  return {
    url: `http://${isIPv6(host) ? `[${host}]` : host}:${bound}`,
    async close() {
      // Browsers open spare connections, which Node does not count as idle.
      for (const socket of sockets) if (socket.bytesRead === 0) socket.destroy();
      const sweep = setInterval(() => server.closeIdleConnections(), 50);
      const deadline = setTimeout(() => server.closeAllConnections(), DRAIN_MS);
      await once(server.close(), 'close');
      clearInterval(sweep);
      clearTimeout(deadline);
    },
  };
}
