import { offsetBy, type LatLon } from './geo';

/** An open field, where the sample park lies until the athlete's position is known. */
export const DEFAULT_SAMPLE_ANCHOR: LatLon = { lat: 52.4736, lon: 13.4017 };

const STEPS_PER_DEGREE = 200;
/** The park stretches east of its anchor. */
const MIDDLE_EAST_M = 215;

/** Rounded to about 500 m, so that a run shared from the park does not give away where its owner stood. */
export function sampleAnchorNear({ lat, lon }: LatLon): LatLon {
  const round = (degrees: number): number => Math.round(degrees * STEPS_PER_DEGREE) / STEPS_PER_DEGREE;
  return offsetBy({ lat: round(lat), lon: round(lon) }, 0, -MIDDLE_EAST_M);
}

export function sampleParkMiddle(anchor: LatLon): LatLon {
  return offsetBy(anchor, 0, MIDDLE_EAST_M);
}
