import type { StationDraft } from '../../contract/station';
import type { EquipmentId } from '../equipment';

const MAX_NAME_LENGTH = 60;
const NO_NAME = /^(null|none|nan|n\/a|unknown|unnamed|#n\/a|[\s\p{P}]*)$/iu;
/** With this many different names in one site, they name its machines and not the place. */
const MACHINE_NAME_COUNT = 3;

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

/** One line within a name's limits, or null where the text is no name. */
export function cleanName(text: string): string | null {
  const line = text
    .slice(0, 10 * MAX_NAME_LENGTH)
    .normalize('NFC')
    .replace(/[\u200b\ufeff]/g, '')
    .replace(/[\s\p{Cc}\p{Cs}]+/gu, ' ')
    .trim();
  if ([...line].length < 2 || NO_NAME.test(line)) return null;
  if (line.length <= MAX_NAME_LENGTH) return line;
  return `${line.slice(0, MAX_NAME_LENGTH - 1).replace(/[\s\p{Cs}]+$/u, '')}…`;
}

function describe({ type, equipment }: Pick<StationDraft, 'type' | 'equipment'>): string {
  const kind = type === 'trail' ? 'Fitness trail' : 'Outdoor gym';
  const pieces = HEADLINE_PIECES.filter(([id]) => equipment.includes(id)).map(([, words]) => words);
  return pieces.length > 0 ? `${kind} with ${pieces.slice(0, 2).join(' and ')}` : kind;
}

/** The name that most of a site's rows give, or one made from its equipment. */
export function nameSite(names: readonly string[], site: Pick<StationDraft, 'type' | 'equipment'>): string {
  const votes = new Map<string, number>();
  for (const name of names) votes.set(name, (votes.get(name) ?? 0) + 1);
  const [best] = [...votes].sort(
    ([a, forA], [b, forB]) => forB - forA || b.length - a.length || (a < b ? -1 : 1),
  );
  const namesMachines = best?.[1] === 1 && votes.size >= MACHINE_NAME_COUNT;
  return best && !namesMachines ? best[0] : describe(site);
}
