export const KM_PER_DEGREE = 111.19508;

export function trackPoints(points, tag = 'trkpt') {
  return points
    .map(([lat, lon, ele]) => {
      const height = ele === undefined ? '' : `<ele>${ele}</ele>`;
      return `<${tag} lat="${lat}" lon="${lon}">${height}</${tag}>`;
    })
    .join('\n');
}

export function gpxFile(inside) {
  return `<?xml version="1.0" encoding="UTF-8"?>\n<gpx version="1.1" xmlns="http://www.topografix.com/GPX/1/1">${inside}</gpx>`;
}

export function gpxOf(points, name = 'Test route') {
  return gpxFile(`<trk><name>${name}</name><trkseg>${trackPoints(points)}</trkseg></trk>`);
}

/** Due north from 47° N, 8° E. */
export function northbound(km, count = 100, heightAt = (_km) => 400) {
  return Array.from({ length: count + 1 }, (_, index) => {
    const along = (km * index) / count;
    return [(47 + along / KM_PER_DEGREE).toFixed(7), 8, heightAt(along)];
  });
}

export const northboundGpx = (km, name = 'Test route') => gpxOf(northbound(km), name);

/** Points `[lat, lon, ele]` as a recording has them, `seconds` apart. */
export function timedPoints(points, seconds = 36) {
  return trackPoints(points)
    .split('\n')
    .map((point, index) => {
      const time = new Date(1.8e12 + index * seconds * 1000).toISOString();
      return point.replace('</trkpt>', `<time>${time}</time></trkpt>`);
    })
    .join('\n');
}
