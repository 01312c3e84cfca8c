import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '@/components/ui/Button';
import { Column } from '@/components/ui/Layout';
import { Notice } from '@/components/ui/Notice';
import { ProgressBar } from '@/components/ui/Progress';
import { reportSave } from '@/components/ui/toast';
import { updateSettings } from '@/data/settings';
import { openSignIn } from '@/components/SignInPrompt';
import { requestLocationAccess } from '@/platform/location';
import { needsHttps } from '@/platform/needsHttps';
import { colors, space } from '@/theme';
import { CARDS, Cards, StepCard } from './Cards';

const STEPS = [...CARDS, 'location', 'account'] as const;
const LOCATION_STEP = STEPS.indexOf('location');

export function Onboarding(): ReactElement {
  const { t } = useTranslation(['onboarding', 'common', 'map']);
  const { top, bottom } = useSafeAreaInsets();
  const [index, setIndex] = useState(0);
  const [refused, setRefused] = useState(false);
  const step = STEPS[index] ?? 'account';

  const next = (): void => setIndex(index + 1);
  // The setting takes effect before it is saved, so a full disk cannot keep anyone out.
  const finish = (): void => void reportSave(updateSettings({ onboarded: true }));

  async function askForLocation(): Promise<void> {
    if ((await requestLocationAccess()) === 'granted') setIndex(LOCATION_STEP + 1);
    else setRefused(true);
  }

  function signIn(): void {
    openSignIn();
    finish();
  }

  return (
    <View testID="onboarding" style={[styles.page, { paddingTop: top, paddingBottom: bottom }]}>
      <View style={styles.padded}>
        <ProgressBar label={t('progress')} progress={(index + 1) / STEPS.length} />
      </View>
      {index < LOCATION_STEP ? <Cards index={index} onSwipe={setIndex} /> : <StepCard step={step} />}
      <Column gap="sm" style={styles.padded}>
        {index < LOCATION_STEP && <Button testID="onboarding-next" label={t('next')} onPress={next} />}
        {step === 'location' && needsHttps && (
          <>
            <Notice testID="location-refused" kind="caution" message={t('map:location.needsHttps')} />
            <Button testID="skip-location" label={t('next')} onPress={next} />
          </>
        )}
        {step === 'location' && !needsHttps && (
          <>
            {refused && <Notice testID="location-refused" kind="caution" message={t('location.refused')} />}
            <Button
              testID="allow-location"
              label={refused ? t('common:retry') : t('location.allow')}
              onPress={askForLocation}
            />
            <Button testID="skip-location" kind="quiet" label={t('location.skip')} onPress={next} />
          </>
        )}
        {step === 'account' && (
          <Button testID="onboarding-sign-in" kind="secondary" label={t('account.signIn')} onPress={signIn} />
        )}
        {step !== 'location' && (
          <Button
            testID="continue-as-guest"
            kind={step === 'account' ? 'main' : 'quiet'}
            label={t('account.guest')}
            onPress={finish}
          />
        )}
      </Column>
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: colors.page },
  padded: { padding: space.lg },
});
