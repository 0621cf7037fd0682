import { errorBodySchema } from '@cwg/contracts';
import { onlineManager } from '@tanstack/react-query';
import axios, { type AxiosRequestConfig, type AxiosResponse } from 'axios';
import type { z } from 'zod';
import { strings } from '@/localization/strings';
import { Failure } from './failure';
import { SERVER_ADDRESS } from './server-address';

export const TIMEOUT_MS = 15_000;
const NOT_MODIFIED = 304;

const client = axios.create({ baseURL: SERVER_ADDRESS, validateStatus: null });

interface Caller {
  token: string | null;
  onRevoked?(): void;
}

let rider: Caller = { token: null };
/** By address, the last answer that came with an ETag. A long list that is unchanged is not sent again. */
const tagged = new Map<string, { etag: string; data: unknown }>();

export function authorizeCalls(next: Caller): void {
  rider = next;
  tagged.clear();
}

function unanswered(code: 'offline' | 'timeout' | 'server'): Failure {
  onlineManager.setOnline(false);
  return new Failure(code, strings.failures[code]);
}

async function exchange({
  timeout = TIMEOUT_MS,
  ...request
}: AxiosRequestConfig): Promise<AxiosResponse<unknown>> {
  // Our own timer, since Android reports its timeout as a network error.
  const deadline = new AbortController();
  const timer = setTimeout(() => deadline.abort(), timeout);
  try {
    return await client({ ...request, signal: deadline.signal });
  } catch {
    throw unanswered(deadline.signal.aborted ? 'timeout' : 'offline');
  } finally {
    clearTimeout(timer);
  }
}

/** Calls as the signed-in rider, unless `caller` says otherwise. */
export async function send(request: AxiosRequestConfig, caller?: Caller): Promise<unknown> {
  const sentAs = caller ?? rider;
  const address = `${request.method ?? 'get'} ${client.getUri(request)}`;
  const known = tagged.get(address);
  const headers = {
    ...request.headers,
    Authorization: sentAs.token ? `Bearer ${sentAs.token}` : undefined,
    'If-None-Match': known?.etag,
  };
  const answer = await exchange({ ...request, headers }).finally(() => {
    // The outcome for a rider who has since signed out must not reach the stores or the cache.
    if (!caller && sentAs.token && sentAs !== rider) {
      throw new Failure('unauthorized', strings.failures.signedOut);
    }
  });

  const { status, data } = answer;
  if (status === NOT_MODIFIED && known) return known.data;
  if (status < 300) {
    if (answer.headers.etag) tagged.set(address, { etag: answer.headers.etag, data });
    return data;
  }
  const refusal = errorBodySchema.safeParse(data).data?.error;
  if (!refusal) throw unanswered('server');
  if (refusal.code === 'unauthorized') sentAs.onRevoked?.();
  throw new Failure(refusal.code, refusal.message);
}

export async function fetchAs<Schema extends z.ZodTypeAny>(
  schema: Schema,
  request: AxiosRequestConfig,
): Promise<z.infer<Schema>> {
  const answer = schema.safeParse(await send(request));
  if (!answer.success) throw new Failure('server', strings.failures.server);
  return answer.data;
}
