import type { Station } from '../contract/station';
import type { StationPack } from './pack';

/** How long a device that cannot ask the server goes on trusting what it last heard. */
const UNCHECKED_MS = 7 * 24 * 3_600_000;

/**
 * What a signed-out device may keep of its cache. It never hears of a removal, so a station goes once a later
 * pack of the whole server speaks for it, or after a week. Known removals stay, since they correct an older pack.
 */
export function stillTrusted(
  cached: readonly Station[],
  pack: Pick<StationPack, 'builtAt' | 'recipe'> | null,
  signedOutMs: number,
): Station[] {
  const wholeAsOf = pack?.recipe.edition && !pack.recipe.bbox ? Date.parse(pack.builtAt) : -Infinity;
  return cached.filter(
    ({ status, updatedAt }) =>
      status === 'removed' || (signedOutMs <= UNCHECKED_MS && Date.parse(updatedAt) > wholeAsOf),
  );
}
