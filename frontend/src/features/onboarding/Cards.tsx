import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View, type LayoutRectangle } from 'react-native';
import Swiper from 'react-native-onboarding-swiper';
import { Column } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { useSideways } from '@/components/ui/useSideways';
import { colors, space } from '@/theme';
import { Artwork, type ArtworkName } from './Artwork';

export const CARDS = ['stations', 'formCheck', 'races'] as const;

export function StepCard({ step }: { step: ArtworkName }): ReactElement {
  const { t } = useTranslation('onboarding');
  const sideways = useSideways();
  return (
    <ScrollView
      testID={`onboarding-${step}`}
      contentContainerStyle={[styles.card, sideways && styles.beside]}
      tabIndex={0}
    >
      <View aria-hidden style={styles.artwork}>
        <Artwork name={step} />
      </View>
      <Column grow={sideways}>
        <Text variant="title" role="heading">
          {t(`${step}.title`)}
        </Text>
        <Text color="textSoft">{t(`${step}.detail`)}</Text>
      </Column>
    </ScrollView>
  );
}

const PAGES = CARDS.map(() => ({ backgroundColor: colors.page, image: <View />, title: '', subtitle: '' }));

export function Cards({ index, onSwipe }: { index: number; onSwipe: (index: number) => void }): ReactElement {
  const [{ width, height }, setBox] = useState<Pick<LayoutRectangle, 'width' | 'height'>>({
    width: 0,
    height: 0,
  });
  return (
    <View style={styles.fill} onLayout={(event) => setBox(event.nativeEvent.layout)}>
      {width > 0 && (
        <Swiper
          pages={PAGES}
          currentPage={index}
          pageIndexCallback={(shown) => setTimeout(() => onSwipe(shown))}
          showPagination={false}
          controlStatusBar={false}
          // The library's own pages take the window's size, which is wider than the app's column.
          flatlistProps={{
            getItemLayout: (_pages: unknown, page: number) => ({
              index: page,
              length: width,
              offset: width * page,
            }),
            renderItem: ({ index: page }: { index: number }) => (
              <View style={{ width, height }}>
                <StepCard step={CARDS[page] ?? 'stations'} />
              </View>
            ),
          }}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  card: { flexGrow: 1, gap: space.md, paddingHorizontal: space.lg },
  beside: { flexDirection: 'row', alignItems: 'center' },
  artwork: { flex: 1, minHeight: 160 },
});
