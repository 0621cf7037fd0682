import type { Track } from '@cwg/advice';
import type { Visibility } from '@cwg/contracts';
import type { z } from 'zod';
import type { PlatformError } from '../platform-error';

/** Reads a piece of a platform's reply. */
export type Reader<Value> = z.ZodType<Value, z.ZodTypeDef, unknown>;

/** Our registration with a platform, from the settings. */
export interface Client {
  clientId: string;
  clientSecret: string;
  authUrl: string;
  apiUrl: string;
}

export interface Tokens {
  access: string;
  refresh: string | null;
  /** Epoch milliseconds. */
  expiresAt: number | null;
}

export type Grant =
  | { grant_type: 'authorization_code'; code: string; redirect_uri: string }
  | { grant_type: 'refresh_token'; refresh_token: string };

export interface PlatformRequest {
  method: 'GET' | 'POST' | 'DELETE';
  url: string;
  bearer?: string;
  basic?: Client;
  accept?: string;
  form?: Record<string, string>;
  json?: Record<string, string>;
}

export interface Refusal {
  status: number;
  headers: Headers;
  body: unknown;
}

/** A platform's API as one athlete. A target is a path under the base URL, or a link from a reply. */
export interface AthleteApi {
  athleteId: string;
  json<Value>(target: string, reader: Reader<Value>): Promise<Value>;
  gpx(target: string): Promise<Track>;
}

export interface ListedRoute {
  externalId: string;
  name: string;
  visibility: Visibility;
  /** Changes whenever the geometry may have. */
  version: string;
  /** Null when the detail shows that the route is not for cycling. */
  fetchTrack(api: AthleteApi): Promise<Track | null>;
}

export interface ListedRide {
  externalId: string;
  routeExternalId?: string | null;
  visibility: Visibility;
  /** Epoch milliseconds. */
  startedAt: number;
  movingS: number;
  distanceM: number;
}

/** The part of a listing that is asked for. An adapter may give more. */
export interface Span {
  /** Epoch milliseconds: only rides that started later. Null for everything. */
  since: number | null;
  /** Pages that were read before a pause. */
  skipPages: number;
}

export interface Listing<Item> {
  pages(api: AthleteApi, span: Span): AsyncIterable<unknown[]>;
  /** False for what we do not import, whose other fields then do not matter. */
  wanted: Reader<boolean>;
  item: Reader<Item>;
  /** What the granted scopes allow. Left out where the platform has no narrower scope. */
  access?(scopes: string[]): 'all' | 'shared' | 'none';
}

/** What is left of limits on all our riders together, per quarter of an hour and per UTC day. */
export interface Usage extends Record<'quarter' | 'day', { limit: number; left: number }> {
  /** Epoch milliseconds, by the platform's clock. */
  at: number;
}

/** How a platform tells us that an athlete has revoked our access. */
export interface Webhook {
  listRequest(client: Client): PlatformRequest;
  subscriptions: Reader<{ id: string; url: string }[]>;
  subscribeRequest(client: Client, url: string, token: string): PlatformRequest;
  cancelRequest(client: Client, id: string): PlatformRequest;
  /** The answer to the platform's check of a new subscription, if it carries our token. */
  echo(query: Record<string, string>, token: string): object | undefined;
  /** Fails on every other kind of event. */
  revokedAthlete: Reader<string>;
}

/** All that differs from one platform to the next. */
export interface PlatformAdapter {
  /** Names the platform in the API and, in capitals, in its settings. */
  id: string;
  name: string;
  /** The words that its terms ask for beside its data. */
  credit?: string;
  defaults: Pick<Client, 'authUrl' | 'apiUrl'>;
  authorize: { path: string; params: Record<string, string> };
  tokenRequest(client: Client, grant: Grant): PlatformRequest;
  /** Finds the athlete's id in the reply to a code. */
  athleteId: Reader<string>;
  revokeRequest(client: Client, tokens: Tokens): PlatformRequest;
  /** The media type of its JSON, where that is not `application/json`. */
  accept?: string;
  routes: Listing<ListedRoute>;
  rides: Listing<ListedRide>;
  /** Reads a refusal whose status alone would mislead. */
  diagnose?(refusal: Refusal, now: number): PlatformError | undefined;
  /** Reads a reply's headers, where all our riders share one allowance. */
  usage?(headers: Headers, now: number): Usage | undefined;
  webhook?: Webhook;
}
