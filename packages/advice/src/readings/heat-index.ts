/**
 * The US National Weather Service's heat index: Steadman's simple formula, and from 80 °F the
 * Rothfusz regression with its two adjustments.
 */
export function heatIndexC(tempC: number, humidity: number): number {
  const t = tempC * 1.8 + 32;
  let index = 0.5 * (t + 61 + (t - 68) * 1.2 + humidity * 0.094);
  if ((index + t) / 2 >= 80) {
    index =
      -42.379 +
      2.04901523 * t +
      (10.14333127 - 0.22475541 * t + 0.00122874 * t * t) * humidity -
      0.00683783 * t * t +
      (-0.05481717 + 0.00085282 * t - 0.00000199 * t * t) * humidity * humidity;
    if (humidity < 13 && t >= 80 && t <= 112) {
      index -= ((13 - humidity) / 4) * Math.sqrt((17 - Math.abs(t - 95)) / 17);
    } else if (humidity > 85 && t >= 80 && t <= 87) {
      index += ((humidity - 85) / 10) * ((87 - t) / 5);
    }
  }
  return (index - 32) / 1.8;
}
