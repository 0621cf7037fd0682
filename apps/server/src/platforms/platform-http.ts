import { z } from 'zod';
import { version } from '../../../../package.json';
import type { PlatformAdapter, PlatformRequest, Refusal } from './adapters/adapter';
import { PlatformError } from './platform-error';

export const MAX_REPLY_BYTES = 32 * 1024 * 1024;
const MAX_PAUSE_S = 24 * 3600;

interface CallOptions {
  timeoutMs: number;
  now(): number;
  stop?: AbortSignal;
  /** Sees the headers of any reply, good or bad. */
  onReply?(headers: Headers): void;
}

function toInit({ method, bearer, basic, accept, form, json }: PlatformRequest): RequestInit {
  const headers = new Headers({
    Accept: accept ?? 'application/json',
    'User-Agent': `CyclingWeatherGear/${version}`,
  });
  if (bearer) headers.set('Authorization', `Bearer ${bearer}`);
  if (basic) {
    const pair = Buffer.from(`${basic.clientId}:${basic.clientSecret}`);
    headers.set('Authorization', `Basic ${pair.toString('base64')}`);
  }
  if (json) headers.set('Content-Type', 'application/json');
  const body = json ? JSON.stringify(json) : form && new URLSearchParams(form);
  // Following a redirect could carry our secrets to another host.
  return { method, headers, body, redirect: 'manual' };
}

async function readBody(response: Response): Promise<Uint8Array[]> {
  const chunks: Uint8Array[] = [];
  let size = 0;
  for await (const chunk of response.body ?? []) {
    size += chunk.length;
    if (size > MAX_REPLY_BYTES) throw new PlatformError('failed', 'reply over 32 MB');
    chunks.push(chunk);
  }
  return chunks;
}

function toJson(chunks: Uint8Array[]): unknown {
  try {
    return JSON.parse(Buffer.concat(chunks).toString());
  } catch {
    return undefined;
  }
}

export function parseReply<Schema extends z.ZodTypeAny>(
  schema: Schema,
  chunks: Uint8Array[],
): z.infer<Schema> {
  const parsed = schema.safeParse(toJson(chunks));
  if (parsed.success) return parsed.data;
  throw new PlatformError(
    'failed',
    `unexpected reply at /${parsed.error.issues[0]!.path.join('/')}`,
  );
}

const deadGrant = z.object({ error: z.literal('invalid_grant') });

function toError(request: PlatformRequest, refusal: Refusal, now: number): PlatformError {
  const { status, headers, body } = refusal;
  const message = `status ${status}`;
  // Without a bearer token, a 401 is about our own credentials, and no reason to expire a rider's.
  if ((status === 401 && request.bearer) || deadGrant.safeParse(body).success) {
    return new PlatformError('unauthorized', message);
  }
  if (status === 429) {
    const seconds = Math.min(Number(headers.get('retry-after')), MAX_PAUSE_S);
    return new PlatformError(
      'rate_limited',
      message,
      seconds > 0 ? now + seconds * 1000 : undefined,
    );
  }
  if (status === 403) return new PlatformError('forbidden', message);
  return new PlatformError(status === 404 ? 'missing' : 'failed', message);
}

/** The one way out to a platform. Gives the body of a 2xx reply, or throws a PlatformError. */
export async function callPlatform(
  adapter: PlatformAdapter,
  request: PlatformRequest,
  { timeoutMs, now, stop, onReply }: CallOptions,
): Promise<Uint8Array[]> {
  stop?.throwIfAborted();
  const call = new AbortController();
  const abort = (): void => call.abort();
  const deadline = setTimeout(abort, timeoutMs);
  stop?.addEventListener('abort', abort);
  try {
    const response = await fetch(request.url, { ...toInit(request), signal: call.signal });
    onReply?.(response.headers);
    const chunks = await readBody(response);
    if (response.ok) return chunks;
    const refusal = { status: response.status, headers: response.headers, body: toJson(chunks) };
    throw adapter.diagnose?.(refusal, now()) ?? toError(request, refusal, now());
  } catch (error) {
    stop?.throwIfAborted();
    if (error instanceof PlatformError) throw error;
    throw new PlatformError('unreachable', call.signal.aborted ? 'timed out' : 'no connection');
  } finally {
    clearTimeout(deadline);
    stop?.removeEventListener('abort', abort);
  }
}
