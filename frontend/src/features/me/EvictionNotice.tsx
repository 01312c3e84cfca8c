import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Layout';
import { Notice } from '@/components/ui/Notice';
import { screenStyles } from '@/components/ui/Screen';
import { GUEST, useOwner } from '@/data/owner';
import { useEviction } from '@/platform/storageEviction';
import { exportData } from './files/exportData';

/** For a guest whose browser has not promised to keep the only copy of their history. */
export function EvictionNotice(): ReactElement | null {
  const { t } = useTranslation('me');
  const { owner } = useOwner();
  const { isPossible, install } = useEviction();
  const [isExporting, setIsExporting] = useState(false);
  if (!isPossible || owner !== GUEST) return null;

  function startExport(): void {
    setIsExporting(true);
    void exportData().finally(() => setIsExporting(false));
  }

  return (
    <Notice
      testID="eviction"
      kind="caution"
      message={t(install ? 'eviction.installable' : 'eviction.possible')}
    >
      <Row>
        {install && (
          <Button
            testID="eviction-install"
            kind="secondary"
            label={t('eviction.install')}
            style={screenStyles.fill}
            onPress={install}
          />
        )}
        <Button
          testID="eviction-export"
          kind="secondary"
          label={t('eviction.export')}
          style={screenStyles.fill}
          busy={isExporting}
          onPress={startExport}
        />
      </Row>
    </Notice>
  );
}
