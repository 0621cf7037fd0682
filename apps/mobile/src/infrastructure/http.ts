import { errorBodySchema } from '@cwg/contracts';
import axios, { type AxiosRequestConfig, type AxiosResponse } from 'axios';
import type { z } from 'zod';
import { create } from 'zustand';
import { strings } from '@/localization/strings';
import { Failure } from './failure';
import { SERVER_ADDRESS } from './server-address';

export const TIMEOUT_MS = 15_000;

const client = axios.create({
  baseURL: SERVER_ADDRESS,
  timeout: TIMEOUT_MS,
  validateStatus: null,
  transitional: { clarifyTimeoutError: true },
});

/** `offline` says whether the last call failed to reach the server. */
export const useNetwork = create(() => ({ offline: false }));

let bearer: { token: string; onRevoked(): void } | null = null;

export function authorizeCalls(next: typeof bearer): void {
  bearer = next;
}

async function exchange(request: AxiosRequestConfig): Promise<AxiosResponse<unknown>> {
  const Authorization = bearer ? `Bearer ${bearer.token}` : undefined;
  try {
    const response = await client({ ...request, headers: { ...request.headers, Authorization } });
    useNetwork.setState({ offline: false });
    return response;
  } catch (error) {
    if (axios.isAxiosError(error) && error.code === 'ETIMEDOUT') {
      throw new Failure('timeout', strings.failures.timeout);
    }
    useNetwork.setState({ offline: true });
    throw new Failure('offline', strings.failures.offline);
  }
}

export async function send(request: AxiosRequestConfig): Promise<unknown> {
  const sentAs = bearer;
  const { status, data } = await exchange(request).finally(() => {
    // The outcome for a rider who has since signed out must not reach the stores or the cache.
    if (sentAs && sentAs !== bearer) throw new Failure('unauthorized', strings.failures.signedOut);
  });
  if (status < 300) return data;

  const refusal = errorBodySchema.safeParse(data).data?.error;
  if (!refusal) throw new Failure('server', strings.failures.server);
  if (refusal.code === 'unauthorized') sentAs?.onRevoked();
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
