import { haversineKm } from './sphere';

/** A route's points as recorded, in columns so that a million of them stay small. */
export class Track {
  readonly lat: number[] = [];
  readonly lon: number[] = [];
  /** NaN where the point has no height. */
  readonly eleM: number[] = [];
  /** Distance ridden up to each point. A gap between pieces adds none. */
  readonly km: number[] = [];
  /** The index at which each unbroken piece starts. */
  readonly pieceStarts: number[] = [];
  distanceKm = 0;
  private atGap = true;

  get size(): number {
    return this.lat.length;
  }

  /** The next point starts a new piece. */
  leaveGap(): void {
    this.atGap = true;
  }

  add(lat: number, lon: number, eleM: number): void {
    const last = this.size - 1;
    if (this.atGap) this.pieceStarts.push(last + 1);
    else this.distanceKm += haversineKm(this.lat[last]!, this.lon[last]!, lat, lon);
    this.atGap = false;
    this.lat.push(lat);
    this.lon.push(lon);
    this.eleM.push(eleM);
    this.km.push(this.distanceKm);
  }
}
