import { compassDegrees, RADIANS, type WeatherHour } from '@cwg/advice';
import { TILE_CELLS, TILE_NODES, type TilePosition } from './grid-geometry';

/** The weather at one node. NaN stands for what is unknown. */
export interface NodeWeather {
  tempC: number;
  eastKmh: number;
  northKmh: number;
  gustKmh: number;
  precipMmH: number;
  precipProbPct: number;
  humidityPct: number;
  uvIndex: number;
  elevationM: number;
}

const [TEMP, EAST, NORTH, RAIN, CHANCE, HUMIDITY, UV, ELEVATION] = [0, 1, 2, 3, 4, 5, 6, 7];
const GUST = 8;
const CHANNELS = 9;
const ROW = TILE_NODES * CHANNELS;
/** Below this, a place lies too close to missing nodes for the other corners to speak for it. */
const LEAST_KNOWN_WEIGHT = 0.25;

/** One tile at one hour, ready to be interpolated. About 9 kB. */
export class Frame {
  private readonly values = new Float32Array(TILE_NODES * ROW).fill(NaN);
  private hasMissingNodes = false;

  constructor(private readonly time: number) {}

  setNode(x: number, y: number, node: NodeWeather): void {
    const { values } = this;
    const at = y * ROW + x * CHANNELS;
    values[at + TEMP] = node.tempC;
    values[at + EAST] = node.eastKmh;
    values[at + NORTH] = node.northKmh;
    values[at + GUST] = node.gustKmh;
    values[at + RAIN] = node.precipMmH;
    values[at + CHANCE] = node.precipProbPct;
    values[at + HUMIDITY] = node.humidityPct;
    values[at + UV] = node.uvIndex;
    values[at + ELEVATION] = node.elevationM;
    this.hasMissingNodes ||= Number.isNaN(
      node.tempC + node.eastKmh + node.northKmh + node.precipMmH,
    );
  }

  /** Whether temperature, wind and rain are known at the place. */
  covers(place: TilePosition): boolean {
    return (
      !this.hasMissingNodes ||
      [TEMP, EAST, NORTH, RAIN].every((channel) => !Number.isNaN(this.sample(place, channel)))
    );
  }

  weatherAt(place: TilePosition): WeatherHour {
    const east = this.sample(place, EAST);
    const north = this.sample(place, NORTH);
    const humidity = this.sample(place, HUMIDITY);
    const gust = this.sample(place, GUST);
    return {
      time: this.time,
      tempC: this.sample(place, TEMP),
      windKmh: Math.sqrt(east * east + north * north),
      windFromDeg: compassDegrees(Math.atan2(-east, -north) / RADIANS),
      gustKmh: Number.isNaN(gust) ? undefined : gust,
      precipProbPct: this.sample(place, CHANCE),
      precipMmH: this.sample(place, RAIN),
      humidityPct: Number.isNaN(humidity) ? null : humidity,
      uvIndex: this.sample(place, UV),
    };
  }

  elevationAt(place: TilePosition): number | undefined {
    const elevation = this.sample(place, ELEVATION);
    return Number.isNaN(elevation) ? undefined : elevation;
  }

  /** Bilinear. A corner without a value leaves its weight to the others. */
  private sample({ x, y }: TilePosition, channel: number): number {
    const column = Math.min(Math.floor(x), TILE_CELLS - 1);
    const row = Math.min(Math.floor(y), TILE_CELLS - 1);
    const first = row * ROW + column * CHANNELS + channel;
    let sum = 0;
    let weights = 0;
    for (let corner = 0; corner < 4; corner++) {
      const dx = corner & 1;
      const dy = corner >> 1;
      const value = this.values[first + dy * ROW + dx * CHANNELS]!;
      if (Number.isNaN(value)) continue;
      const weight = (dx ? x - column : 1 - x + column) * (dy ? y - row : 1 - y + row);
      sum += value * weight;
      weights += weight;
    }
    return weights >= LEAST_KNOWN_WEIGHT ? sum / weights : NaN;
  }
}
