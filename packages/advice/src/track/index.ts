export { surveyTrack } from './survey';
export { Track } from './track';
