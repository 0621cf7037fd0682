export const MAX_NAME_CHARS = 200;

/** One line of text that both databases can store. */
export function tidyName(name: string): string {
  const line = name.slice(0, MAX_NAME_CHARS).replace(/[\p{Cc}\p{Cs}]+/gu, ' ');
  return line.trim() || 'Unnamed route';
}

export function nameFromFile(fileName = ''): string {
  return fileName
    .split(/[\\/]/)
    .at(-1)!
    .replace(/(\.(gpx|xml|txt))+$/i, '');
}
