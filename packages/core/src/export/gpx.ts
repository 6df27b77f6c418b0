import { hasCoordinate, type Coordinate, type Sport, type Track, type TrackSample } from '../cardio';
import type { Session } from '../sessions';

const GPX_NAMESPACE = 'http://www.topografix.com/GPX/1/1';
const EXTENSION_NAMESPACE = 'http://www.garmin.com/xmlschemas/TrackPointExtension/v1';
const POWER_NAMESPACE = 'http://www.garmin.com/xmlschemas/PowerExtension/v1';

const ACTIVITY_TYPES: Record<Sport, string> = {
  run: 'running',
  ride: 'cycling',
  walk: 'walking',
  hike: 'hiking',
  row: 'rowing',
  swim: 'swimming',
};

const NON_XML_CHARACTERS = /[^\t\n\r\u0020-\uD7FF\uE000-\uFFFD\u{10000}-\u{10FFFF}]/gu;

function escapeXml(text: string): string {
  return text
    .replace(NON_XML_CHARACTERS, '')
    .replaceAll('&', '&amp;')
    .replaceAll('<', '&lt;')
    .replaceAll('>', '&gt;');
}

/** `content` is XML. Returns an empty string when there is none. */
function formatElement(name: string, content: string | undefined): string {
  return content ? `<${name}>${content}</${name}>` : '';
}

function formatPoint({
  t,
  lat,
  lon,
  altM,
  heartRateBpm,
  cadenceRpm,
  powerW,
}: TrackSample & Coordinate): string {
  const readings =
    formatElement('gpxtpx:hr', heartRateBpm?.toFixed(0)) +
    formatElement('gpxtpx:cad', cadenceRpm?.toFixed(0));
  const extensions =
    formatElement('gpxtpx:TrackPointExtension', readings) +
    formatElement('gpxpx:PowerInWatts', powerW?.toFixed(0));
  const content =
    formatElement('ele', altM?.toFixed(1)) +
    formatElement('time', new Date(t).toISOString()) +
    formatElement('extensions', extensions);
  return `<trkpt lat="${lat.toFixed(7)}" lon="${lon.toFixed(7)}">${content}</trkpt>`;
}

/** A GPX point requires a position, so a track without any cannot be exported. */
export function canExportGpx(track: Track): boolean {
  return track.some((segment) => segment.some(hasCoordinate));
}

/** Yields the lines of a GPX 1.1 document, with one segment for each part of `track` between pauses. */
export function* generateGpx(
  { title, notes, startedAt, cardio: [entry] }: Session,
  track: Track,
): Generator<string> {
  yield '<?xml version="1.0" encoding="UTF-8"?>\n';
  yield `<gpx version="1.1" creator="Strength Tracker" xmlns="${GPX_NAMESPACE}" xmlns:gpxtpx="${EXTENSION_NAMESPACE}" xmlns:gpxpx="${POWER_NAMESPACE}">\n`;
  yield `<metadata><time>${new Date(startedAt).toISOString()}</time></metadata>\n`;
  const description =
    formatElement('name', escapeXml(title)) +
    formatElement('desc', escapeXml(notes)) +
    formatElement('type', entry && ACTIVITY_TYPES[entry.sport]);
  yield `<trk>${description}\n`;
  for (const segment of track) {
    const points = segment.filter(hasCoordinate);
    if (points.length === 0) continue;
    yield '<trkseg>\n';
    for (const point of points) yield `${formatPoint(point)}\n`;
    yield '</trkseg>\n';
  }
  yield '</trk>\n</gpx>\n';
}
