import type { IncomingMessage } from 'node:http';
import { setImmediate } from 'node:timers/promises';

/** Whether the caller has closed the connection, even if the server has been too busy to notice. */
export async function hasHungUp({ socket }: IncomingMessage): Promise<boolean> {
  // Node reads its sockets between one of these and the next.
  await setImmediate();
  await setImmediate();
  return !socket.writable;
}
