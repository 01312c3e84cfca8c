const MONTHS = ['jan', 'feb', 'mar', 'apr', 'may', 'jun', 'jul', 'aug', 'sep', 'oct', 'nov', 'dec'];
const WEEKDAYS = ['su', 'mo', 'tu', 'we', 'th', 'fr', 'sa'];
const SUN_EVENTS = ['dawn', 'sunrise', 'sunset', 'dusk'] as const;
export const DAY_MINUTES = 24 * 60;

/** Minutes since midnight, or an event of the sun. */
export type TimeOfDay = number | (typeof SUN_EVENTS)[number];

export interface HoursRule {
  /** Numbered as `Date` does. Null is every one. */
  readonly months: readonly number[] | null;
  readonly weekdays: readonly number[] | null;
  /** Empty when closed. A span that ends before it starts runs past midnight. */
  readonly spans: readonly (readonly [from: TimeOfDay, to: TimeOfDay])[];
}

const listOf = (item: string): string => `${item}(?:,${item})*`;
const rangesOf = (names: string[]): string => listOf(`(?:${names.join('|')})(?:-(?:${names.join('|')}))?`);
const TIME = `(?:[01]\\d:[0-5]\\d|2[0-3]:[0-5]\\d|24:00|${SUN_EVENTS.join('|')})`;
const RULE = new RegExp(
  `^(?:(${rangesOf(MONTHS)}):? )?(?:(${rangesOf(WEEKDAYS)}):? )?(?:(${listOf(`${TIME}-${TIME}`)})|off|closed)$`,
);

/** "fr-mo,we" is Friday round to Monday, and Wednesday. */
function numbersIn(ranges: string | undefined, names: string[]): number[] | null {
  if (ranges === undefined) return null;
  return ranges.split(',').flatMap((range) => {
    const [first = 0, last = first] = range.split('-').map((name) => names.indexOf(name));
    const length = ((last - first + names.length) % names.length) + 1;
    return Array.from({ length }, (_, step) => (first + step) % names.length);
  });
}

function timeOf(text = ''): TimeOfDay {
  return SUN_EVENTS.find((event) => event === text) ?? Number(text.slice(0, 2)) * 60 + Number(text.slice(3));
}

function ruleOf(text: string): HoursRule | null {
  const [matched, months, weekdays, times] = RULE.exec(text.replace(/24\/7$/, '00:00-24:00')) ?? [];
  if (!matched) return null;
  const spans = (times?.split(',') ?? [])
    .map((span) => span.split('-'))
    .map(([from, to]) => [timeOf(from), timeOf(to)] as const);
  return { months: numbersIn(months, MONTHS), weekdays: numbersIn(weekdays, WEEKDAYS), spans };
}

const runsPastMidnight = ({ spans }: HoursRule): boolean =>
  spans.some(([from, to]) => typeof from === 'number' && typeof to === 'number' && to <= from && to > 0);

/**
 * Reads the months, weekdays and times of OpenStreetMap's `opening_hours` syntax. A later rule replaces earlier
 * ones on its days. Null for any other text, such as holidays, dates and comments.
 */
export function readHours(text: string): HoursRule[] | null {
  const tidy = text
    .toLowerCase()
    .replace(/\s*([-,;])\s*/g, '$1')
    .replace(/;$/, '');
  const read = tidy.split(';').map(ruleOf);
  const rules = read.filter((rule) => rule !== null);
  if (rules.length < read.length) return null;
  // In both of these, what the syntax says is seldom what the writer meant.
  const days = rules.map(({ months, weekdays }) => `${months}/${weekdays}`);
  const repeatsDays = new Set(days).size < days.length || days.includes('null/null', 1);
  return repeatsDays || (rules.length > 1 && rules.some(runsPastMidnight)) ? null : rules;
}
