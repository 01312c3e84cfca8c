import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ToggleRow } from '@/components/ui/ListRow';
import { reportSave } from '@/components/ui/toast';
import { useRecord } from '@/data/useRecords';
import { BACKUP_STATE_ID, backupState, setAutomaticBackup } from '@/sync/workoutBackup';

export function BackupSwitch(): ReactElement {
  const { t } = useTranslation('account');
  const { record } = useRecord(backupState, BACKUP_STATE_ID);
  return (
    <ToggleRow
      testID="backup-switch"
      icon="sync"
      title={t('backup.switch')}
      detail={t('backup.switchDetail')}
      value={Boolean(record?.automaticAfterId)}
      onChange={(on) => reportSave(setAutomaticBackup(on))}
    />
  );
}
