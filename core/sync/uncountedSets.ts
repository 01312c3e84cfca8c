import type { Copy } from '../contract/api/sync';
import { countedOnceMore, revise } from './merge';
import { areApart, lengthOf, spanOf } from './span';

// Nothing counted a workout's edits before its first upload, or in release 0.1.0. Of a set from then that
// one copy lacks, the counts cannot say whether it was deleted there or added to the other. The times can.

type Item = { id: string };

function setsOf({ data }: Copy): Item[] {
  return Array.isArray(data?.sets) ? data.sets.filter((set) => typeof set?.id === 'string') : [];
}

const pathOf = ({ id }: Item): string => `/sets/${id}`;

/** For a correction that release 0.1.0 had queued: nothing says which of its fields changed. */
export function editedThroughout(copy: Copy): Copy {
  const { format, data } = copy;
  const blank = { sets: setsOf(copy).map(({ id }) => ({ id })) };
  return revise({ format, data: blank, edits: {} }, data && { format, data });
}

/** No other edit counts the id. */
const isEditedThroughout = ({ edits }: Copy): boolean => Boolean(edits['/id']);

/** The uncounted sets that only `copy` has. A set is added last, and changes both the end and the length. */
function unshared(copy: Copy, other: Copy): { added: Item[]; deleted: Item[] } {
  const [sets, otherIds] = [setsOf(copy), new Set(setsOf(other).map(({ id }) => id))];
  const [span, otherSpan] = [spanOf(copy.data), spanOf(other.data)];
  const noneAdded =
    span && otherSpan && (span.endMs === otherSpan.endMs || lengthOf(span) === lengthOf(otherSpan));
  const firstAdded = noneAdded ? sets.length : sets.map(({ id }) => otherIds.has(id)).lastIndexOf(true) + 1;
  const isUnshared = (set: Item): boolean =>
    !otherIds.has(set.id) && !copy.edits[pathOf(set)] && !other.edits[pathOf(set)];
  return {
    added: sets.slice(firstAdded).filter(isUnshared),
    deleted: sets.slice(0, firstAdded).filter(isUnshared),
  };
}

/** Readies a device's workout for `merge`: without the sets that the account deleted, and with its own changes counted. */
export function withSetsSettled(ours: Copy, theirs: Copy): Copy {
  const [span, theirSpan] = [spanOf(ours.data), spanOf(theirs.data)];
  if (!span || !theirSpan) return ours;
  const { added, deleted } = unshared(ours, theirs);
  const isQueuedCorrection = isEditedThroughout(ours) && !isEditedThroughout(theirs);
  const deletedHere = isQueuedCorrection ? unshared(theirs, ours).deleted : [];
  const paths = [...added, ...deletedHere].map(pathOf);
  if (added.length > 0 && span.endMs > theirSpan.endMs && !areApart(span, theirSpan)) paths.push('/endedAt');
  const data =
    deleted.length > 0
      ? { ...ours.data, sets: setsOf(ours).filter((set) => !deleted.includes(set)) }
      : ours.data;
  return { ...ours, data, edits: countedOnceMore(ours.edits, paths) };
}
