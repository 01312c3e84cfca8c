type Fields = Record<string, unknown>;

function isFields(value: unknown): value is Fields {
  return typeof value === 'object' && value !== null && !Array.isArray(value);
}

function hasUnknownFields(whole: unknown, known: unknown): boolean {
  if (Array.isArray(whole) && Array.isArray(known))
    return whole.some((item, index) => hasUnknownFields(item, known[index]));
  if (!isFields(whole) || !isFields(known)) return false;
  for (const key in whole)
    if (!Object.hasOwn(known, key) || hasUnknownFields(whole[key], known[key])) return true;
  return false;
}

function identityOf(item: unknown): string {
  return isFields(item) && typeof item.id === 'string' ? item.id : JSON.stringify(item);
}

/** Where each item of `edited` stood in `known`: by id, else by content, else by place if none came or went. */
function formerPlaces(edited: unknown[], known: unknown[]): (number | undefined)[] {
  const places = new Map<string, number[]>();
  known.forEach((item, index) => {
    const identity = identityOf(item);
    places.set(identity, [...(places.get(identity) ?? []), index]);
  });
  const found = edited.map((item) => places.get(identityOf(item))?.shift());
  const taken = new Set(found);
  const wasEditedInPlace = (index: number): boolean =>
    edited.length === known.length && !taken.has(index) && !(isFields(known[index]) && 'id' in known[index]);
  return found.map((place, index) => place ?? (wasEditedInPlace(index) ? index : undefined));
}

/** `edited` plus every field, at any depth, that `whole` has and its parsed copy `known` lacks. */
export function withUnknownFields<T>(edited: T, whole: unknown, known: unknown): T {
  if (!hasUnknownFields(whole, known)) return edited;
  if (Array.isArray(edited) && Array.isArray(whole) && Array.isArray(known)) {
    return formerPlaces(edited, known).map((place, index) =>
      place === undefined ? edited[index] : withUnknownFields(edited[index], whole[place], known[place]),
    ) as T;
  }
  if (!isFields(edited) || !isFields(whole) || !isFields(known)) return edited;
  const unknown = Object.entries(whole).filter(([key]) => !Object.hasOwn(known, key));
  const inner = Object.entries(edited).map(([key, value]) => [
    key,
    withUnknownFields(value, whole[key], known[key]),
  ]);
  return Object.fromEntries([...unknown, ...inner]) as T;
}
