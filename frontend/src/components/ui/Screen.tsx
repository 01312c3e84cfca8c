import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, LARGE_TEXT_SCALE, space, TOUCH_TARGET } from '@/theme';
import { BackButtonTrap } from './BackButtonTrap';
import { IconButton } from './Button';
import { Column, Row } from './Layout';
import { Text } from './Text';
import { useTextScale } from './textScale';
import { useSideways } from './useSideways';

interface ScreenProps {
  testID: string;
  title: string;
  /** Icon buttons at the right of the title. */
  action?: ReactNode;
  /** The main button, stuck to the bottom. */
  footer?: ReactNode;
  /** False when the content scrolls or lays out by itself. It then gets no padding. */
  scroll?: boolean;
  children: ReactNode;
}

/** A screen opened by a link has nothing behind it. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

type BodyProps = Pick<ScreenProps, 'footer' | 'scroll' | 'children'> & { tight?: boolean };

/** Content with its main button under it, or beside it on a phone held sideways. */
export function ScreenBody({ footer, scroll = true, tight, children }: BodyProps): ReactElement {
  const sideways = useSideways();
  return (
    <View style={[styles.page, sideways && styles.beside]}>
      {scroll ? (
        <ScrollView
          keyboardShouldPersistTaps="handled"
          style={screenStyles.fill}
          contentContainerStyle={tight ? screenStyles.list : screenStyles.content}
          tabIndex={0}
        >
          {children}
        </ScrollView>
      ) : (
        <View style={styles.page}>{children}</View>
      )}
      {footer ? <View style={[styles.footer, sideways && styles.sideFooter]}>{footer}</View> : null}
    </View>
  );
}

function Frame({
  testID,
  header,
  bottom,
  ...body
}: BodyProps & { testID: string; header: ReactNode; bottom: number }): ReactElement {
  const { top } = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.page} testID={testID}>
      <View style={{ paddingTop: top }}>{header}</View>
      <ScreenBody {...body} />
      <View style={{ height: bottom }} />
    </KeyboardAvoidingView>
  );
}

interface TabScreenProps extends ScreenProps {
  subtitle?: string;
  /** The switch between the tab's sections, which stays under the title. */
  sections?: ReactNode;
}

/** One of the five tabs: a large title at the left with a muted line under it. */
export function TabScreen({ title, subtitle, action, sections, ...rest }: TabScreenProps): ReactElement {
  const sideways = useSideways();
  // The header never scrolls away, so it gives up its second line where height is short.
  const hasRoom = useTextScale() < LARGE_TEXT_SCALE && !sideways;
  const header = (
    <>
      <Row style={[styles.tabHeader, sideways && styles.lowHeader]}>
        <Column grow style={styles.titles}>
          <Text variant={sideways ? 'heading' : 'title'} role="heading" numberOfLines={1}>
            {title}
          </Text>
          {subtitle && hasRoom ? (
            <Text variant="small" color="muted">
              {subtitle}
            </Text>
          ) : null}
        </Column>
        {action}
      </Row>
      {sections ? <View style={styles.sections}>{sections}</View> : null}
    </>
  );
  return <Frame header={header} bottom={0} {...rest} />;
}

/** A screen above the tabs: a back chevron and a centred title. */
export function DetailScreen({
  title,
  action,
  onBack = goBack,
  ...rest
}: ScreenProps & { onBack?: () => void }): ReactElement {
  const { t } = useTranslation();
  const { bottom } = useSafeAreaInsets();
  const header = (
    <Row style={styles.detailHeader}>
      {onBack !== goBack && <BackButtonTrap onBack={onBack} />}
      <IconButton testID="back" icon="chevron-back" label={t('back')} onPress={onBack} />
      <Text
        variant="heading"
        role="heading"
        center
        numberOfLines={1}
        maxFontSizeMultiplier={1.2}
        style={styles.detailTitle}
      >
        {title}
      </Text>
      <Row style={styles.action}>{action}</Row>
    </Row>
  );
  return <Frame header={header} bottom={bottom} {...rest} />;
}

/** For a list that scrolls by itself inside a screen. */
export const screenStyles = StyleSheet.create({
  fill: { flex: 1 },
  content: { flexGrow: 1, gap: space.xl, padding: space.lg, paddingBottom: space.xl },
  list: { flexGrow: 1, gap: space.sm, padding: space.lg, paddingBottom: space.xl },
});

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: colors.page },
  tabHeader: { paddingHorizontal: space.lg, paddingTop: space.md, paddingBottom: space.xs },
  lowHeader: { minHeight: TOUCH_TARGET + space.xs, paddingTop: space.xs, paddingBottom: 0 },
  titles: { gap: 0 },
  sections: { paddingHorizontal: space.lg, paddingVertical: space.sm },
  detailHeader: { padding: space.xs, borderBottomWidth: 1, borderBottomColor: colors.border },
  detailTitle: { flex: 1 },
  action: { minWidth: TOUCH_TARGET, gap: 0 },
  footer: {
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderTopWidth: 1,
    borderColor: colors.border,
  },
  beside: { flexDirection: 'row' },
  sideFooter: { width: '36%', justifyContent: 'flex-end', borderTopWidth: 0, borderLeftWidth: 1 },
});
