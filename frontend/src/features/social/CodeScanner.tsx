import { readFriendCode } from '@ows/core/social/friendCode';
import { type ReactElement, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import { Loading } from '@/components/ui/States';
import { cameraPermission } from '@/platform/cameraPermission';
import type { CameraAccess } from '@/platform/cameraPermission/types';
import { needsHttps } from '@/platform/needsHttps';
import { QrCamera } from '@/platform/qr/QrCamera';
import { colors, radius } from '@/theme';

interface Props {
  /** Called once. */
  onCode: (code: string) => void;
  onClose: () => void;
}

export function CodeScanner({ onCode, onClose }: Props): ReactElement {
  const { t } = useTranslation(['social', 'common']);
  const [access, setAccess] = useState<CameraAccess | null>(null);
  const [sawOtherCode, setSawOtherCode] = useState(false);
  const isDone = useRef(false);

  useEffect(() => {
    const apply = (answer: Promise<CameraAccess>): void =>
      void answer.then(setAccess, () => setAccess('noCamera'));
    apply(cameraPermission.request());
    return cameraPermission.watch(() => apply(cameraPermission.check()));
  }, []);

  function read(text: string): void {
    const code = readFriendCode(text);
    if (!code) setSawOtherCode(true);
    else if (!isDone.current) {
      isDone.current = true;
      onCode(code);
    }
  }

  return (
    <Sheet testID="scanner" title={t('scan.title')} onClose={onClose}>
      {access === null && <Loading />}
      {access === 'allowed' && (
        <>
          <View style={styles.viewfinder}>
            <QrCamera onText={read} onFailure={setAccess} />
          </View>
          <Notice
            testID="scan-hint"
            kind={sawOtherCode ? 'caution' : 'info'}
            message={t(sawOtherCode ? 'scan.otherCode' : 'scan.hint')}
          />
        </>
      )}
      {(access === 'denied' || access === 'noCamera') && (
        <Notice
          testID="scan-unavailable"
          kind="caution"
          message={t(`scan.${needsHttps ? 'needsHttps' : access}`)}
        >
          {access === 'denied' && Platform.OS !== 'web' && (
            <Button
              testID="open-settings"
              kind="secondary"
              label={t('common:openSettings')}
              onPress={() => void cameraPermission.openSettings()}
            />
          )}
        </Notice>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  viewfinder: { aspectRatio: 1, borderRadius: radius.md, overflow: 'hidden', backgroundColor: colors.page },
});
