import type { StationDraft } from '../../contract/station';
import type { EquipmentId } from '../equipment';
import { foldText } from '../placesText';
import type { Surroundings } from './types';

const MAX_NAME_LENGTH = 60;
const NO_NAME = /^(null|none|nan|n\/a|unknown|unnamed|#n\/a|[\s\p{P}]*)$/iu;
/** With this many different names in one site, they name its machines and not the place. */
const MACHINE_NAME_COUNT = 3;

/** Over folded text. */
export const TRAIL_WORDS = /\b(trails?|parcours\w*|vitaparcours|trimm ?dich\w*|\w*pfad|\w*sparet?)\b/;
/** A name made only of these and numbers could be any station's. */
const COMMON_WORDS =
  /\b(outdoor|open air|public|adult|fitness|gym|exercise|workout|street|calisthenics?|training|equipment|area|corner|park|trail|station|stop|posten|ubung|no|nr|utegym|trimm dich|pfad|(fitness|calisthenics|trainings|sport)(platz|park|station|gerate?|anlage|parcours)|(no|nr)?\d+[a-z]?)\b/g;
const SMALL_WORDS = /^(DE|DI|DU|LA|LE|EL|OF|AM|IM|AN|EN|OP|ST)$/;

/** The pieces that people go to a station for, the most wanted first. */
const HEADLINE_PIECES: readonly (readonly [EquipmentId, string])[] = [
  ['horizontal_bar', 'pull-up bar'],
  ['parallel_bars', 'dip bars'],
  ['horizontal_ladder', 'monkey bars'],
  ['rings', 'rings'],
  ['wall_bars', 'wall bars'],
  ['sit-up', 'sit-up bench'],
  ['push-up', 'push-up bars'],
  ['balance_beam', 'balance beam'],
];

function cutTo(line: string, length: number): string {
  return line.length <= length ? line : `${line.slice(0, length - 1).replace(/[\s\p{Cs}]+$/u, '')}…`;
}

/** One line of at most this length, or null where the text says nothing. */
export function cleanLine(text: string, length: number): string | null {
  const line = text
    .slice(0, 10 * length)
    .normalize('NFC')
    .replace(/[\u200b\ufeff]/g, '')
    .replace(/[\s\p{Cc}\p{Cs}]+/gu, ' ')
    .trim();
  return [...line].length < 2 || NO_NAME.test(line) ? null : cutTo(line, length);
}

/** "DIJKPARK" becomes "Dijkpark". What looks like an abbreviation stays: "YMCA", "IP", "PCN". */
function withoutShouting(name: string): string {
  if (name.length <= 4 || /\p{Ll}/u.test(name)) return name;
  return name.replace(/[\p{L}\p{M}\d'’]+/gu, (word) => {
    const isAbbreviation = /\d|^[^AEIOUY\P{ASCII}]+$/u.test(word) || word.length <= 2;
    const [first = '', ...rest] = word;
    return isAbbreviation && !SMALL_WORDS.test(word)
      ? word
      : first + rest.join('').replace(/İ/g, 'i').toLowerCase();
  });
}

export function cleanName(text: string): string | null {
  const line = cleanLine(text, MAX_NAME_LENGTH);
  return line && withoutShouting(line);
}

function isBare(name: string): boolean {
  return foldText(name).replace(COMMON_WORDS, '').trim() === '';
}

/** The end tells sites apart, so it is the start that is cut. */
function joined(start: string, end: string): string {
  const kept = cutTo(end, MAX_NAME_LENGTH / 2);
  return `${cutTo(start, MAX_NAME_LENGTH - kept.length - 2)}, ${kept}`;
}

/** "Rheinpark outdoor gym, Vaduz". Null where nothing is known of the place. */
function nameForPlace(type: StationDraft['type'], { park, street, town }: Surroundings): string | null {
  const kind = type === 'trail' ? 'fitness trail' : 'outdoor gym';
  const spot = park ?? street;
  if (spot && town && !spot.includes(town)) return joined(`${spot} ${kind}`, town);
  const place = spot ?? town;
  return place ? `${cutTo(place, MAX_NAME_LENGTH - kind.length - 1)} ${kind}` : null;
}

/** A trail without a name of its own is named for its park or town: it follows no one street. */
export function nameTrail(name: string | null, { park, town }: Surroundings): string {
  if (!name || isBare(name)) return nameForPlace('trail', { park, town }) ?? 'Fitness trail';
  return town && isBare(foldText(name).replace(/vita|parcours/g, '')) ? joined(name, town) : name;
}

/** The number on the stop's sign may differ from its place in the order, where a sign is missing. */
export function nameStop(
  trailName: string,
  name: string | null,
  sign: string | undefined,
  stop: number,
): string {
  return joined(trailName, name && !isBare(name) ? name : sign ? `No. ${sign}` : `stop ${stop}`);
}

function describe({ type, equipment }: Pick<StationDraft, 'type' | 'equipment'>): string {
  const kind = type === 'trail' ? 'Fitness trail' : 'Outdoor gym';
  const pieces = HEADLINE_PIECES.filter(([id]) => equipment.includes(id)).map(([, words]) => words);
  return pieces.length > 0 ? `${kind} with ${pieces.slice(0, 2).join(' and ')}` : kind;
}

/** The name that most of a site's rows give, or one made from its place or equipment. */
export function nameSite(
  names: readonly string[],
  site: Pick<StationDraft, 'type' | 'equipment'>,
  place: Surroundings,
): string {
  const votes = new Map<string, number>();
  for (const name of names) votes.set(name, (votes.get(name) ?? 0) + 1);
  const [best] = [...votes].sort(
    ([a, forA], [b, forB]) => forB - forA || b.length - a.length || (a < b ? -1 : 1),
  );
  const namesMachines = best?.[1] === 1 && votes.size >= MACHINE_NAME_COUNT;
  const given = best && !namesMachines ? best[0] : null;
  if (given && !isBare(given)) return given;
  return nameForPlace(site.type, place) ?? given ?? describe(site);
}
