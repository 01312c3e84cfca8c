/** Keys and their new values. Null removes a key. */
export type Writes = Map<string, string | null>;

export type Entry = [key: string, value: string];

export interface KeyRange {
  from: string;
  /** Left out. */
  to: string;
  limit?: number;
}

export function startingWith(prefix: string): KeyRange {
  return { from: prefix, to: `${prefix}\uffff` };
}

export interface Eviction {
  /** The system may clear the app's storage to make room. */
  isPossible: boolean;
  /** Offers to install the web app, after which browsers keep its storage. Null where they do not offer it. */
  install: (() => Promise<void>) | null;
}
