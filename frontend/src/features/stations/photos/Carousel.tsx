import { useQuery } from '@tanstack/react-query';
import { Image } from 'expo-image';
import { useIsFocused } from 'expo-router';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSignedIn } from '@/api/session';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useConnection } from '@/data/connection';
import { fileUri } from '@/platform/files';
import { colors, space } from '@/theme';
import { photoUri } from './albums';
import { uploadFileOf } from './uploadJob';
import type { Slide } from './useSlides';

/** This many photos past the one in view are fetched, and so kept for use offline. */
const FETCH_AHEAD = 4;

interface PictureProps {
  slide: Slide;
  fit: 'cover' | 'contain';
  label: string;
  /** A decoded photo takes 8 MB, so only those beside the one in view are drawn. */
  drawn: boolean;
}

function Picture({ slide, fit, label, drawn }: PictureProps): ReactElement | null {
  const { t } = useTranslation('stations');
  const online = useConnection((connection) => connection.online);
  const [signedIn, focused] = [useSignedIn(), useIsFocused()];
  const mayDownload = signedIn && online && focused;
  const { data: uri, isPending } = useQuery({
    queryKey: ['photo-uri', slide.kind, slide.kind === 'preview' ? slide.uri : slide.id, mayDownload],
    queryFn({ signal }) {
      if (slide.kind === 'photo') return photoUri(slide.photo, mayDownload ? signal : null);
      return slide.kind === 'upload' ? fileUri(uploadFileOf(slide.id)) : slide.uri;
    },
    placeholderData: (previous) => previous,
    gcTime: 0,
  });
  if (!drawn) return null;
  if (uri) {
    return (
      <Image
        testID="station-photo"
        source={{ uri }}
        contentFit={fit}
        cachePolicy="memory"
        accessibilityLabel={label}
        style={StyleSheet.absoluteFill}
      />
    );
  }
  if (isPending) return <ActivityIndicator color={colors.ember} aria-label={label} />;
  return (
    <>
      <Icon name="cloud-offline" color="muted" />
      <Text variant="small" color="muted">
        {t('photos.notHere')}
      </Text>
    </>
  );
}

interface Props {
  testID: string;
  slides: readonly Slide[];
  index: number;
  onIndex: (index: number) => void;
  fit: PictureProps['fit'];
  onPress?: () => void;
}

/** Fills its parent. Swiping changes `index`, and changing `index` turns the page. */
export function Carousel({ testID, slides, index, onIndex, fit, onPress }: Props): ReactElement {
  const { t } = useTranslation('stations');
  const scroller = useRef<ScrollView>(null);
  const swipedTo = useRef({ index: 0, width: 0 });
  const [{ width, height }, setSize] = useState({ width: 0, height: 0 });

  useEffect(() => {
    if (swipedTo.current.index === index && swipedTo.current.width === width) return;
    swipedTo.current = { index, width };
    scroller.current?.scrollTo({ x: index * width, animated: false });
  }, [index, width]);

  return (
    <View
      style={StyleSheet.absoluteFill}
      onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setSize(layout)}
    >
      {width > 0 && (
        <ScrollView
          ref={scroller}
          testID={testID}
          horizontal
          pagingEnabled
          tabIndex={0}
          showsHorizontalScrollIndicator={false}
          scrollEventThrottle={50}
          // Phones cannot scroll to a page before the content has been laid out.
          onContentSizeChange={() => scroller.current?.scrollTo({ x: index * width, animated: false })}
          onScroll={({ nativeEvent }) => {
            const page = Math.round(nativeEvent.contentOffset.x / width);
            if (page === swipedTo.current.index || page < 0 || page >= slides.length) return;
            swipedTo.current = { index: page, width };
            onIndex(page);
          }}
        >
          {slides.map((slide, place) => {
            const label = t('photos.nth', { number: place + 1, count: slides.length });
            const page = [styles.page, { width, height }];
            const picture = place <= index + FETCH_AHEAD && (
              <Picture slide={slide} fit={fit} label={label} drawn={Math.abs(place - index) <= 1} />
            );
            return onPress ? (
              <Pressable
                key={slide.id}
                testID={`${testID}-page`}
                role="button"
                aria-label={label}
                onPress={onPress}
                style={page}
              >
                {picture}
              </Pressable>
            ) : (
              <View key={slide.id} style={page}>
                {picture}
              </View>
            );
          })}
        </ScrollView>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ page: { alignItems: 'center', justifyContent: 'center', gap: space.xs } });
