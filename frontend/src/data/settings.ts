import { settingsSchema, type Settings } from '@ows/core/contract/settings';
import * as z from 'zod';
import { create } from 'zustand';
import { Collection } from './collection';

const ID = 'settings';
const stored = new Collection({
  name: 'settings',
  scope: 'device',
  schema: settingsSchema.extend({ id: z.literal(ID) }),
});

export const useSettings = create<Settings>(() => settingsSchema.parse({}));

export async function loadSettings(): Promise<void> {
  useSettings.setState(settingsSchema.parse((await stored.get(ID)) ?? {}));
}

stored.subscribe((change) => {
  if (change?.origin === 'tab' && change.record) useSettings.setState(settingsSchema.parse(change.record));
});

/** Takes effect at once, and rejects if it could not be saved for next time. */
export function updateSettings(changes: Partial<Settings>): Promise<void> {
  useSettings.setState(changes);
  return stored.put({ ...useSettings.getState(), id: ID });
}
