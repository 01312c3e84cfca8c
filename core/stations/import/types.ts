import type { DataSource, StationDraft } from '../../contract/station';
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
}

export interface SourceTable {
  /** Every heading, also those of columns without a value. */
  readonly headings: readonly string[];
  readonly rows: readonly SourceRow[];
}

/** One place to train, merged from the rows near it. */
export interface Site extends StationDraft {
  readonly osmIds: readonly string[];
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
}

export function refuseTooManyRows(count: number): void {
  if (count > MAX_ROWS)
    throw new ImportRefusal(`The file has more than ${MAX_ROWS} rows. Split it by region.`);
}

/** Someone else's text, made short and harmless for a terminal. */
export function quoted(text: string): string {
  return JSON.stringify(text.length > 40 ? `${text.slice(0, 40)}…` : text);
}
