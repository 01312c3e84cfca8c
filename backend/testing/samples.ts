import { randomUUID } from 'node:crypto';
import { type Session, signUp } from '@ows/core/contract/api/accounts';
import { createStation } from '@ows/core/contract/api/stations';
import type { Station, StationDraft } from '@ows/core/contract/station';
import { type Workout, workoutSchema } from '@ows/core/contract/workout';
import sharp from 'sharp';
import type { Client } from './client';

export function newAccount(guest: Client, email = `${randomUUID()}@example.org`): Promise<Session> {
  return guest.call(signUp, { body: { displayName: 'Athlete', email, password: 'correct horse' } });
}

let drafts = 0;

/** Each gets a spot of its own in Berlin, as the server refuses a station on top of another. */
export function stationDraft(change: Partial<StationDraft> = {}): StationDraft & { id: string } {
  const position = { lat: 52.5 + (drafts % 500) / 2000, lon: 13.4 + Math.floor(drafts++ / 500) / 1000 };
  return {
    id: randomUUID(),
    name: 'River bars',
    type: 'calisthenics',
    ...position,
    equipment: ['rings'],
    ...change,
  };
}

export async function addStation(author: Client, change?: Partial<StationDraft>): Promise<Station> {
  return (await author.call(createStation, { body: stationDraft(change) })).station;
}

export function picture(width = 64, height = 48): ReturnType<typeof sharp> {
  return sharp({ create: { width, height, channels: 3, background: '#ff3d00' } });
}

/** One set of ten squats. */
export function sampleWorkout(change: Partial<Workout> = {}): Workout {
  const { id = randomUUID() } = change;
  const rep = { durationMs: 1800, counted: true, score: 90, depth: 95, faults: [] };
  const set = {
    id: randomUUID(),
    workoutId: id,
    exerciseId: 'squat',
    variant: 'standard',
    reps: 10,
    holdSeconds: 0,
    formScore: 90,
    manual: false,
    weightKg: 0,
    repLog: Array.from({ length: 10 }, (_, index) => ({ ...rep, atMs: 2000 * (index + 1) })),
    holdFaults: [],
    notJudged: [],
  };
  return workoutSchema.parse({
    id,
    userId: null,
    startedAt: '2026-05-01T07:00:00.000Z',
    endedAt: '2026-05-01T07:01:00.000Z',
    source: 'free',
    syncedToHealth: false,
    title: null,
    utcOffsetMinutes: null,
    stationId: null,
    distanceM: 0,
    sets: [set],
    ...change,
  });
}
