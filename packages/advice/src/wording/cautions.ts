import type { Hazard } from '@cwg/contracts';
import type { Figures } from './figures';
import { garmentName, inWords } from './garment-names';

function iceSpell({ from, until }: Extract<Hazard, { kind: 'ice' }>, figures: Figures): string {
  if (figures.isStart(from)) return until ? `until ${figures.time(until)}` : 'all the way';
  return until
    ? `from ${figures.time(from)} to ${figures.time(until)}`
    : `from ${figures.time(from)}`;
}

export function cautionFor(hazard: Hazard, figures: Figures): string {
  switch (hazard.kind) {
    case 'ice':
      return hazard.wet
        ? `Ice is likely on wet roads ${iceSpell(hazard, figures)}. Think twice about this ride.`
        : `Ice is possible ${iceSpell(hazard, figures)}. Take care in shade and on bridges.`;
    case 'frostbite':
      return `Frostbite risk: it feels like ${figures.of('temperature', hazard.feelsLikeC)} at ${figures.time(hazard.at)}. Cover all skin, or ride another day.`;
    case 'heat':
      return `It reaches ${figures.of('temperature', hazard.tempC)} at ${figures.time(hazard.at)}. Take extra water and ease off.`;
    case 'crosswind':
      return `A crosswind of ${figures.of('speed', hazard.windKmh)} around ${figures.time(hazard.at)}. Hold on at gaps and on bridges.`;
    case 'missing-item':
      return `You have no ${inWords(hazard.items.map(garmentName), 'or')} for this ride. Borrow what you can, or change the plan.`;
    case 'old-forecast':
      return `The weather data is ${hazard.ageHours} hours old, so it may be off.`;
  }
}
