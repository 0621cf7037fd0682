import { haversineKm } from '../geometry/sphere';

const FIRST_CAPACITY = 1024;

function doubled(column: Float64Array): Float64Array {
  const larger = new Float64Array(2 * column.length);
  larger.set(column);
  return larger;
}

/** A route's points as recorded, in columns so that a million of them stay small. */
export class Track {
  /** How much of each column is in use. */
  size = 0;
  lat: Float64Array = new Float64Array(FIRST_CAPACITY);
  lon: Float64Array = new Float64Array(FIRST_CAPACITY);
  /** NaN where the point has no height. */
  eleM: Float64Array = new Float64Array(FIRST_CAPACITY);
  /** Distance ridden up to each point. A gap between pieces adds none. */
  km: Float64Array = new Float64Array(FIRST_CAPACITY);
  /** The index at which each unbroken piece starts. */
  readonly pieceStarts: number[] = [];
  distanceKm = 0;
  private atGap = true;

  /** The next point starts a new piece. */
  leaveGap(): void {
    this.atGap = true;
  }

  add(lat: number, lon: number, eleM: number): void {
    const index = this.size++;
    if (index === this.lat.length) {
      this.lat = doubled(this.lat);
      this.lon = doubled(this.lon);
      this.eleM = doubled(this.eleM);
      this.km = doubled(this.km);
    }
    if (this.atGap) this.pieceStarts.push(index);
    else this.distanceKm += haversineKm(this.lat[index - 1]!, this.lon[index - 1]!, lat, lon);
    this.atGap = false;
    this.lat[index] = lat;
    this.lon[index] = lon;
    this.eleM[index] = eleM;
    this.km[index] = this.distanceKm;
  }
}
