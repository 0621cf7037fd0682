import { Track } from '@cwg/advice';
import { decodeXML } from 'entities/decode';
import { ApiError } from '../../http/api-error';
import { rootProblem } from './other-formats';

export const MAX_DEPTH = 64;
const MAX_POINTS = 2_000_000;
const MAX_VALUE_CHARS = 10_000;
/** Devices write values such as −32768 for "no height". */
const HEIGHT_RANGE_M = { min: -1000, max: 9000 };
const NO_HEIGHT = /^(nan|null|none|undefined|[+-]?inf(inity)?)?$/i;

type Element = 'file' | 'gpx' | 'metadata' | 'line' | 'trkseg' | 'point' | 'name' | 'ele' | 'other';

interface Line {
  track: Track;
  name: string;
}

export function invalid(message: string): ApiError {
  return new ApiError('invalid', message);
}

/** Gathers tracks and routes from XML events. An element counts only under its proper parent. */
export class GpxContent {
  private readonly tracks: Line = { track: new Track(), name: '' };
  private readonly routes: Line = { track: new Track(), name: '' };
  private line = this.tracks;
  private fileName = '';
  private readonly ancestors: Element[] = [];
  private current: Element = 'file';
  private value = '';
  private pointCount = 0;
  private lat = 0;
  private lon = 0;
  private eleM = NaN;

  open(tag: string, attributes: () => Record<string, string>): void {
    if (this.ancestors.push(this.current) > MAX_DEPTH) {
      throw invalid(`This file is nested over ${MAX_DEPTH} levels deep, which no GPX route is.`);
    }
    if (this.current === 'other') return;
    this.current = this.enter(tag.slice(tag.indexOf(':') + 1), attributes);
  }

  private enter(name: string, attributes: () => Record<string, string>): Element {
    const parent = this.current;
    if (parent === 'point') return name === 'ele' ? name : 'other';
    if (parent === 'trkseg' || parent === 'line') {
      if (name === 'trkpt' || name === 'rtept') return this.enterPoint(attributes());
      if (name === 'trkseg') this.line.track.leaveGap();
      return name === 'trkseg' || (name === 'name' && parent === 'line') ? name : 'other';
    }
    if (parent === 'file') {
      const problem = rootProblem(name);
      if (problem) throw invalid(problem);
      return 'gpx';
    }
    if (parent === 'gpx' && (name === 'trk' || name === 'rte')) {
      this.line = name === 'trk' ? this.tracks : this.routes;
      this.line.track.leaveGap();
      return 'line';
    }
    const inHeader = parent === 'gpx' || parent === 'metadata';
    return inHeader && (name === 'name' || name === 'metadata') ? name : 'other';
  }

  private enterPoint({ lat, lon }: Record<string, string | undefined>): Element {
    if (++this.pointCount > MAX_POINTS) {
      throw new ApiError('too_large', 'That file has over 2 million points. Export it with fewer.');
    }
    this.lat = this.degrees(lat, 'latitude', 90);
    this.lon = this.degrees(lon, 'longitude', 180);
    this.eleM = NaN;
    return 'point';
  }

  private degrees(text: string | undefined, what: string, limit: number): number {
    const degrees = Number(text);
    if (Math.abs(degrees) <= limit && (degrees !== 0 || text?.trim())) return degrees;
    throw this.unreadable(what, text ?? '');
  }

  private height(text: string): number {
    const height = Number(text);
    if (height >= HEIGHT_RANGE_M.min && height <= HEIGHT_RANGE_M.max) {
      return height !== 0 || text.trim() ? height : NaN;
    }
    if (!Number.isNaN(height) || NO_HEIGHT.test(text.trim())) return NaN;
    throw this.unreadable('height', text);
  }

  private unreadable(what: string, text: string): ApiError {
    const shown = text.trim().slice(0, 24);
    const fault = shown ? `"${shown}" is not a valid ${what}` : `its ${what} is missing`;
    const hint = shown.includes(',') ? ' GPX needs a decimal point, not a comma.' : '';
    return invalid(
      `Point ${this.pointCount} cannot be read: ${fault}.${hint} Export the file again.`,
    );
  }

  text(escaped: string): void {
    this.literalText(this.current === 'name' ? decodeXML(escaped) : escaped);
  }

  literalText(text: string): void {
    const wanted = this.current === 'ele' || this.current === 'name';
    if (wanted && this.value.length < MAX_VALUE_CHARS) this.value += text;
  }

  close(): void {
    const closed = this.current;
    this.current = this.ancestors.pop()!;
    if (closed === 'point') this.line.track.add(this.lat, this.lon, this.eleM);
    else if (closed === 'ele') this.eleM = this.height(this.takeValue());
    else if (closed === 'name') {
      const name = this.takeValue().trim();
      if (this.current === 'line') this.line.name ||= name;
      else this.fileName ||= name;
    }
  }

  private takeValue(): string {
    const { value } = this;
    this.value = '';
    return value;
  }

  /** A file's route is usually its track again, so it is used only where there is no track. */
  result(): Line {
    const { track, name } = this.tracks.track.size >= 2 ? this.tracks : this.routes;
    return { track, name: name || this.fileName };
  }
}
