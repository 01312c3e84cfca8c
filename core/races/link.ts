import { strFromU8, strToU8 } from 'fflate';
import * as z from 'zod';
import { runSchema, type Run } from '../contract/race';
import { buildRun } from './course';

declare function atob(base64: string): string;
declare function btoa(bytes: string): string;

const MAX_CODE_LENGTH = 16_000;
const FORMAT = 1;

// Rows instead of objects halve the link. The run's own schema checks the values.
const stopRowSchema = z.tuple([
  z.string(),
  z.string(),
  z.number(),
  z.number(),
  z.string(),
  z.array(z.tuple([z.string(), z.number()])),
]);
const runRowSchema = z.tuple([z.literal(FORMAT), z.string(), z.string(), z.array(stopRowSchema)]);

/**
 * The path of a link that carries the whole run, so that it opens without an account or a connection. `asOfMs` is
 * when this copy was known to be current, which tells the newer of two links.
 */
export function runLinkPath(run: Run, asOfMs = 0): string {
  const stops = run.stops.map(({ stationId, name, lat, lon, origin, targets }) => {
    return [stationId, name, lat, lon, origin, targets.map((each) => [each.exerciseId, each.target])];
  });
  const base64 = btoa(strFromU8(strToU8(JSON.stringify([FORMAT, run.title, run.createdAt, stops])), true));
  return `/run/${run.id}?at=${asOfMs}&course=${base64.replace(/\+/g, '-').replace(/\//g, '_').replace(/=/g, '')}`;
}

/** The run in a link's `course` parameter, or null when the link is cut short or otherwise damaged. */
export function runFromLink(id: string, course: string): Run | null {
  if (course.length > MAX_CODE_LENGTH) return null;
  try {
    const json = strFromU8(strToU8(atob(course.replace(/-/g, '+').replace(/_/g, '/')), true));
    const [, title, createdAt, rows] = runRowSchema.parse(JSON.parse(json));
    const stops = rows.map(([stationId, name, lat, lon, origin, pairs], order) => {
      const targets = pairs.map(([exerciseId, target]) => ({ exerciseId, target }));
      return { order, stationId, name, lat, lon, origin, targets };
    });
    const run = runSchema
      .pick({ id: true, title: true, visibility: true, stops: true, createdAt: true })
      .parse({ id, title, visibility: 'shared', stops, createdAt });
    return buildRun(run, { ...run, ownerId: null });
  } catch {
    return null;
  }
}
