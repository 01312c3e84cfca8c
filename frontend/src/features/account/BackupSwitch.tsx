import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ToggleRow } from '@/components/ui/ListRow';
import { reportSave } from '@/components/ui/toast';
import { setAutomaticBackup } from '@/sync/choice';
import { useSyncStatus } from '@/sync/status';

export function BackupSwitch(): ReactElement {
  const { t } = useTranslation('account');
  const isOn = useSyncStatus(({ automatic }) => automatic);
  return (
    <ToggleRow
      testID="backup-switch"
      icon="sync"
      title={t('backup.switch')}
      detail={t('backup.switchDetail')}
      value={isOn}
      onChange={(on) => reportSave(setAutomaticBackup(on))}
    />
  );
}
