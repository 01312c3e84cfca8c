import { idSchema } from '@ows/core/contract/fields';
import { trackPointSchema, type TrackPoint } from '@ows/core/contract/race';
import { exerciseSetSchema, type ExerciseSet } from '@ows/core/contract/workout';
import { raceClockSchema, type RaceClock } from '@ows/core/races/clock';
import { raceSchema, trackingSchema, type Race } from '@ows/core/races/machine';
import { Mutex } from 'async-mutex';
import * as z from 'zod';

/**
 * How a race under way is kept, in two parts. The record changes only when the athlete does something. Fixes
 * go into small pages, of which only the last is rewritten, so saving costs the same however long the race is.
 */
export const liveRaceSchema = z.object({
  id: idSchema,
  race: raceSchema,
  clock: raceClockSchema,
  /** The set being counted. */
  openSet: exerciseSetSchema.nullable(),
});
export type LiveRace = z.infer<typeof liveRaceSchema>;

const FIXES_A_PAGE = 20;

const pageSchema = z.object({
  clock: raceClockSchema,
  tracking: trackingSchema,
  fixes: z.array(trackPointSchema),
});
type Page = z.infer<typeof pageSchema>;

export interface JournalStore {
  writeRecord(record: LiveRace): Promise<void>;
  writePage(name: string, text: string): Promise<void>;
  /** Oldest first. */
  readPages(): Promise<string[]>;
}

export type Progress = Pick<LiveRace, 'race' | 'openSet'>;

/** Whether the two differ by fixes alone. */
function isSameProgress(before: Progress | null, { race, openSet }: Progress): boolean {
  return (
    before?.race.attempt === race.attempt && before.race.sets === race.sets && before.openSet === openSet
  );
}

function parsePage(text: string): Page | [] {
  try {
    return pageSchema.parse(JSON.parse(text));
  } catch {
    // A damaged page costs its own stretch of track and nothing more.
    return [];
  }
}

export class RaceJournal {
  /** Every fix so far, saved or not. */
  readonly track: TrackPoint[] = [];
  /** Those in full pages. */
  private savedFixes = 0;
  private pages = 0;
  private recorded: Progress | null = null;
  private readonly writes = new Mutex();

  constructor(private readonly store: JournalStore) {}

  /** The saved race, brought up to its last page. */
  async reopen(record: LiveRace): Promise<LiveRace> {
    const texts = await this.store.readPages();
    const pages = texts.flatMap(parsePage);
    // Two browser tabs can both have written pages.
    for (const fix of pages.flatMap((page) => page.fixes)) {
      if (fix.t > (this.track.at(-1)?.t ?? -1)) this.track.push(fix);
    }
    this.savedFixes = this.track.length;
    this.pages = texts.length;
    const { clock, tracking } = pages.at(-1) ?? { clock: record.clock, tracking: record.race.tracking };
    return { ...record, clock, race: { ...record.race, tracking } };
  }

  /** What a failed save left out goes with the next one. */
  save(race: Race, clock: RaceClock, openSet: ExerciseSet | null): Promise<void> {
    const fixCount = this.track.length;
    return this.writes.runExclusive(async () => {
      const page: Page = {
        clock,
        tracking: race.tracking,
        fixes: this.track.slice(this.savedFixes, fixCount),
      };
      // The page goes first, so that the record never holds an arrival whose fix is missing.
      await this.store.writePage(`${String(this.pages).padStart(6, '0')}.json`, JSON.stringify(page));
      if (page.fixes.length >= FIXES_A_PAGE) {
        this.pages += 1;
        this.savedFixes = fixCount;
      }

      if (isSameProgress(this.recorded, { race, openSet })) return;
      await this.store.writeRecord({ id: race.attempt.id, race, clock, openSet });
      this.recorded = { race, openSet };
    });
  }

  /** Resolves once no write is left in flight. */
  async settled(): Promise<void> {
    await this.writes.waitForUnlock();
  }
}
