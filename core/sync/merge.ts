import isEqual from 'fast-deep-equal';
import type { Copy } from '../contract/api/sync';
import type { Versioned } from '../records/format';
import { areApart, lengthOf, spanOf } from './span';

type Fields = Record<string, unknown>;
type Item = Fields & { id: string };
type Edits = Copy['edits'];

/** The path of the record itself. */
const WHOLE = '';
/** Counts changes of date. It lacks the slash that a field's path has. */
const MOVES = 'moves';
const TIMES = ['/startedAt', '/endedAt'];

const countOf = (edits: Edits, path: string): number => edits[path] ?? 0;
const fieldOf = (fields: Fields, name: string): unknown =>
  Object.hasOwn(fields, name) ? fields[name] : undefined;
const namesIn = (one: Fields, other: Fields): string[] => Object.keys({ ...one, ...other });

/** A list whose items have ids, such as a workout's sets, is merged item by item. Any other value is one part. */
function itemsOf(value: unknown): Map<string, Item> | null {
  if (!Array.isArray(value) || !value.every((item) => typeof item?.id === 'string')) return null;
  const items = new Map((value as Item[]).map((item) => [item.id, item]));
  return items.size === value.length ? items : null;
}

function changedPaths(before: Fields, after: Fields, parent: string): string[] {
  return namesIn(before, after).flatMap((name) => {
    const [was, is, path] = [fieldOf(before, name), fieldOf(after, name), `${parent}/${name}`];
    if (isEqual(was, is)) return [];
    const [oldItems, newItems] = [itemsOf(was), itemsOf(is)];
    if (!oldItems || !newItems) return [path];
    const inItems = [...new Set([...oldItems.keys(), ...newItems.keys()])].flatMap((id) => {
      const [oldItem, newItem] = [oldItems.get(id), newItems.get(id)];
      return oldItem && newItem ? changedPaths(oldItem, newItem, `${path}/${id}`) : [`${path}/${id}`];
    });
    return isEqual([...oldItems.keys()], [...newItems.keys()]) ? inItems : [path, ...inItems];
  });
}

export function firstCopy({ format, data }: Versioned): Copy {
  return { format, data, edits: {} };
}

export function countedOnceMore(before: Edits, paths: readonly string[]): Edits {
  const edits = { ...before };
  for (const path of paths) edits[path] = countOf(edits, path) + 1;
  return edits;
}

/** The copy after an edit, with each changed part counted once more. Null is a deletion. */
export function revise(before: Copy, after: Versioned | null): Copy {
  if (!before.data && !after) return before;
  if (!before.data || !after) {
    const edits = { [WHOLE]: countOf(before.edits, WHOLE) + 1 };
    return { format: (after ?? before).format, data: after?.data ?? null, edits };
  }
  const paths = changedPaths(before.data, after.data, WHOLE);
  const [was, is] = [spanOf(before.data), spanOf(after.data)];
  if (was && is && areApart(was, is)) paths.push(MOVES);
  return { format: after.format, data: after.data, edits: countedOnceMore(before.edits, paths) };
}

/** For a record whose last copy is not at hand. */
export function deletedCopy(): Copy {
  return { format: 1, data: null, edits: { [WHOLE]: 1 } };
}

/** Above zero where the newcomer has seen more edits of a part, and below where the held copy has. */
type Lead = (path: string) => number;

/** At a tie the held value stands, and any value beats none. */
function leading<T>(held: T | undefined, newcomer: T | undefined, lead: number): T | undefined {
  return lead > 0 || (lead === 0 && held === undefined) ? newcomer : held;
}

/** The first order, with each id that only the second has put after the one that it followed there. */
function interleaved(first: string[], second: string[]): string[] {
  const followers = new Map<string | null, string[]>([null, ...first].map((id) => [id, []]));
  let anchor: string | null = null;
  for (const id of second) {
    if (followers.has(id)) anchor = id;
    else followers.get(anchor)?.push(id);
  }
  return [...followers].flatMap(([id, after]) => (id === null ? after : [id, ...after]));
}

