import type { RaceAttempt } from '../contract/race';
import { fitToBox, publicRoute } from '../races/route';
import { shownSplits } from '../races/shown';
import { REEL, type RoutePoint, type Story } from './story';

const MAP = { top: 280, width: REEL.width, height: 660, margin: 72 };
const MAX_POINTS = 600;

/** Places the route, from the first stop to the last, and measures the splits. */
export function layOutRace(
  attempt: RaceAttempt,
  formatTime: (ms: number) => string,
): Pick<Story, 'route' | 'stops' | 'splits'> {
  const splits = shownSplits(attempt);
  const arrivals = attempt.visits.map((visit, index) => ({ ...attempt.stops[index]!, t: visit.arrivedMs }));
  const fixes = publicRoute(attempt);
  const stride = Math.ceil(fixes.length / MAX_POINTS);
  // With the stops among its points, the line reaches each of them even where there was no GPS.
  const path = [...arrivals, ...fixes.filter((_, index) => index % stride === 0)].sort((a, b) => a.t - b.t);

  const project = fitToBox(path, MAP);
  let length = 0;
  const placed = path.map(project).map(({ x, y }, index, points) => {
    const previous = points[index - 1] ?? { x, y };
    length += Math.hypot(x - previous.x, y - previous.y);
    return { x, y: MAP.top + y, length };
  });
  const route = placed.map((point, index): RoutePoint => ({
    x: point.x,
    y: point.y,
    along: length > 0 ? point.length / length : index / (placed.length - 1),
    clock: formatTime(path[index]!.t),
  }));

  const longestMs = Math.max(1, ...splits.map(({ runMs, exerciseMs }) => runMs + exerciseMs));
  return {
    route,
    stops: arrivals.map((arrival) => route[path.indexOf(arrival)]!),
    splits: splits.map(({ name, runMs, exerciseMs }) => ({
      name,
      time: formatTime(runMs + exerciseMs),
      running: runMs / longestMs,
      exercise: exerciseMs / longestMs,
    })),
  };
}
