import { ApiError } from '../http/api-error';

const MB = 1024 * 1024;

export const TRANSFER_LIMITS = {
  perRider: 4,
  /** Memory that large transfers may hold. One rider's share leaves most of it to the others. */
  riderBytes: 64 * MB,
  serverBytes: 192 * MB,
  /** A smaller one never waits for other riders. */
  largeBytes: 2 * MB,
  /** A transfer that moves less than this in this time gives way to one that waits. */
  stall: { bytes: 32 * 1024, ms: 10_000 },
  waitMs: 60_000,
};

export interface TransferRequest {
  userId: string;
  /** The most memory that it will hold. */
  bytes: number;
  /** Aborts when the caller has gone. */
  signal: AbortSignal;
  /** Closes the connection. */
  cutOff(): void;
}

export interface Transfer {
  /** Passes on what goes to or from the network, and so learns whether it moves. */
  watch<Chunk extends { length: number }>(chunks: AsyncIterable<Chunk>): AsyncIterable<Chunk>;
  end(): void;
}

interface Entry extends TransferRequest {
  stalled: boolean;
}

/** Bounds the uploads and downloads of points that are in memory at once. The rest wait, unread. */
export class Transfers {
  private readonly active = new Set<Entry>();
  private readonly waiting = new Map<Entry, () => void>();

  async begin(request: TransferRequest): Promise<Transfer> {
    const entry = { ...request, stalled: false };
    await this.admission(entry);
    return {
      watch: (chunks) => this.watched(entry, chunks),
      end: () => {
        this.active.delete(entry);
        this.admit();
      },
    };
  }

  private admission(entry: Entry): Promise<void> {
    return new Promise((resolve, reject) => {
      const giveUp = (): void => {
        clearTimeout(timer);
        this.waiting.delete(entry);
        reject(new ApiError('unavailable', 'The server is busy with large routes. Try again.', 10));
      };
      const timer = setTimeout(giveUp, TRANSFER_LIMITS.waitMs);
      if (entry.signal.aborted) return giveUp();
      entry.signal.addEventListener('abort', giveUp);
      this.waiting.set(entry, () => {
        clearTimeout(timer);
        resolve();
      });
      this.admit();
    });
  }

  /** The transfers that fill the limit which keeps this one out. None when there is room. */
  private inTheWayOf({ userId, bytes }: Entry): Entry[] {
    const { perRider, riderBytes, serverBytes, largeBytes } = TRANSFER_LIMITS;
    const total = (entries: Entry[]): number => entries.reduce((sum, e) => sum + e.bytes, bytes);
    const own = [...this.active].filter((entry) => entry.userId === userId);
    if (own.length >= perRider) return own;
    if (bytes < largeBytes) return [];
    if (total(own) > riderBytes) return own;
    const large = [...this.active].filter((entry) => entry.bytes >= largeBytes);
    return total(large) > serverBytes ? large : [];
  }

  private admit(): void {
    for (const [entry, start] of this.waiting) {
      let others = this.inTheWayOf(entry);
      for (let stalled; (stalled = others.find((other) => other.stalled));) {
        this.active.delete(stalled);
        stalled.cutOff();
        others = this.inTheWayOf(entry);
      }
      if (others.length > 0) continue;
      this.waiting.delete(entry);
      this.active.add(entry);
      start();
    }
  }

  private async *watched<Chunk extends { length: number }>(
    entry: Entry,
    chunks: AsyncIterable<Chunk>,
  ): AsyncIterable<Chunk> {
    const { bytes, ms } = TRANSFER_LIMITS.stall;
    const stall = (): void => {
      entry.stalled = true;
      this.admit();
    };
    const timer = setTimeout(stall, ms).unref();
    let moved = 0;
    try {
      for await (const chunk of chunks) {
        moved += chunk.length;
        if (moved >= bytes) {
          [moved, entry.stalled] = [0, false];
          timer.refresh();
        }
        yield chunk;
      }
    } finally {
      clearTimeout(timer);
      entry.stalled = false;
    }
  }
}
