export { encodeMessage, type FieldSpec } from './encode-message';
export { hasSamples, readExpected, samplePath } from './samples';
