import { setImmediate } from 'node:timers/promises';
import { Frame } from './frame';
import { TILE_NODES } from './grid-geometry';
import { Patch } from './patch';
import { neighbourhoodKm, rainChance } from './rain-chance';
import { timeOf, type Run } from './runs';
import { rateAt, type Blend } from './series';
import type { Timeline } from './timeline';
import { uvIndex } from './uv-index';
import { readValues, type WeatherField } from './weather-file';

const KELVIN_AT_0_C = 273.15;
const KMH_PER_MS = 3.6;

type Blender = (blend: Pick<Blend, 'terms'> | undefined) => Promise<Float32Array>;

/**
 * Works out the frames of some tiles at some hours. Each field is decoded once, cut down to the
 * tiles and dropped, so the size of the grid hardly adds to the memory held.
 */
export async function* buildFrames(
  run: Run,
  timeline: Timeline,
  tiles: readonly number[],
  hours: readonly number[],
): AsyncGenerator<{ tile: number; hour: number; frame: Frame }> {
  const marginKm = neighbourhoodKm(Math.max(...hours));
  const patches = tiles.map((tile) => new Patch(run.grid, tile, marginKm));
  const cuts = new Map<WeatherField, Float32Array[]>();

  async function cutsOf(field: WeatherField): Promise<Float32Array[]> {
    if (!cuts.has(field)) {
      const values = await readValues(field);
      cuts.set(
        field,
        patches.map((patch) => patch.cut(values)),
      );
    }
    return cuts.get(field)!;
  }

  for (const hour of hours) {
    for (const [index, patch] of patches.entries()) {
      const blender: Blender = async (blend) => {
        const sum = new Float32Array(patch.nodes.length).fill(blend ? 0 : NaN);
        for (const { field, weight } of blend?.terms ?? []) {
          const values = (await cutsOf(field))[index]!;
          for (let at = 0; at < sum.length; at++) sum[at]! += weight * values[at]!;
        }
        return sum;
      };
      yield {
        tile: patch.tile,
        hour,
        frame: await buildFrame(run, timeline, patch, hour, blender),
      };
      await setImmediate();
    }
  }
}

async function buildFrame(
  run: Run,
  timeline: Timeline,
  patch: Patch,
  hour: number,
  blend: Blender,
): Promise<Frame> {
  const temperature = await blend(timeline.temperature.get(hour));
  const windU = await blend(timeline.windU.get(hour));
  const windV = await blend(timeline.windV.get(hour));
  const gust = await blend(timeline.gust.get(hour));
  const humidity = await blend(timeline.humidity.get(hour));
  const cloud = await blend(timeline.cloud.get(hour) ?? rateAt(timeline.meanCloud, hour));
  const ozone = await blend(timeline.ozone.get(hour));
  const terrain = await blend(
    timeline.terrain && { terms: [{ field: timeline.terrain, weight: 1 }] },
  );
  const rain = await blend(rateAt(timeline.rain, hour));
  const rainAround = [
    await blend(timeline.rain.get(hour - 1)),
    rain,
    await blend(timeline.rain.get(hour + 1)),
  ];

  const date = new Date(timeOf(run, hour));
  const radiusKm = neighbourhoodKm(hour);
  const frame = new Frame(date.getTime());
  for (let y = 0; y < TILE_NODES; y++) {
    for (let x = 0; x < TILE_NODES; x++) {
      const at = patch.indexOf(x, y);
      if (patch.nodes[at]! < 0) continue;
      frame.setNode(x, y, {
        tempC: temperature[at]! - KELVIN_AT_0_C,
        eastKmh: windU[at]! * KMH_PER_MS,
        northKmh: windV[at]! * KMH_PER_MS,
        gustKmh: gust[at]! * KMH_PER_MS,
        precipMmH: Math.max(rain[at]!, 0),
        precipProbPct: rainChance(patch, rainAround, radiusKm, x, y),
        humidityPct: Math.min(Math.max(humidity[at]!, 0), 100),
        uvIndex: uvIndex(date, patch.lat(y), patch.lon(x), {
          cloudPct: cloud[at]!,
          ozoneDobson: ozone[at]!,
          heightM: terrain[at]!,
        }),
        elevationM: terrain[at]!,
      });
    }
  }
  return frame;
}
