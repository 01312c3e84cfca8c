import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, Pressable, ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, COLUMN_WIDTH, radius, space } from '@/theme';
import { Appear } from './Appear';
import { IconButton } from './Button';
import { Column, Row } from './Layout';
import { Overlay } from './Overlay';
import { pressedOnce } from './TapShield';
import { Text } from './Text';

interface Props {
  testID: string;
  title: string;
  onClose: () => void;
  /** Stays in view under content that scrolls. */
  footer?: ReactNode;
  children: ReactNode;
}

/** A solid bottom sheet. It is open while it is mounted. */
export function Sheet({ testID, title, onClose, footer, children }: Props): ReactElement {
  const { t } = useTranslation();
  const { bottom } = useSafeAreaInsets();
  return (
    <Overlay transparent label={title} onClose={onClose}>
      <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
        <Pressable aria-hidden tabIndex={-1} onPress={pressedOnce(onClose)} style={StyleSheet.absoluteFill} />
        <Appear testID={testID} style={[styles.sheet, { paddingBottom: bottom }]}>
          <Row style={styles.header}>
            <Text variant="heading" role="heading" style={styles.title}>
              {title}
            </Text>
            <IconButton testID={`${testID}-close`} icon="close" label={t('close')} onPress={onClose} />
          </Row>
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content} tabIndex={0}>
            {children}
          </ScrollView>
          {footer ? (
            <Column gap="sm" style={styles.footer}>
              {footer}
            </Column>
          ) : null}
        </Appear>
      </KeyboardAvoidingView>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, alignItems: 'center', justifyContent: 'flex-end', backgroundColor: colors.scrim },
  sheet: {
    width: '100%',
    maxWidth: COLUMN_WIDTH,
    maxHeight: '88%',
    backgroundColor: colors.card,
    borderTopLeftRadius: radius.lg,
    borderTopRightRadius: radius.lg,
    borderWidth: 1,
    borderBottomWidth: 0,
    borderColor: colors.borderStrong,
  },
  header: { paddingLeft: space.lg, paddingRight: space.xs, paddingTop: space.sm },
  title: { flex: 1 },
  content: { gap: space.lg, padding: space.lg, paddingTop: space.sm },
  footer: { padding: space.lg, paddingTop: space.sm },
});
