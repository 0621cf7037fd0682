import { POINT_FIELDS, Track } from '@cwg/advice';
import { decodeXML } from 'entities/decode';
import { ApiError } from '../../http/api-error';
import { MAX_NAME_CHARS } from '../route-name';
import { rootProblem } from './other-formats';

export const MAX_DEPTH = 64;
const MAX_POINTS = 2_000_000;
/** The most memory that a file's points take. They never take more than its text. */
export const MAX_TRACK_BYTES = MAX_POINTS * POINT_FIELDS * Int32Array.BYTES_PER_ELEMENT;
const MAX_VALUE_CHARS = 10_000;
/** Devices write values such as −32768 for "no height". */
const HEIGHT_RANGE_M = { min: -1000, max: 9000 };
const NO_HEIGHT = /^(nan|null|none|undefined|[+-]?inf(inity)?)?$/i;
/** Garmin's "no position" is the largest number that it can store, as both coordinates. */
const NO_FIX_DEG = 180;

type Element =
  | 'file'
  | 'gpx'
  | 'metadata'
  | 'line'
  | 'trkseg'
  | 'trkpt'
  | 'rtept'
  | 'extensions'
  | 'RoutePointExtension'
  | 'name'
  | 'ele'
  | 'time'
  | 'other';

export interface Gpx {
  track: Track;
  /** Empty when the file has none. */
  name: string;
  hasWaypoints: boolean;
}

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
  private time = NaN;
  /** The point that was last opened is not yet in the track. */
  private pending = false;
  private hasWaypoints = false;

  open(tag: string, attributes: () => Record<string, string>): void {
    if (this.ancestors.push(this.current) > MAX_DEPTH) {
      throw invalid(`This file is nested over ${MAX_DEPTH} levels deep, which no GPX route is.`);
    }
    if (this.current === 'other') return;
    this.current = this.enter(tag.slice(tag.indexOf(':') + 1), attributes);
  }

  private enter(name: string, attributes: () => Record<string, string>): Element {
    const parent = this.current;
    if (parent === 'trkpt' || parent === 'rtept') {
      if (name === 'ele') return 'ele';
      if (name === 'time') return 'time';
      return parent === 'rtept' && name === 'extensions' ? 'extensions' : 'other';
    }
    if (parent === 'trkseg' || parent === 'line') {
      if (name === 'trkpt' || name === 'rtept') {
        this.openPoint(attributes());
        return name === 'trkpt' ? 'trkpt' : 'rtept';
      }
      if (name === 'trkseg') this.line.track.leaveGap();
      return name === 'trkseg' || (name === 'name' && parent === 'line') ? name : 'other';
    }
    // Garmin keeps only a route's via points as points, and the road after each in an extension.
    if (parent === 'extensions') return name === 'RoutePointExtension' ? name : 'other';
    if (parent === 'RoutePointExtension') {
      if (name === 'rpt') this.openPoint(attributes());
      return 'other';
    }
    if (parent === 'file') {
      const problem = rootProblem(name);
      if (problem) throw invalid(problem);
      return 'gpx';
    }
    if (parent === 'gpx' && (name === 'trk' || name === 'rte')) {
      this.line = name === 'trk' ? this.tracks : this.routes;
      this.line.track.startLine();
      return 'line';
    }
    this.hasWaypoints ||= name === 'wpt';
    const inHeader = parent === 'gpx' || parent === 'metadata';
    return inHeader && (name === 'name' || name === 'metadata') ? name : 'other';
  }

  private openPoint({ lat, lon }: Record<string, string | undefined>): void {
    this.addPending();
    if (++this.pointCount > MAX_POINTS) {
      throw new ApiError('too_large', 'That file has over 2 million points. Export it with fewer.');
    }
    this.lon = this.degrees(lon, 'longitude', 180);
    const noFix = this.lon > NO_FIX_DEG - 0.001 && Math.round(Number(lat)) === NO_FIX_DEG;
    this.lat = noFix ? 90 : this.degrees(lat, 'latitude', 90);
    this.eleM = this.time = NaN;
    this.pending = true;
  }

  private addPending(): void {
    if (this.pending) this.line.track.add(this.lat, this.lon, this.eleM, this.time);
    this.pending = false;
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
    const wanted = this.current === 'ele' || this.current === 'time' || this.current === 'name';
    if (wanted && this.value.length < MAX_VALUE_CHARS) this.value += text;
  }

  close(): void {
    const closed = this.current;
    this.current = this.ancestors.pop()!;
    if (closed === 'trkpt' || closed === 'rtept') this.addPending();
    else if (closed === 'ele') this.eleM = this.height(this.takeValue());
    // Times only help the cleaning, so one that cannot be read is no reason to refuse a file.
    else if (closed === 'time') this.time = Date.parse(this.takeValue().trim());
    else if (closed === 'name') this.closeName(this.takeValue().trim().slice(0, MAX_NAME_CHARS));
  }

  private closeName(name: string): void {
    if (this.current !== 'line') this.fileName ||= name;
    else {
      this.line.name ||= name;
      this.line.track.nameLine(name);
    }
  }

  private takeValue(): string {
    const { value } = this;
    this.value = '';
    return value;
  }

  /** A file's route is usually its track again, so it is used only where there is no track. */
  result(): Gpx {
    const { track, name } = this.tracks.track.size >= 2 ? this.tracks : this.routes;
    return { track, name: name || this.fileName, hasWaypoints: this.hasWaypoints };
  }
}
