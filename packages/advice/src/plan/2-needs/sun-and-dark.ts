import { instantOf } from '@cwg/contracts';
import { SUN } from '../../garments/thresholds';
import { darkMinutes } from '../../readings/darkness';
import { highest } from '../../readings/extremes';
import { minutesWhere, type LegReadings } from '../../readings/leg-readings';
import { sunCover } from '../1-core-list/core-list';
import { whenOn, type Day } from '../day';
import { needFor, type Need } from './need';

export const MIST = { humidityPct: 98, windBelowKmh: 8 } as const;
const REFLECTIVE_AFTER_MIN = 60;

type Accessory = Pick<Need, 'garment' | 'cause' | 'remark'>;

function sun({ readings, stretches }: LegReadings): Accessory[] {
  const strong = sunCover(readings);
  if (strong.length > 0) return strong;
  const exposedMin = minutesWhere(stretches, ({ uvIndex }) => uvIndex >= SUN.moderateUv);
  if (exposedMin < SUN.longExposureMin) return [];
  const { time, uvIndex } = highest(readings, (reading) => reading.uvIndex);
  return [{ garment: 'sunscreen', cause: { kind: 'long-sun', at: instantOf(time), uvIndex } }];
}

function lights({ dark, readings, leg }: LegReadings): Accessory[] {
  if (dark[0]) {
    const until = dark[0].until < leg.finishAt ? instantOf(dark[0].until) : null;
    const cause = { kind: 'dark', from: instantOf(dark[0].from), until } as const;
    const isLong = darkMinutes(dark, leg) > REFLECTIVE_AFTER_MIN;
    return [{ garment: 'lights', cause, remark: isLong ? { kind: 'reflective' } : undefined }];
  }
  const mist = readings.find(
    ({ humidityPct, windKmh }) =>
      (humidityPct ?? 0) >= MIST.humidityPct && windKmh < MIST.windBelowKmh,
  );
  return mist ? [{ garment: 'lights', cause: { kind: 'mist', at: instantOf(mist.time) } }] : [];
}

export function sunAndDarkNeeds(day: Day, leg: number): Need[] {
  const readings = day.legs[leg]!;
  return [...sun(readings), ...lights(readings)].map(({ garment, cause, remark }) =>
    needFor(garment, { role: 'layer', leg, when: whenOn(day, leg, () => true), cause, remark }),
  );
}
