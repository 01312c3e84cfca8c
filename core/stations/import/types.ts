import type { DataSource, StationDraft, StationFacts, TrailStop } from '../../contract/station';
import type { LatLon } from '../geo';

export const MAX_ROWS = 500_000;

/** A file that cannot be imported at all. Its message names the cause and the fix. */
export class ImportRefusal extends Error {}

/** Columns or properties that the operator named. The others are recognised by their headings. */
export interface ColumnChoice {
  readonly lat?: string;
  readonly lon?: string;
  readonly name?: string;
  readonly type?: string;
  readonly equipment?: string;
}

export interface RowChoice {
  /** `COLUMN=VALUE`, for a file that also lists other things. A row is taken when it fits any. */
  readonly only?: readonly string[];
  readonly allRows?: boolean;
}

export type Fields = ReadonlyMap<string, string>;

/** A position as the file gives it, in range or not, or why there is none. */
export type Reading = LatLon | { readonly problem: string };

/** A CSV row or a GeoJSON feature. */
export interface SourceRow {
  /** How a person finds it in the file: "row 12", "feature 3 (node/42)". */
  readonly label: string;
  readonly position: Reading;
  /** The values that are not empty, by heading. */
  readonly fields: Fields;
  /** Such as "node/42". */
  readonly osmId?: string;
  readonly surroundings?: Surroundings;
  readonly onTrail?: TrailMembership;
  /** When the row was last edited, where that is no field of it. */
  readonly date?: string;
}

/** What an extract shows around a station. */
export interface Surroundings extends Pick<StationFacts, 'park' | 'town' | 'water' | 'toilets'> {
  readonly street?: string;
}

export type Trail = Pick<TrailStop, 'id' | 'name' | 'lengthM'>;

export interface TrailMembership {
  /** One object for all of its stops. */
  readonly trail: Trail;
  /** Sorts the stops as the source lists them. */
  readonly order: number;
  readonly role: string;
}

/** Whether a file speaks for a place, so that a station which it does not list there has left it. */
export type Coverage = (position: LatLon) => boolean;

export interface SourceTable {
  /** Every heading, also those of columns without a value. */
  readonly headings: readonly string[];
  readonly rows: readonly SourceRow[];
  /** The date that the file gives itself. */
  readonly date?: string;
  readonly covers?: Coverage;
}

/** One place to train, merged from the rows near it. */
export interface Site extends StationDraft {
  readonly osmIds: readonly string[];
  readonly facts?: StationFacts;
  readonly trail?: TrailStop;
  readonly dataDate?: string;
}

export interface SkippedRow {
  readonly label: string;
  readonly reason: string;
}

export interface SiteReport {
  readonly rowCount: number;
  readonly sites: readonly Site[];
  readonly skipped: readonly SkippedRow[];
  /** Listed equipment that has no id of ours, with how many rows list it. */
  readonly unknownEquipment: ReadonlyMap<string, number>;
  /** Set where the file itself shows its source. */
  readonly source: DataSource | null;
  /** Set where the file itself shows its area. */
  readonly covers?: Coverage;
}

export function refuseTooManyRows(count: number): void {
  if (count > MAX_ROWS)
    throw new ImportRefusal(`The file has more than ${MAX_ROWS} rows. Split it by region.`);
}

/** Someone else's text, made short and harmless for a terminal. */
export function quoted(text: string): string {
  return JSON.stringify(text.length > 40 ? `${text.slice(0, 40)}…` : text);
}
