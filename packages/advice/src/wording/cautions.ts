import type { Avoided, Hazard } from '@cwg/contracts';
import type { Figures } from './figures';
import { garmentList } from './garment-names';

/** The US National Weather Service's "danger" band starts here. */
const DANGEROUS_HEAT_C = 39.4;

type Of<Kind> = Extract<Hazard, { kind: Kind }>;

function wind({ at, windKmh, gustKmh = 0, severe }: Of<'wind'>, figures: Figures): string {
  const gusts = gustKmh > windKmh ? `, gusting to ${figures.of('wind', gustKmh)},` : '';
  const blowing = `${figures.of('wind', windKmh)}${gusts} around ${figures.time(at)}`;
  return severe
    ? `Do not ride: the wind is ${blowing}, enough to blow you off the bike. Pick another time.`
    : `Strong wind of ${blowing}. Keep away from traffic and trees, and hold on at gaps.`;
}

function ice({ from, until, wet, frost }: Of<'ice'>, figures: Figures): string {
  const ending = until ? ` until ${figures.time(until)}` : '';
  const spell = figures.isStart(from)
    ? ending || ' all the way'
    : ` from ${figures.time(from)}${ending}`;
  if (wet && frost) {
    return `Black ice is likely${spell}, with a frost on top of rain or snow. Do not ride, or keep to gritted roads.`;
  }
  if (wet) return `Ice is likely on wet roads${spell}. Think twice, and keep to gritted roads.`;
  return `Ice is possible${spell}. Take care in shade and on bridges.`;
}

function heat({ at, tempC, heatIndexC = tempC }: Of<'heat'>, figures: Figures): string {
  const [air, index] = [tempC, heatIndexC].map((celsius) => figures.of('temperature', celsius));
  const humid = index === air ? '' : `, like ${index} with the humidity`;
  const advice =
    heatIndexC >= DANGEROUS_HEAT_C
      ? 'Heat stroke is a real risk: ride at a cooler time, or go easy and drink a bottle of water every half hour.'
      : 'Take extra water and ease off.';
  return `It reaches ${air} at ${figures.time(at)}${humid}. ${advice}`;
}

function lasting(minutes: number): string {
  const hours = Math.round(minutes / 60);
  return hours === 1 ? 'an hour' : `${hours} hours`;
}

function hazardInWords(hazard: Hazard, figures: Figures): string {
  switch (hazard.kind) {
    case 'wind':
      return wind(hazard, figures);
    case 'snow':
      return `Snow is likely from ${figures.time(hazard.at)}. Expect no grip: ride studded tyres, or go another way.`;
    case 'ice':
      return ice(hazard, figures);
    case 'frostbite':
      return `Frostbite risk: it feels like ${figures.of('temperature', hazard.feelsLikeC)} at ${figures.time(hazard.at)}. Cover all skin, or ride another day.`;
    case 'wet-cold':
      return `Wet for ${lasting(hazard.minutes)} in air down to ${figures.of('temperature', hazard.tempC)}, which can chill you badly. Keep moving, and turn back if you shiver.`;
    case 'heavy-rain':
      return `Heavy ${hazard.snow ? 'snow' : 'rain'} of ${figures.of('rain', hazard.precipMmH)} around ${figures.time(hazard.at)}. Brake early, and shelter if it thunders.`;
    case 'heat':
      return heat(hazard, figures);
    case 'crosswind':
      return `A crosswind of ${figures.of('wind', hazard.windKmh)} around ${figures.time(hazard.at)}. Hold on at gaps and on bridges.`;
    case 'longer-than-planned':
      return `With the climbs, expect to finish at about ${figures.time(hazard.finishAt)}, not ${figures.time(hazard.plannedAt)}. This list allows for that.`;
    case 'no-heights':
      return hazard.of === 'route'
        ? 'This route has no heights, so hills are not allowed for. Take a spare layer if it has any.'
        : 'This weather has no heights, so high ground may be colder than shown.';
    case 'missing-item':
      return `You have no ${garmentList(hazard.items, 'or')} for this ride. Borrow what you can, or change the plan.`;
    case 'old-forecast':
      return `The weather data is ${hazard.ageHours} hours old, so it may be off. Check the sky before you go.`;
  }
}

export function cautionFor(hazard: Hazard, rideHome: boolean, figures: Figures): string {
  return (rideHome ? 'Ride home: ' : '') + hazardInWords(hazard, figures);
}

const GAINS: Record<Avoided, string> = {
  rain: 'stay dry',
  'rain-gear': 'miss the worst of the rain',
  wind: 'miss the strong wind',
  snow: 'miss the snow',
  ice: 'miss the ice',
  frostbite: 'miss the worst of the cold',
  'wet-cold': 'spend less time wet and cold',
  'heavy-rain': 'miss the heaviest rain',
  heat: 'miss the worst of the heat',
  crosswind: 'miss the crosswind',
};

export function betterStartInWords(
  startAt: string,
  avoids: Avoided,
  bothWays: boolean,
  figures: Figures,
): string {
  const offer = `Leave at ${figures.time(startAt)} and you ${GAINS[avoids]}`;
  return bothWays ? `${offer} on the way out` : offer;
}
