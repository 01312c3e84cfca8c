import type { Settings } from '@ows/core/contract/settings';
import { RECORD_KINDS } from '@ows/core/records/kinds';
import { reportSave } from '@/components/ui/toast';
import { Collection } from '@/data/collection';
import { updateSettings, useSettings } from '@/data/settings';

const ID = 'training';

type Shared = Pick<Settings, 'units' | 'level'>;

/** The settings that follow an account to its devices. It has this record once backup has been switched on. */
export const preferences = new Collection({
  name: 'preferences',
  scope: 'athlete',
  ...RECORD_KINDS.preferences,
});

const sharedOf = ({ units, level }: Shared): Shared => ({ units, level });
const differ = (one: Shared, other: Shared): boolean =>
  one.units !== other.units || one.level !== other.level;

export async function startSharingPreferences(): Promise<void> {
  if (!(await preferences.get(ID))) await preferences.put({ id: ID, ...sharedOf(useSettings.getState()) });
}

async function copyToSettings(): Promise<void> {
  const record = await preferences.get(ID);
  if (record && differ(record, useSettings.getState())) await updateSettings(sharedOf(record));
}

async function copyFromSettings(): Promise<void> {
  const record = await preferences.get(ID);
  if (!record || !differ(record, useSettings.getState())) return;
  await preferences.update(ID, (saved) => ({ ...saved, ...sharedOf(useSettings.getState()) }));
}

export function followPreferences(): void {
  preferences.subscribe((change) => {
    if (!change || change.origin) void reportSave(copyToSettings());
  });
  useSettings.subscribe((now, before) => differ(now, before) && reportSave(copyFromSettings()));
}
