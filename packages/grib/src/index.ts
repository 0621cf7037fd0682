export { fileSource, type ByteSource } from './byte-source';
export { decodeField } from './decode-field';
export { DamagedGrib, GribError, UnsupportedGrib } from './errors';
export { MAX_GRID_NODES, type Grid } from './grid';
export { valueStep } from './packing';
export { scanFields, type GribField } from './scan-fields';
