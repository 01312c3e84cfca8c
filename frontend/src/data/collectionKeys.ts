export function recordKey(collection: string, owner: string, id: string): string {
  return `${collection}/${owner}/${id}`;
}

/** Under this and its id, each change to an account's record leaves a random text, for sync to find after a kill. */
export function changeNotePrefix(owner: string, collection: string): string {
  return `changed/${owner}/${collection}/`;
}

/** A text that is not JSON comes back as it is. */
export function parseStored(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return text;
  }
}

export function* inBatches<T>(items: readonly T[], size: number): Generator<T[]> {
  for (let start = 0; start < items.length; start += size) yield items.slice(start, start + size);
}
