const flags = (named) => {
  const set = Object.keys(named).filter((name) => named[name]);
  return set.length > 0 ? ` (${set.join(', ')})` : '';
};

/** The whole of an advice as lines of text, to be read as a rider would. */
export function cardOf({ items, changes, cautions, takeBag, pocketed }) {
  const lines = items.map(
    ({ item, basis, weight, packOnly, rideHome, coveredBy, reason, note }) => {
      const place = coveredBy ? 'covered' : pocketed.includes(item) ? 'pocket' : 'wear';
      const marks = {
        core: basis === 'core',
        [weight]: weight,
        packOnly: packOnly && place !== 'pocket',
        rideHome,
      };
      return `${place.padEnd(8)}${item}${flags(marks)}: ${reason}${note ? ` / ${note}` : ''}`;
    },
  );
  const places = new Map();
  for (const { at, km, landmark, rideHome, item, action, ...why } of changes) {
    const place = `${at.slice(11, 16)}   km ${Math.round(km)}${flags({ [landmark]: landmark, rideHome })}`;
    places.set(place, [...(places.get(place) ?? []), `${item} ${action}${flags(why)}`]);
  }
  for (const [place, made] of places) lines.push(`${place}: ${made.join(', ')}`);
  if (takeBag) lines.push('Take a bag');
  return [...lines, ...cautions.map(({ message }) => `! ${message}`)].join('\n');
}
