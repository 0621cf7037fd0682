import { DAY_MS, MINUTE_MS, type Units } from '@cwg/contracts';
import moment from 'moment';
import { WIND } from '../cautions/weather-hazards';
import { RAIN } from '../readings/rain';
import { round } from '../round';

interface Unit {
  label: string;
  scale: number;
  zero?: number;
  decimals?: number;
}

const UNITS = {
  metric: {
    temperature: { label: '°C', scale: 1 },
    temperatureChange: { label: '°C', scale: 1 },
    speed: { label: 'km/h', scale: 1 },
    wind: { label: 'km/h', scale: 1 },
    distance: { label: 'km', scale: 1 },
    height: { label: 'm', scale: 1 },
    rain: { label: 'mm/h', scale: 1, decimals: 1 },
  },
  imperial: {
    temperature: { label: '°F', scale: 1.8, zero: 32 },
    temperatureChange: { label: '°F', scale: 1.8 },
    speed: { label: 'mph', scale: 1 / 1.609344 },
    wind: { label: 'mph', scale: 1 / 1.609344 },
    distance: { label: 'mi', scale: 1 / 1.609344 },
    height: { label: 'ft', scale: 1 / 0.3048 },
    rain: { label: 'in/h', scale: 1 / 25.4, decimals: 2 },
  },
} satisfies Record<Units, Record<string, Unit>>;

export type Quantity = keyof typeof UNITS.metric;

/** A value short of one of these, or above none at all, is never rounded to look like it. */
const LINES: Partial<Record<Quantity, readonly number[]>> = {
  rain: [0, RAIN.wetMmH, RAIN.downpourMmH, RAIN.heavyMmH],
  wind: Object.values(WIND),
};
const MOST_DECIMALS = 4;

export interface FigureStyle {
  units: Units;
  clock24: boolean;
  /** How far the clock on show is ahead of UTC at an epoch time. */
  utcOffsetMin(time: number): number;
  /** The ride's start. Times on another day name their weekday. */
  startAt?: string;
}

/** Turns metric values and instants into what a rider reads. */
export class Figures {
  constructor(private readonly style: FigureStyle) {}

  private unit(quantity: Quantity): Unit {
    return UNITS[this.style.units][quantity];
  }

  label(quantity: Quantity): string {
    return this.unit(quantity).label;
  }

  fromMetric(quantity: Quantity, metric: number): number {
    const { scale, zero = 0 } = this.unit(quantity);
    return metric * scale + zero;
  }

  toMetric(quantity: Quantity, value: number): number {
    const { scale, zero = 0 } = this.unit(quantity);
    return (value - zero) / scale;
  }

  /** The number alone, in the rider's units. */
  bare(quantity: Quantity, metric: number, decimals = this.unit(quantity).decimals ?? 0): string {
    const shown = (value: number): number => round(this.fromMetric(quantity, value), decimals);
    const hides = (line: number): boolean =>
      (line === 0 ? metric > 0 : metric < line) && shown(metric) === shown(line);
    if (decimals < MOST_DECIMALS && LINES[quantity]?.some(hides)) {
      return this.bare(quantity, metric, decimals + 1);
    }
    return String(shown(metric)).replace('-', '−');
  }

  of(quantity: Quantity, metric: number, decimals?: number): string {
    return `${this.bare(quantity, metric, decimals)} ${this.label(quantity)}`;
  }

  /** The word before a distance that names a place, as in "km 20". */
  get marker(): string {
    return this.style.units === 'metric' ? 'km' : 'mile';
  }

  place(km: number, decimals?: number): string {
    return `${this.marker} ${this.bare('distance', km, decimals)}`;
  }

  isStart(instant: string): boolean {
    return instant === this.style.startAt;
  }

  /** The instant as if the clock on show were UTC. */
  private wallClock(instant: string): number {
    const time = Date.parse(instant);
    return time + this.style.utcOffsetMin(time) * MINUTE_MS;
  }

  clockTime(instant: string): string {
    const time = new Date(this.wallClock(instant));
    const [hours, minutes] = [time.getUTCHours(), String(time.getUTCMinutes()).padStart(2, '0')];
    return this.style.clock24
      ? `${String(hours).padStart(2, '0')}:${minutes}`
      : `${hours % 12 || 12}:${minutes} ${hours < 12 ? 'AM' : 'PM'}`;
  }

  /** The calendar day on the clock on show, as a moment format gives it. */
  day(instant: string, format: string): string {
    return moment.utc(this.wallClock(instant)).format(format);
  }

  /** How many calendar days one instant is after another. */
  daysBetween(from: string, to: string): number {
    return Math.floor(this.wallClock(to) / DAY_MS) - Math.floor(this.wallClock(from) / DAY_MS);
  }

  /** A time of the ride, with its weekday if that is not the start's. */
  time(instant: string): string {
    const sameDay = this.daysBetween(this.style.startAt ?? instant, instant) === 0;
    return sameDay
      ? this.clockTime(instant)
      : `${this.clockTime(instant)} ${this.day(instant, 'ddd')}`;
  }
}
