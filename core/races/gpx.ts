import type { RaceAttempt } from '../contract/race';
import type { LatLon } from '../stations/geo';
import { believedFixes } from './odometer';

/** Markup becomes character references; the two non-characters cannot be written in XML at all. */
function escapeXml(text: string): string {
  return text.replace(/[\uFFFE\uFFFF]/g, '').replace(/[<>&"']/g, (mark) => `&#${mark.charCodeAt(0)};`);
}

function position({ lat, lon }: LatLon): string {
  return `lat="${lat.toFixed(6)}" lon="${lon.toFixed(6)}"`;
}

/** The athlete's whole route as GPX 1.1, with the stops as waypoints. */
export function attemptToGpx({ startedAt, runTitle, stops, track }: RaceAttempt): string {
  const startMs = Date.parse(startedAt);
  return [
    '<?xml version="1.0" encoding="UTF-8"?>',
    '<gpx version="1.1" creator="Outdoor Workout Station" xmlns="http://www.topografix.com/GPX/1/1">',
    `<metadata><time>${startedAt}</time></metadata>`,
    ...stops.map((stop) => `<wpt ${position(stop)}><name>${escapeXml(stop.name)}</name></wpt>`),
    `<trk><name>${escapeXml(runTitle)}</name><type>running</type><trkseg>`,
    ...believedFixes(track).map(
      (fix) => `<trkpt ${position(fix)}><time>${new Date(startMs + fix.t).toISOString()}</time></trkpt>`,
    ),
    '</trkseg></trk>',
    '</gpx>',
    '',
  ].join('\n');
}
