export { CLEANING_VERSION, cleanTrack, type CleanRide } from './clean';
export { lengthKm, piecesOf, type Piece } from './piece';
export { TrackRefusal } from './refusal';
export { surveyPieces, surveyTrack } from './survey';
export * from './track';
