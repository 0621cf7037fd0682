import { capitalised, inWords, startsInPocket, type Figures } from '@cwg/advice';
import type { Change } from '@cwg/contracts';
import { garmentList } from '@/localization/garments';
import { strings } from '@/localization/strings';

const words = strings.wear;

export interface StopView {
  at: string;
  /** Where, and then when. */
  heading: string;
  lines: string[];
  /** Quieter than the lines. */
  notes: string[];
}

function itemsOf(changes: readonly Change[]): string[] {
  return [...new Set(changes.map(({ item }) => item))];
}

function headingOf({ km, at, landmark, rideHome }: Change, figures: Figures): string {
  const marker = figures.place(km);
  const place = landmark ? words.landmarks[landmark](marker) : capitalised(marker);
  const where = !rideHome ? place : km === 0 ? words.beforeRideHome : words.onRideHome(place);
  return `${where} · ${figures.time(at)}`;
}

function stopAt(here: readonly Change[], figures: Figures): StopView {
  const lines = (['off', 'on'] as const).flatMap((action) => {
    const items = itemsOf(here.filter((change) => change.action === action));
    return items.length > 0 ? words.stop[action](garmentList(items)) : [];
  });
  return { at: here[0]!.at, heading: headingOf(here[0]!, figures), lines, notes: [] };
}

function isWornAt(item: string, at: string, changes: readonly Change[]): boolean {
  const last = changes.findLast((change) => change.item === item && change.at <= at);
  return last ? last.action === 'on' : !startsInPocket(item, changes);
}

function comesOffAtBottom(on: Change, changes: readonly Change[]): boolean {
  return (
    !on.staysOn && !!changes.find(({ item, at }) => item === on.item && at > on.at)?.forDescent
  );
}

/** All the descents of a leg as one instruction. `ons` are the changes at their tops. */
function descents(ons: readonly Change[], changes: readonly Change[], figures: Figures): StopView {
  const tops = ons.filter((change, index) => change.at !== ons[index - 1]?.at);
  const placesOf = (some: readonly Change[]): string =>
    `${figures.marker} ${inWords(some.map(({ km }) => figures.bare('distance', km)))}`;
  const kit = itemsOf(ons);
  const instruction = tops.length > 1 ? words.forEachDescent : words.forOneDescent;

  const exceptions = new Map<string, string[]>();
  for (const item of kit) {
    const wornAt = tops.filter(({ at }) => isWornAt(item, at, changes));
    const places = placesOf(wornAt);
    if (wornAt.length < tops.length)
      exceptions.set(places, [...(exceptions.get(places) ?? []), item]);
  }
  const keptOn = tops.flatMap((top) => {
    const kept = itemsOf(ons.filter((on) => on.at === top.at && on.staysOn));
    if (kept.length === 0) return [];
    const items = garmentList(kept);
    return tops.length > 1 ? words.keepOnAfter(items, figures.place(top.km)) : words.keepOn(items);
  });
  const isOnAlready = (item: string, { at }: Change): boolean =>
    isWornAt(item, at, changes) && !ons.some((on) => on.item === item && on.at === at);
  const someOnAlready = tops.some((top) => kit.some((item) => isOnAlready(item, top)));
  const atBottom = someOnAlready ? words.onlyAddedOffAtBottom : words.offAtBottom;
  return {
    at: tops[0]!.at,
    heading: tops[0]!.rideHome ? words.descentsHome : words.descents,
    lines: [instruction(capitalised(garmentList(kit)), placesOf(tops))],
    notes: [
      ...[...exceptions].map(([places, items]) =>
        words.onlyAt(capitalised(garmentList(items)), places),
      ),
      ...(ons.some((on) => comesOffAtBottom(on, changes)) ? [atBottom] : []),
      ...keptOn,
    ],
  };
}

/** What changes on the way, in ride order. */
export function stopsView(all: readonly Change[], figures: Figures): StopView[] {
  const changes = all.filter(({ ifRain }) => !ifRain);
  // The instruction takes off only what it put on at that descent's top. The rest is a stop.
  const isInstructed = (change: Change): boolean => {
    if (!change.forDescent) return false;
    const before = changes.findLast(({ item, at }) => item === change.item && at < change.at);
    return change.action === 'on' || (!!before?.forDescent && !before.staysOn);
  };
  const others = changes.filter((change) => !isInstructed(change));
  const stops = [...new Set(others.map(({ at }) => at))].map((time) =>
    stopAt(
      others.filter(({ at }) => at === time),
      figures,
    ),
  );
  const instructions = [false, true].flatMap((isHome) => {
    const ons = changes.filter(
      (one) => one.forDescent && one.action === 'on' && !!one.rideHome === isHome,
    );
    return ons.length > 0 ? descents(ons, changes, figures) : [];
  });
  return [...instructions, ...stops].sort((a, b) => a.at.localeCompare(b.at));
}
