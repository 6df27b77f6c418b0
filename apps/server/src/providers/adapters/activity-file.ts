import {
  canExportGpx,
  generateGpx,
  roundToDecimals,
  SECOND_MS,
  type CardioEntry,
  type Sport,
  type Track,
  type TrackSample,
} from '@tracker/core';
import type { SessionUpload } from '../fitness-provider';

/** Strava and intervals.icu use the same names. */
const ACTIVITY_TYPES: Record<Sport, string> = {
  run: 'Run',
  ride: 'Ride',
  walk: 'Walk',
  hike: 'Hike',
  row: 'Rowing',
  swim: 'Swim',
};

const TCX_SPORTS: Record<string, string> = { Run: 'Running', Ride: 'Biking' };

export interface ActivityFile {
  format: 'gpx' | 'tcx' | 'json';
  content: string;
}

interface Activity {
  type: string;
  elapsedSec: number;
  /** Undefined for strength training. */
  entry: CardioEntry | undefined;
}

export function describeActivity({ session }: SessionUpload): Activity {
  const entry = session.kind === 'cardio' ? session.cardio[0] : undefined;
  return {
    type: entry ? ACTIVITY_TYPES[entry.sport] : 'WeightTraining',
    elapsedSec: Math.round((session.endedAt - session.startedAt) / SECOND_MS),
    entry,
  };
}

function formatTrackpoint({ t, distanceM, heartRateBpm, cadenceRpm, powerW }: TrackSample): string {
  const elements = [
    `<Time>${new Date(t).toISOString()}</Time>`,
    distanceM !== undefined && `<DistanceMeters>${distanceM}</DistanceMeters>`,
    heartRateBpm !== undefined && `<HeartRateBpm><Value>${heartRateBpm}</Value></HeartRateBpm>`,
    cadenceRpm !== undefined && `<Cadence>${cadenceRpm}</Cadence>`,
    powerW !== undefined && `<Extensions><ax:TPX><ax:Watts>${powerW}</ax:Watts></ax:TPX></Extensions>`,
  ];
  return `<Trackpoint>${elements.filter(Boolean).join('')}</Trackpoint>`;
}

/** Platforms read the distance from trackpoints, so a typed `distanceM` is spread evenly over samples without one. */
function fillDistances(track: Track, distanceM: number): Track {
  const samples = track.flat();
  if (distanceM === 0 || samples.some((sample) => sample.distanceM)) return track;
  const stepM = distanceM / Math.max(1, samples.length - 1);
  let sampleIndex = 0;
  return track.map((segment) =>
    segment.map((sample) => ({ ...sample, distanceM: roundToDecimals(stepM * sampleIndex++, 2) })),
  );
}

/** Holds no user text, so nothing needs escaping. A session without samples gets one at each end. */
function formatTcx(upload: SessionUpload): string {
  const { startedAt } = upload.session;
  const { type, elapsedSec, entry } = describeActivity(upload);
  const { durationSec, distanceM } = entry ?? { durationSec: elapsedSec, distanceM: 0 };
  const endpoints = [
    { t: startedAt, distanceM: 0 },
    { t: startedAt + durationSec * SECOND_MS, distanceM },
  ];
  const track = upload.track.length > 0 ? fillDistances(upload.track, distanceM) : [endpoints];
  const startTime = new Date(startedAt).toISOString();
  return [
    '<?xml version="1.0" encoding="UTF-8"?>',
    '<TrainingCenterDatabase xmlns="http://www.garmin.com/xmlschemas/TrainingCenterDatabase/v2" xmlns:ax="http://www.garmin.com/xmlschemas/ActivityExtension/v2">',
    `<Activities><Activity Sport="${TCX_SPORTS[type] ?? 'Other'}"><Id>${startTime}</Id><Lap StartTime="${startTime}">`,
    `<TotalTimeSeconds>${durationSec}</TotalTimeSeconds><DistanceMeters>${distanceM}</DistanceMeters>`,
    '<Calories>0</Calories><Intensity>Active</Intensity><TriggerMethod>Manual</TriggerMethod>',
    ...track.map((segment) => `<Track>${segment.map(formatTrackpoint).join('\n')}</Track>`),
    '</Lap></Activity></Activities></TrainingCenterDatabase>',
  ].join('\n');
}

/** GPX requires positions; TCX does not. The same upload always gives the same bytes. */
export function createActivityFile(upload: SessionUpload): ActivityFile {
  return canExportGpx(upload.track)
    ? { format: 'gpx', content: [...generateGpx(upload.session, upload.track)].join('') }
    : { format: 'tcx', content: formatTcx(upload) };
}

export function createFileForm(
  { format, content }: ActivityFile,
  fields: Record<string, string> = {},
): FormData {
  const form = new FormData();
  for (const [name, value] of Object.entries(fields)) form.set(name, value);
  form.set('file', new Blob([content]), `activity.${format}`);
  return form;
}
