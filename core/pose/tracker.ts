'worklet';

import {
  choosePerson,
  createAthleteMemory,
  leftBehind,
  remember,
  shouldSearch,
  type AthleteMemory,
} from './athlete';
import type { PoseDemand } from './demand';
import { decodePeople, type Person } from './detection';
import type { PoseFrame, Seat } from './frame';
import type { ModelSteps } from './models';
import { meanLuma, uprightExtent, type Extent, type Picture } from './picture';
import type { Region } from './region';
import { createTrack, follow, smoothedPose, takeUp, type Track } from './track';
import { viewsOf } from './views';

export interface Tracker {
  extent: Extent;
  views: Region[];
  /** The person whom frames are about, and a second one, followed only while the coach looks around. */
  lead: Track;
  other: Track;
  seat: Seat;
  athlete: AthleteMemory;
  /** Where the lead was last seen, and when. */
  lastRegion: Region | null;
  lastSeenT: number;
  /** Looks since the lead was lost, and looks for a second person. Each count picks the next view. */
  searches: number;
  glances: number;
  lastGlanceT: number;
  /** How many second people there have been, so that a crowd takes turns. */
  othersFollowed: number;
}

/** How long a lost athlete is expected to be where they were, behind whatever has come between. */
const HIDDEN_MS = 3000;
/** Once the likeliest views are done with, looking for a second person is seldom worth a detector run. */
const GLANCES = { eager: 4, thenEveryMs: 2000 };
/** Two bodies whose hips are this close, in region sides, are one. */
const SAME_BODY = 0.12;

export function createTracker(extent: Extent = { width: 0, height: 0 }): Tracker {
  return {
    extent,
    views: viewsOf(extent),
    lead: createTrack(),
    other: createTrack(),
    seat: 0,
    athlete: createAthleteMemory(),
    lastRegion: null,
    lastSeenT: -Infinity,
    searches: 0,
    glances: 0,
    lastGlanceT: -Infinity,
    othersFollowed: 0,
  };
}

function* detect(region: Region): ModelSteps<Person[]> {
  return decodePeople(yield { model: 'detector', region }, region);
}

function isSameBody(a: Region, b: Region | null): boolean {
  return b !== null && Math.hypot(a.x - b.x, a.y - b.y) < SAME_BODY * Math.max(a.side, b.side);
}

/** The detector needs a face, which a hanging or lying athlete often hides. The landmark model does not. */
function* findLead(tracker: Tracker, justLost: boolean, t: number): ModelSteps<void> {
  const { lead, athlete, views } = tracker;
  if (!justLost && t - tracker.lastSeenT < HIDDEN_MS) yield* takeUp(lead, tracker.lastRegion);
  if (lead.region) return;
  athlete.followed = false;
  const { spot } = athlete;
  const round = spot ? [{ ...spot, angle: 0 }, ...views] : views;
  // The first view comes round every other time, since whoever walks in is likeliest to be found there.
  const turn = tracker.searches++;
  const view = turn % 2 === 0 ? round[0]! : round[1 + ((turn >> 1) % (round.length - 1))]!;
  yield* takeUp(lead, choosePerson(athlete, yield* detect(view))?.region);
}

/** Tracking may have left with a passer-by. */
function* returnToSpot({ lead, athlete }: Tracker, t: number): ModelSteps<void> {
  if (!lead.region || !athlete.spot || !shouldSearch(athlete, lead.region, t)) return;
  athlete.lastSearchT = t;
  const people = yield* detect({ ...athlete.spot, angle: 0 });
  yield* takeUp(lead, leftBehind(athlete, people, lead.pose.image[0]!, lead.pose.image[1]!)?.region);
}

function* lookForOther(tracker: Tracker, unhurried: boolean, t: number): ModelSteps<void> {
  const { lead, other, views } = tracker;
  const due = tracker.glances < GLANCES.eager || t - tracker.lastGlanceT >= GLANCES.thenEveryMs;
  if (due && unhurried && lead.region && !other.region) {
    tracker.lastGlanceT = t;
    const people = yield* detect(views[tracker.glances++ % views.length]!);
    const strangers = people.filter(({ region }) => !isSameBody(region, lead.region));
    yield* takeUp(other, strangers[tracker.othersFollowed % strangers.length]?.region);
  }
  if (other.region && isSameBody(other.region, lead.region)) other.region = null;
}

function dismissOther(tracker: Tracker): void {
  tracker.other.region = null;
  tracker.othersFollowed++;
  tracker.glances = 0;
}

function changeSeats(tracker: Tracker, seat: Seat): void {
  const { lead, other } = tracker;
  Object.assign(tracker, { seat, lead: other, other: lead, lastRegion: other.region });
  tracker.athlete = createAthleteMemory(other.region, tracker.lastSeenT);
}

/** BlazePose for one frame: detect when nobody is tracked, find the joints, and smooth them. */
export function* trackFrame(
  tracker: Tracker,
  picture: Picture,
  t: number,
  demand: PoseDemand,
): ModelSteps<PoseFrame> {
  const extent = uprightExtent(picture);
  if (extent.width !== tracker.extent.width || extent.height !== tracker.extent.height) {
    Object.assign(tracker, createTracker(extent));
  }
  if (demand.seat !== tracker.seat) changeSeats(tracker, demand.seat);
  const { lead, other, seat } = tracker;

  const followed = lead.region !== null;
  yield* follow(lead, picture, t, demand.atRest);
  yield* lead.region ? returnToSpot(tracker, t) : findLead(tracker, followed, t);
  remember(tracker.athlete, lead.region, extent, t);
  if (lead.region) Object.assign(tracker, { lastRegion: lead.region, lastSeenT: t, searches: 0 });
  if (demand.lookAround) {
    yield* follow(other, picture, t, demand.atRest);
    yield* lookForOther(tracker, demand.restMs > 0, t);
  } else if (other.region) {
    dismissOther(tracker);
  }

  const frame = { t, ...extent, brightness: meanLuma(picture), seat, ...smoothedPose(lead, extent, t) };
  return other.region ? { ...frame, other: smoothedPose(other, extent, t) } : frame;
}
