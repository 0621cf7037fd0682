import { queryOptions, replaceEqualDeep, useQueries } from '@tanstack/react-query';
import type { Shelf } from './cache';
import { asFailure, type Failure } from './failure';
import { queryClient, RIDER } from './query-client';
import { riderStore } from './rider-store';

interface Source<Value> {
  name: string;
  shelf: Shelf<Value>;
  /** A long load may `show` what it has so far. */
  load(show: (soFar: Value) => void): Promise<Value>;
}

/**
 * The device's copy of something that the server holds: kept in zustand, saved for offline, and
 * refreshed by every page that lists it in `shows`. Null until the cache or the server has spoken.
 */
export class ServerCopy<Value> {
  private readonly useStore = riderStore<{ value: Value | null }>({ value: null });
  /** Rises with each change, so that an answer which set out before it cannot undo it. */
  private revision = 0;
  /** Whether a load that is under way began too early to be the last word. */
  private overtaken = false;
  readonly query;

  constructor(private readonly source: Source<Value>) {
    this.query = queryOptions({
      queryKey: [RIDER, source.name],
      queryFn: () => this.load(),
      // With no data a query forgets its error at each retry, and the notice would flicker.
      initialData: true,
    });
  }

  get value(): Value | null {
    return this.useStore.getState().value;
  }

  /** A hook. As with zustand, `select` must not build a new object on each call. */
  readonly use = <Part = Value | null>(select?: (value: Value | null) => Part): Part =>
    this.useStore(({ value }) => (select ? select(value) : (value as Part)));

  async restore(): Promise<void> {
    this.useStore.setState({ value: (await this.source.shelf.read()) ?? null });
  }

  /** Takes in the server's answer to one of the rider's own actions. */
  change(update: (value: Value | null) => Value | null): void {
    this.revision++;
    this.overtaken = true;
    const value = update(this.value);
    if (value !== null) this.keep(value);
  }

  /** Reads what the server holds as of now, or throws. */
  async reread(): Promise<Value> {
    this.overtaken = true;
    await queryClient.query(this.query);
    return this.value!;
  }

  /** As `reread`, but a failure is left for the pages to show. */
  async refresh(): Promise<void> {
    await this.reread().catch(() => undefined);
  }

  private keep(value: Value): void {
    this.useStore.setState({ value });
    this.source.shelf.write(value);
  }

  private async load(): Promise<boolean> {
    const askedAt = this.revision;
    this.overtaken = false;
    const show = (value: Value): void => {
      const differs = replaceEqualDeep(this.value, value) !== this.value;
      if (askedAt === this.revision && differs) this.keep(value);
    };
    show(await this.source.load(show));
    return !this.overtaken || this.load();
  }
}

export type AnyCopy = Pick<ServerCopy<unknown>, 'query' | 'use' | 'refresh' | 'restore'>;

export function refreshAll(copies: readonly AnyCopy[]): Promise<unknown> {
  return Promise.all(copies.map((copy) => copy.refresh()));
}

/** Refreshes the copies whenever `watching` begins, the app returns or the server is back. */
export function useRefreshing(
  copies: readonly AnyCopy[],
  watching = true,
): { busy: boolean; failure: Failure | null } {
  return useQueries({
    queries: copies.map(({ query }) => query),
    subscribed: watching,
    combine: (results) => {
      const error = results.find((result) => result.error)?.error;
      return {
        busy: results.some(({ isFetching }) => isFetching),
        failure: error ? asFailure(error) : null,
      };
    },
  });
}
