export const HOUR_MS = 3_600_000;
/** A Wednesday, at 08:00 on the routes. */
export const RECORDED_AT = Date.parse('2026-10-07T06:00:00Z');

const hourAt = (hour) => new Date(RECORDED_AT + hour * HOUR_MS).toISOString();
const byTheHour = (first, tempsC) =>
  tempsC.map((tempC, index) => ({ from: hourAt(first + index), tempC }));

/** The rides that 0.1.0 forecast. `hour` counts from RECORDED_AT; `weather` changes a mild day. */
export const DAYS = {
  mild: { route: 'flat', hour: 3, weather: { tempC: 20 } },
  cold: { route: 'flat', hour: 2, effort: 'easy', weather: { tempC: 2, windKmh: 20 } },
  frostbite: { route: 'flat', hour: 26, weather: { tempC: -20, windKmh: 25 } },
  rain: {
    route: 'flat',
    hour: 4,
    weather: { tempC: 9, overrides: [{ from: hourAt(5), precipProbPct: 80, precipMmH: 2.5 }] },
  },
  chanceOfRain: { route: 'flat', hour: 28, weather: { tempC: 17, precipProbPct: 30 } },
  drizzle: { route: 'flat', hour: 29, weather: { tempC: 6, precipProbPct: 70, precipMmH: 0.3 } },
  descents: { route: 'hilly', hour: 3, effort: 'hard', weather: { tempC: 16, elevationM: 400 } },
  warming: {
    route: 'hilly',
    hour: 49,
    durationMin: 240,
    direction: 'reverse',
    weather: { overrides: byTheHour(48, [3, 3, 8, 13, 17, 20]) },
  },
  dark: { route: 'hilly', hour: 10, weather: { overrides: byTheHour(9, [18, 17, 12, 7, 5]) } },
  sunAndHeat: { route: 'flat', hour: 53, weather: { tempC: 34, uvIndex: 8 } },
  crosswind: { route: 'hilly', hour: 76, joinKm: 12, weather: { windKmh: 45, windFromDeg: 270 } },
  substitutes: { route: 'partialHilly', hour: 3, effort: 'easy', weather: { tempC: 4 } },
  zeroHeights: { route: 'zeroHeights', hour: 5, weather: { tempC: 8, elevationM: 1500 } },
  onDeletedRoute: { route: 'deleted', hour: 6, weather: { tempC: 11 } },
  onSyncedRoute: { route: 'synced', hour: 27, weather: { tempC: 12 } },
};
