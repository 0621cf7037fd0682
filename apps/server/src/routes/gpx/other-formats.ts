const EXPORT_AS_GPX = 'Export the route as GPX and try again.';

const ROOTS = new Map([
  ['TrainingCenterDatabase', 'a TCX file'],
  ['kml', 'a KML file'],
  ['html', 'a web page'],
]);

const SIGNATURES: [RegExp, string][] = [
  [/^.{0,8}\.FIT/s, 'a FIT file'],
  [/^PK\x03\x04/, 'a ZIP or KMZ archive'],
  [/^\x1f/, 'a gzip archive'],
  [/^\s*[{[]/, 'a JSON file'],
];

function notGpx(kind: string | undefined): string {
  return `${kind ? `This is ${kind}, not GPX.` : 'This is not a GPX file.'} ${EXPORT_AS_GPX}`;
}

/** What is wrong with a file that opens with this text, or null if it may be XML. */
export function openingProblem(opening: string): string | null {
  if (/^\s*(<|$)/.test(opening)) return null;
  return notGpx(SIGNATURES.find(([signature]) => signature.test(opening))?.[1]);
}

export function rootProblem(root: string): string | null {
  return root === 'gpx' ? null : notGpx(ROOTS.get(root));
}
