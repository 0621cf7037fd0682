import type { Track } from '@cwg/advice';
import { instantOf } from '@cwg/contracts';
import { Readable } from 'node:stream';
import { ApiError } from '../../http/api-error';
import { readGpx } from '../../routes/gpx/read-gpx';
import type { Services } from '../../services';
import type { AthleteApi, PlatformRequest, Reader, Tokens, Usage } from '../adapters/adapter';
import { refreshTokens } from '../oauth';
import { isFault, PlatformError } from '../platform-error';
import { callPlatform, parseReply } from '../platform-http';
import type { Platform } from '../platform-settings';
import { discardTokens } from '../revocations';
import { endOf, recordUsage, spendRead } from './allowance';
import { LeaseLost, type Lease } from './lease';

export const CALL_TIMEOUT_MS = 20_000;
const REFRESH_AHEAD_MS = 60_000;

/** A refresh failed for now, so every further call of this sync would. */
export class RefreshFailed extends Error {
  constructor(override readonly cause: PlatformError) {
    super();
  }
}

/** Calls a platform for the holder of a lease, who alone may refresh the connection's tokens. */
export class LeasedApi implements AthleteApi {
  readonly athleteId: string;
  private sealed: string;
  private tally: { reads_day: string | null; reads: number };

  constructor(
    private readonly services: Services,
    private readonly platform: Platform,
    private readonly lease: Lease,
  ) {
    this.athleteId = lease.connection.athlete_id;
    this.sealed = lease.connection.tokens!;
    this.tally = lease.connection;
  }

  async json<Value>(target: string, reader: Reader<Value>): Promise<Value> {
    return parseReply(reader, await this.get(target, this.platform.adapter.accept));
  }

  async gpx(target: string): Promise<Track> {
    const body = await this.get(target, '*/*');
    try {
      return (await readGpx(Readable.from(body))).track;
    } catch (error) {
      // The reader's own message can quote a coordinate.
      throw error instanceof ApiError ? new PlatformError('failed', 'unreadable GPX') : error;
    }
  }

  /** Throws RefreshFailed if the platform no longer lets us in. A refresh costs no read. */
  async proveAccess(): Promise<void> {
    const refreshToken = this.services.platforms.vault.open<Tokens>(this.sealed)?.refresh;
    if (refreshToken) await this.refresh(refreshToken);
  }

  private resolve(target: string): string {
    const { apiUrl } = this.platform.client;
    const url = target.startsWith('/') ? apiUrl + target : target;
    if (URL.canParse(url) && new URL(url).origin === new URL(apiUrl).origin) return url;
    throw new PlatformError('failed', 'link to another origin');
  }

  private async countRead(): Promise<void> {
    const { db, now } = this.services;
    const reads_day = instantOf(endOf('day', now()));
    const reads = reads_day === this.tally.reads_day ? this.tally.reads + 1 : 1;
    await spendRead(db, this.platform.adapter.id, reads, now());
    this.tally = { reads_day, reads };
  }

  private async read(request: PlatformRequest): Promise<Uint8Array[]> {
    const { db, now, platforms } = this.services;
    const { adapter } = this.platform;
    if (adapter.usage) await this.countRead();
    await this.lease.renew({ reads_day: this.tally.reads_day, reads: this.tally.reads });
    let usage: Usage | undefined;
    try {
      return await callPlatform(adapter, request, {
        timeoutMs: CALL_TIMEOUT_MS,
        now,
        stop: platforms.background.stop,
        onReply: (headers) => (usage = adapter.usage?.(headers, now())),
      });
    } finally {
      if (usage) await recordUsage(db, adapter.id, usage);
    }
  }

  private async get(target: string, accept: string | undefined): Promise<Uint8Array[]> {
    const { now, platforms } = this.services;
    const url = this.resolve(target);
    const call = ({ access }: Tokens): Promise<Uint8Array[]> =>
      this.read({ method: 'GET', url, bearer: access, accept });

    const tokens = platforms.vault.open<Tokens>(this.sealed);
    if (!tokens) throw new PlatformError('unauthorized', 'tokens sealed under another key');
    const { refresh, expiresAt } = tokens;
    if (!refresh) return call(tokens);
    if (expiresAt === null || expiresAt > now() + REFRESH_AHEAD_MS) {
      try {
        return await call(tokens);
      } catch (error) {
        if (!isFault(error, 'unauthorized')) throw error;
      }
    }
    return call(await this.refresh(refresh));
  }

  private async refresh(refreshToken: string): Promise<Tokens> {
    const { db, now, platforms } = this.services;
    const { id, platform } = this.lease.connection;
    platforms.background.stop.throwIfAborted();
    await this.lease.renew();
    const tokens = await refreshTokens(this.platform, refreshToken, now).catch((error: unknown) => {
      throw error instanceof PlatformError ? new RefreshFailed(error) : error;
    });

    // Stored whether or not the lease still holds: the old pair may have died with this call.
    const sealed = platforms.vault.seal(tokens);
    const { numUpdatedRows } = await db
      .updateTable('connections')
      .set({ tokens: sealed })
      .where('id', '=', id)
      .where('tokens', '=', this.sealed)
      .executeTakeFirst();
    if (numUpdatedRows === 0n) {
      await discardTokens(this.services, { platform, athleteId: this.athleteId }, tokens);
      throw new LeaseLost();
    }
    this.sealed = sealed;
    return tokens;
  }
}
