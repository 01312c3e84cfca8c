import type { Station } from '@ows/core/contract/station';

export type Standing = 'sample' | 'private' | 'maybeShared' | 'pending' | 'removed' | 'confirmed';

/** Whether a server can know of it. */
export function isPublic({ origin }: Station): boolean {
  return origin === 'community' || origin === 'imported';
}

/** How far a station can be trusted. Null for an imported one that nobody has vouched for or against. */
export function standingOf({ origin, status, confirmedBy }: Station): Standing | null {
  if (origin === 'sample' || origin === 'private') return origin;
  if (status !== 'active') return status;
  return origin === 'community' || confirmedBy ? 'confirmed' : null;
}

export function canBeCorrected({ origin, status }: Station): boolean {
  return origin !== 'sample' && status !== 'removed';
}
