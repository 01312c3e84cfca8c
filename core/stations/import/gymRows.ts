import { foldText } from '../placesText';
import { equipmentNamed } from './equipmentWords';
import { readYesNo } from './facts';
import { chooseHeadings, foldHeading, HEADINGS, matchingHeadings } from './headings';
import { TRAIL_WORDS } from './siteNames';
import { ImportRefusal, quoted, type Fields, type RowChoice, type SourceTable } from './types';

/** Over folded text. */
const GYM =
  /fitne|[ck]al+isth?en|workout|work out|boot ?camp|exercise|\bgyms?\b|utegym|utomhusgym|trimm|outdoor training|kuntosali|musculation|biosaludable|silownia|воркаут/;
const OTHER_SPORT =
  /foot ?ball|soccer|fussball|voetbal|fotboll|futbol|tennis|tenis|basket|volley|hand(ball|bal|boll)|hockey|rugby|cricket|baseball|softball|golf|skate|\bbmx|boule|boccia|petanque|padel|badminton|swim|\bpool|zwem|schwimm|playground|spielplatz|speel(plek|plaats|tuin)|lekplats|bolzplatz|bollplan|trapveld|\bpitch|\bmuga\b|picnic|barbecue|\bbbq|toilet|dog (park|run)/;
const KIND_HEADING =
  /\b(type|typ|kind|category|categorie|categoria|kategori|kategorie|class|soort|art|tipo|tyyppi|sports?|sportart|activity|activities|aktivitet|activite|facility|amenity)$/;
/** A column of these says what shape a row has, and nothing of what is there. */
const SHAPES = /^(feature|(multi)?(point|polygon|linestring))$/i;
const VALUES_SHOWN = 8;

type Verdict = 'gym' | 'other' | 'unknown';
/** Why a row is left out, or null for a gym. */
export type RowPicker = (fields: Fields) => string | null;

function verdictOn(value: string): Verdict | null {
  const folded = foldText(value.slice(0, 500));
  if (!folded) return null;
  if (GYM.test(folded)) return 'gym';
  if (OTHER_SPORT.test(folded)) return 'other';
  return TRAIL_WORDS.test(folded) || equipmentNamed(value) ? 'gym' : 'unknown';
}

interface Column extends Record<Verdict, number> {
  readonly heading: string;
  readonly values: Map<string, { verdict: Verdict | null; rows: number }>;
}

function columnsOf({ headings, rows }: SourceTable): Column[] {
  const columns = new Map(
    headings.map((heading): [string, Column] => [
      heading,
      { heading, values: new Map(), gym: 0, other: 0, unknown: 0 },
    ]),
  );
  for (const { fields } of rows) {
    for (const [heading, value] of fields) {
      if (!/\p{L}/u.test(value) || /^(https?:|www\.)/.test(value)) continue;
      const column = columns.get(heading)!;
      const seen = column.values.get(value) ?? { verdict: verdictOn(value), rows: 0 };
      column.values.set(value, seen);
      seen.rows++;
      if (seen.verdict) column[seen.verdict]++;
    }
  }
  return [...columns.values()].filter(
    ({ values }) => ![...values.keys()].some((value) => SHAPES.test(value)),
  );
}

function refuseUnclear({ heading, values }: Column): never {
  const commonest = [...values].sort(([, a], [, b]) => b.rows - a.rows);
  const listed = commonest.slice(0, VALUES_SHOWN).map(([value, { rows }]) => `${quoted(value)} (${rows})`);
  throw new ImportRefusal(
    `It is not clear which rows are outdoor gyms: the column ${quoted(heading)} holds ${listed.join(', ')}` +
      `${values.size > VALUES_SHOWN ? ' and more' : ''}. Pick them with --only ${JSON.stringify(`${heading}=VALUE`)}, or take all with --all-rows.`,
  );
}

function leftOut(heading: string, fields: Fields): string {
  return `not a gym (${quoted(heading)} is ${fields.has(heading) ? quoted(fields.get(heading)!) : 'empty'})`;
}

function pickerFor(only: readonly string[], { headings, rows }: SourceTable): RowPicker {
  const rules = only.map((rule) => {
    const [, column, value = ''] = /^([^=]+)=(.+)$/.exec(rule) ?? [];
    if (!column || !foldText(value))
      throw new ImportRefusal(`--only takes COLUMN=VALUE, not ${quoted(rule)}.`);
    return { heading: chooseHeadings(headings, [], column)[0]!, words: ` ${foldText(value)} ` };
  });
  const fits = (fields: Fields): boolean =>
    rules.some(({ heading, words }) => ` ${foldText(fields.get(heading) ?? '')} `.includes(words));
  if (!rows.some(({ fields }) => fits(fields)))
    throw new ImportRefusal(`No row has ${only.map(quoted).join(' or ')}.`);
  return (fields) => (fits(fields) ? null : leftOut(rules[0]!.heading, fields));
}

/** For a file with a ticked column for each sport. */
function pickerByTicks({ headings, rows }: SourceTable): RowPicker | null {
  const isTicked = (fields: Fields, heading: string): boolean =>
    readYesNo(fields.get(heading) ?? '') === true;
  const ticked = (words: RegExp): string[] =>
    matchingHeadings(headings, [words]).filter(
      (heading) =>
        !/toilet|\b(id|nr|no)$/.test(foldHeading(heading)) &&
        rows.some(({ fields }) => isTicked(fields, heading)),
    );
  const gyms = ticked(GYM);
  if (gyms.length === 0 || ticked(OTHER_SPORT).length === 0) return null;
  return (fields) => (gyms.some((heading) => isTicked(fields, heading)) ? null : leftOut(gyms[0]!, fields));
}

/** Cities publish all their sports grounds in one list. Finds the column that tells them apart, or refuses to guess. */
export function gymPicker(table: SourceTable, { only = [], allRows }: RowChoice): RowPicker {
  const takeAll = (): null => null;
  if (only.length > 0) return pickerFor(only, table);
  if (allRows) return takeAll;
  const byTicks = pickerByTicks(table);
  if (byTicks) return byTicks;

  const names = matchingHeadings(table.headings, HEADINGS.name.slice(0, 1));
  const columns = columnsOf(table).sort((a, b) => b.gym - a.gym);
  const isAboutSports = ({ gym, other }: Column): boolean => (gym + other) * 2 >= table.rows.length;
  const kinds = columns.filter(
    (column) =>
      KIND_HEADING.test(foldHeading(column.heading)) ||
      (isAboutSports(column) && !names.includes(column.heading)),
  );
  const mixed = kinds.find(({ gym, other }) => gym > 0 && other > 0);
  const [surest] = kinds;
  if (mixed && mixed.gym * 2 >= surest!.gym && surest!.gym < table.rows.length) {
    const { heading, values } = mixed;
    return (fields) =>
      values.get(fields.get(heading) ?? '')?.verdict === 'gym' ? null : leftOut(heading, fields);
  }
  // Where nearly every row says gym somewhere, the other columns are about something else.
  if ((columns[0]?.gym ?? 0) >= 0.9 * table.rows.length) return takeAll;
  const unclear =
    kinds.find(
      ({ heading, values, other, unknown }) =>
        other > 0 || (unknown > 0 && values.size > 1 && KIND_HEADING.test(foldHeading(heading))),
    ) ?? columns.find((column) => column.other > 1 && column.other * 3 >= table.rows.length);
  return unclear ? refuseUnclear(unclear) : takeAll;
}
