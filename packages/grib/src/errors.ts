export class GribError extends Error {}

/** The bytes are cut off, contradict themselves, or are not GRIB at all. */
export class DamagedGrib extends GribError {}

/** Valid GRIB that this reader does not read. The message names the feature. */
export class UnsupportedGrib extends GribError {
  constructor(feature: string) {
    super(`${feature} is not supported`);
  }
}

export const cutOff = (): DamagedGrib =>
  new DamagedGrib('cut off in the middle of a message (half-copied?)');
