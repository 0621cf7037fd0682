import { HOUR_MS } from '@cwg/contracts';

export function wholeHours(from: number, to: number): number[] {
  const hours = [];
  for (let hour = Math.ceil(from / HOUR_MS) * HOUR_MS; hour <= to; hour += HOUR_MS)
    hours.push(hour);
  return hours;
}
