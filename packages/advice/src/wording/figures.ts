import { MINUTE_MS, type Units } from '@cwg/contracts';
import moment, { type Moment } from 'moment';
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
    distance: { label: 'km', scale: 1 },
    height: { label: 'm', scale: 1 },
    rain: { label: 'mm/h', scale: 1, decimals: 1 },
  },
  imperial: {
    temperature: { label: '°F', scale: 1.8, zero: 32 },
    temperatureChange: { label: '°F', scale: 1.8 },
    speed: { label: 'mph', scale: 1 / 1.609344 },
    distance: { label: 'mi', scale: 1 / 1.609344 },
    height: { label: 'ft', scale: 1 / 0.3048 },
    rain: { label: 'in/h', scale: 1 / 25.4, decimals: 2 },
  },
} satisfies Record<Units, Record<string, Unit>>;

export type Quantity = keyof typeof UNITS.metric;

export interface FigureStyle {
  units: Units;
  clock24: boolean;
  /** How far the rider's clock is ahead of UTC at an epoch time. */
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
  bare(quantity: Quantity, metric: number, decimals = this.unit(quantity).decimals): string {
    return String(round(this.fromMetric(quantity, metric), decimals)).replace('-', '−');
  }

  of(quantity: Quantity, metric: number, decimals?: number): string {
    return `${this.bare(quantity, metric, decimals)} ${this.label(quantity)}`;
  }

  isStart(instant: string): boolean {
    return instant === this.style.startAt;
  }

  private wallClock(instant: string): Moment {
    const time = Date.parse(instant);
    return moment.utc(time + this.style.utcOffsetMin(time) * MINUTE_MS);
  }

  clockTime(instant: string): string {
    return this.wallClock(instant).format(this.style.clock24 ? 'HH:mm' : 'h:mm A');
  }

  /** A time of the ride, with its weekday if that is not the start's. */
  time(instant: string): string {
    const time = this.wallClock(instant);
    const start = this.wallClock(this.style.startAt ?? instant);
    const sameDay = time.date() === start.date() && time.month() === start.month();
    return sameDay ? this.clockTime(instant) : `${this.clockTime(instant)} ${time.format('ddd')}`;
  }
}
