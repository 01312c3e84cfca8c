import { VOICE_MODES, type VoiceMode } from '@ows/core/contract/settings';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { BackButtonTrap } from '@/components/ui/BackButtonTrap';
import { IconButton } from '@/components/ui/Button';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { reportSave } from '@/components/ui/toast';
import { Touchable } from '@/components/ui/Touchable';
import { updateSettings, useSettings } from '@/data/settings';
import { useScreenAwake } from '@/platform/keepAwake';
import { stopSpeaking } from '@/platform/voice';
import { colors, radius, space, TOUCH_TARGET } from '@/theme';

const VOICE_ICONS: Record<VoiceMode, IconName> = {
  coach: 'volume-high',
  counts: 'volume-low',
  mute: 'volume-mute',
};

function VoiceButton(): ReactElement {
  const { t } = useTranslation('formCheck');
  const mode = useSettings((settings) => settings.voice);
  const next = VOICE_MODES[VOICE_MODES.indexOf(mode) + 1] ?? VOICE_MODES[0];
  return (
    <Touchable
      testID="voice-mode"
      aria-label={t('voiceMode.label', { mode: t(`voiceMode.${mode}`) })}
      style={styles.voice}
      onPress={() => {
        if (next === 'mute') stopSpeaking();
        void reportSave(updateSettings({ voice: next }));
      }}
    >
      <Icon name={VOICE_ICONS[mode]} size={20} color={mode === 'mute' ? 'muted' : 'text'} />
      <Text variant="smallStrong" color="textSoft" maxFontSizeMultiplier={1.3}>
        {t(`voiceMode.${mode}`)}
      </Text>
    </Touchable>
  );
}

interface Props {
  testID: string;
  title: string;
  onClose?: () => void;
  header?: ReactNode;
  children: ReactNode;
}

/** What surrounds a set or a rest: the top bar, the safe area above and below, and a screen that stays on. */
export function SetFrame({ testID, title, onClose, header, children }: Props): ReactElement {
  const { t } = useTranslation('formCheck');
  const { top, bottom } = useSafeAreaInsets();
  useScreenAwake();
  return (
    <KeyboardAvoidingView behavior="padding" testID={testID} style={styles.page}>
      <View style={[styles.page, { paddingTop: top, paddingBottom: bottom }]}>
        <Row gap="xs" style={[styles.bar, !onClose && styles.barWithoutClose]}>
          {onClose && <IconButton testID="back" icon="close" label={t('leave')} onPress={onClose} />}
          <Text variant="heading" role="heading" numberOfLines={1} style={styles.title}>
            {title}
          </Text>
          <VoiceButton />
        </Row>
        {onClose && <BackButtonTrap onBack={onClose} />}
        {header}
        {children}
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: colors.page },
  bar: { padding: space.xs },
  barWithoutClose: { paddingLeft: space.lg },
  title: { flex: 1 },
  voice: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: space.md,
    borderRadius: radius.pill,
    overflow: 'hidden',
  },
});
