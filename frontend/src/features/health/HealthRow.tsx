import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow, ToggleRow } from '@/components/ui/ListRow';
import { toast } from '@/components/ui/toast';
import { useSettings } from '@/data/settings';
import { healthStore } from '@/platform/health';
import { setHealthSync } from './healthSync';

export function HealthRow(): ReactElement {
  const { t } = useTranslation('me');
  const on = useSettings((settings) => settings.healthSync);

  async function change(wanted: boolean): Promise<void> {
    const outcome = await setHealthSync(wanted).catch(() => 'failed' as const);
    if (outcome !== 'done') toast(t(`health.${outcome}`), 'caution');
  }

  const row = { testID: 'health-sync', icon: 'heart', title: t('health.title') } as const;
  if (!healthStore) return <ListRow {...row} color="muted" detail={t('health.notInBrowser')} />;
  return <ToggleRow {...row} detail={t('health.detail')} value={on} onChange={change} />;
}