function mergeValue(held: unknown, newcomer: unknown, path: string, lead: Lead): unknown {
  const [heldItems, newItems] = [itemsOf(held), itemsOf(newcomer)];
  if (!heldItems || !newItems) return leading(held, newcomer, lead(path));
  const [heldIds, newIds] = [[...heldItems.keys()], [...newItems.keys()]];
  const order = lead(path) > 0 ? interleaved(newIds, heldIds) : interleaved(heldIds, newIds);
  return order.flatMap((id) => {
    const [heldItem, newItem, itemPath] = [heldItems.get(id), newItems.get(id), `${path}/${id}`];
    if (heldItem && newItem && lead(itemPath) === 0) return [mergeFields(heldItem, newItem, itemPath, lead)];
    return leading(heldItem, newItem, lead(itemPath)) ?? [];
  });
}

function mergeFields(held: Fields, newcomer: Fields, parent: string, lead: Lead): Fields {
  return Object.fromEntries(
    namesIn(held, newcomer)
      .map((name) => [
        name,
        mergeValue(fieldOf(held, name), fieldOf(newcomer, name), `${parent}/${name}`, lead),
      ])
      .filter(([, value]) => value !== undefined),
  );
}

/**
 * For copies on different dates, which could otherwise give the start of one and the end of the other:
 * the date of the one that was moved, and the length of the longer. Null for any others.
 */
function timesOnOneDate(held: Copy, newcomer: Copy, lead: Lead): Fields | null {
  const [heldSpan, newSpan] = [spanOf(held.data), spanOf(newcomer.data)];
  if (!heldSpan || !newSpan || !areApart(heldSpan, newSpan)) return null;
  // Release 0.2.0 counts a move only as an edit of both times.
  const editsOfBoth = ({ edits }: Copy): number => Math.min(...TIMES.map((path) => countOf(edits, path)));
  const newcomerMoved = (lead(MOVES) || editsOfBoth(newcomer) - editsOfBoth(held)) > 0;
  const [moved, span, other] = newcomerMoved ? [newcomer, newSpan, heldSpan] : [held, heldSpan, newSpan];
  const { startedAt, endedAt } = moved.data!;
  const isOtherBehind = TIMES.map(lead).every((by) => (newcomerMoved ? by > 0 : by < 0));
  if (isOtherBehind || lengthOf(other) <= lengthOf(span)) return { startedAt, endedAt };
  return { startedAt, endedAt: new Date(span.startMs + lengthOf(other)).toISOString() };
}

/**
 * Each part comes from the copy that has seen more edits of it, and at a tie from `held`, which is always the
 * server's. So no clock or id decides, a repeat changes nothing, and a deletion beats the edits made beside it.
 */
export function merge(held: Copy, newcomer: Copy): Copy {
  const lead: Lead = (path) => countOf(newcomer.edits, path) - countOf(held.edits, path);
  if (lead(WHOLE) !== 0 || !held.data || !newcomer.data) {
    const { format, data, edits } = lead(WHOLE) > 0 ? newcomer : held;
    return { format, data, edits };
  }
  const ahead = Object.entries(newcomer.edits).filter(([path]) => lead(path) > 0);
  const format = Math.max(held.format, newcomer.format);
  const edits = { ...held.edits, ...Object.fromEntries(ahead) };
  const byParts = mergeFields(held.data, newcomer.data, WHOLE, lead);
  const times = timesOnOneDate(held, newcomer, lead);
  if (!times) return { format, data: byParts, edits };
  // Counted as an edit, so that it wins over both copies wherever they still are.
  const data = { ...byParts, ...times };
  return { format, data, edits: countedOnceMore(edits, changedPaths(byParts, data, WHOLE)) };
}

export function isSameCopy(one: Copy, other: Copy): boolean {
  return (
    isEqual(one.edits, other.edits) &&
    isEqual(one.data, other.data) &&
    (!one.data || one.format === other.format)
  );
}
