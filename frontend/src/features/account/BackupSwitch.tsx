import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { ToggleRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { reportSave } from '@/components/ui/toast';
import { setAutomaticBackup } from '@/sync/choice';
import { useSyncStatus } from '@/sync/status';

export function BackupSwitch(): ReactElement {
  const { t } = useTranslation('account');
  const isOn = useSyncStatus(({ automatic }) => automatic);
  const words = useSyncStatus(({ workoutsOnly }) => (workoutsOnly ? 'backup.workoutsOnly' : 'backup'));
  return (
    <ToggleRow
      testID="backup-switch"
      icon="sync"
      title={t(`${words}.switch`)}
      detail={t(`${words}.switchDetail`)}
      value={isOn}
      onChange={(on) => reportSave(setAutomaticBackup(on))}
    />
  );
}

/** For an athlete whose switch covers workouts alone. */
export function WiderBackupOffer(): ReactElement | null {
  const { t } = useTranslation('account');
  if (!useSyncStatus(({ workoutsOnly }) => workoutsOnly)) return null;
  return (
    <Notice testID="workouts-only" message={t('backup.workoutsOnly.offer')}>
      <Button
        testID="widen-backup"
        kind="secondary"
        label={t('backup.workoutsOnly.widen')}
        onPress={() => void reportSave(setAutomaticBackup(true))}
      />
    </Notice>
  );
}
