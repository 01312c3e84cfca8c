'worklet';

import type { Person } from './detection';
import type { Extent } from './picture';
import type { Region } from './region';

/**
 * Who the athlete is, when others are in the picture. The model knows no identities, but an athlete keeps to
 * one spot and a passer-by does not, so the spot stands for the athlete.
 */
export interface AthleteMemory {
  spot: Region | null;
  lastAtSpotT: number;
  /** The track is unbroken since it was on the spot, so it is probably still the athlete. */
  followed: boolean;
  /** Where the tracked person has stayed since `stayT`, which may become the spot. */
  stay: Region | null;
  stayT: number;
  lastSearchT: number;
}

const SETTLE_MS = 2000;
const MOVE_MS = 4000;
/** As long as a set waits for its athlete. */
const FORGET_MS = 20_000;
const SEARCH_EVERY_MS = 500;
/** In region sides, which are about 2.2 m: room for the hips to travel in a squat or a lunge. */
const SPOT_HALF_WIDTH = 0.2;
const SPOT_HALF_HEIGHT = 0.4;
const SPOT_SIZE_RATIO = 1.6;
const OTHER_FACE_DISTANCE = 0.15;

export function createAthleteMemory(spot: Region | null = null, lastAtSpotT = 0): AthleteMemory {
  return { spot, lastAtSpotT, followed: false, stay: null, stayT: 0, lastSearchT: -Infinity };
}

function isAt(spot: Region, body: Region): boolean {
  return (
    Math.abs(body.x - spot.x) < SPOT_HALF_WIDTH * spot.side &&
    Math.abs(body.y - spot.y) < SPOT_HALF_HEIGHT * spot.side &&
    Math.max(body.side / spot.side, spot.side / body.side) < SPOT_SIZE_RATIO
  );
}

/** Call once a frame, with the tracked body if there is one. */
export function remember(memory: AthleteMemory, body: Region | null, picture: Extent, t: number): void {
  if (memory.spot && body && isAt(memory.spot, body)) {
    memory.lastAtSpotT = t;
    memory.followed = true;
  } else if (t - memory.lastAtSpotT > (memory.followed ? MOVE_MS : FORGET_MS)) {
    memory.spot = null;
  }

  // With the hips out of the picture, someone is setting the phone up, not exercising.
  if (!body || body.x < 0 || body.x > picture.width || body.y < 0 || body.y > picture.height) {
    memory.stay = null;
  } else if (!memory.stay || !isAt(memory.stay, body)) {
    memory.stay = body;
    memory.stayT = t;
  } else if (!memory.spot && t - memory.stayT >= SETTLE_MS) {
    memory.spot = body;
    memory.followed = true;
    memory.lastAtSpotT = t;
  }
}

/** Whom to track when nobody is: whoever is on the spot, or else the nearest sure person. */
export function choosePerson(memory: AthleteMemory, people: readonly Person[]): Person | undefined {
  const { spot } = memory;
  const prominence = ({ score, region }: Person): number => score * region.side;
  return (
    people.find(({ region }) => spot !== null && isAt(spot, region)) ??
    people.slice().sort((a, b) => prominence(b) - prominence(a))[0]
  );
}

/** Tracking has left the spot, perhaps on a passer-by, and the detector has not looked there lately. */
export function shouldSearch(memory: AthleteMemory, tracked: Region, t: number): boolean {
  return memory.spot !== null && !isAt(memory.spot, tracked) && t - memory.lastSearchT >= SEARCH_EVERY_MS;
}

/** Someone on the spot other than the tracked person, whose nose is given. */
export function leftBehind(
  memory: AthleteMemory,
  people: readonly Person[],
  noseX: number,
  noseY: number,
): Person | undefined {
  const { spot } = memory;
  return people.find(
    ({ region, faceX, faceY }) =>
      spot !== null &&
      isAt(spot, region) &&
      Math.hypot(faceX - noseX, faceY - noseY) > OTHER_FACE_DISTANCE * spot.side,
  );
}
