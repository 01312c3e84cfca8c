import type { Station } from '@ows/core/contract/station';
import { workingEquipment } from '@ows/core/stations/equipment';
import type { StationPack } from '@ows/core/stations/pack';
import { LinearGradient } from 'expo-linear-gradient';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { EquipmentDrawing } from '@/components/equipment/EquipmentDrawing';
import { ExerciseFigure } from '@/components/figure/ExerciseFigure';
import { openSignIn } from '@/components/SignInPrompt';
import { Chip, Tag } from '@/components/ui/Chip';
import { Row } from '@/components/ui/Layout';
import { ProgressBar } from '@/components/ui/Progress';
import { Text } from '@/components/ui/Text';
import { colors, COLUMN_WIDTH, space } from '@/theme';
import { Carousel } from '../photos/Carousel';
import { creditOf } from '../photos/credit';
import { UploadNotice } from '../photos/UploadNotice';
import { useSlides } from '../photos/useSlides';
import { Viewer } from '../photos/Viewer';
import { TrailDrawing } from './TrailDrawing';
import { useTrailStops } from './useTrailStops';

const HEIGHT = 264;
/** How far the name reaches up into the picture. */
const OVERLAP = 48;

/** Where one, two or three drawings stand, the nearest last. */
const STAGES = [
  [{ left: '17%', width: '66%', bottom: 52 }],
  [
    { left: '44%', width: '54%', bottom: 84 },
    { left: '0%', width: '62%', bottom: 48 },
  ],
  [
    { left: '-2%', width: '42%', bottom: 112 },
    { left: '60%', width: '42%', bottom: 112 },
    { left: '20%', width: '60%', bottom: 44 },
  ],
] as const;

/** Our drawings of what is there, else of its trail, else of an athlete on open ground. */
function Scene({ station }: { station: Station }): ReactElement {
  const pieces = workingEquipment(station)
    .filter((piece) => piece !== 'sign')
    .slice(0, STAGES.length)
    .reverse();
  const stops = useTrailStops(station);
  return (
    <LinearGradient
      testID="station-drawings"
      colors={[colors.emberDeep, colors.card, colors.page]}
      locations={[0, 0.55, 1]}
      style={StyleSheet.absoluteFill}
    >
      <View style={styles.stage}>
        {pieces.map((piece, place) => (
          <View key={piece} style={[styles.placed, STAGES[pieces.length - 1]?.[place]]}>
            <EquipmentDrawing id={piece} />
          </View>
        ))}
        {pieces.length === 0 && (
          <View style={stops.length > 1 ? styles.trail : styles.athlete}>
            {stops.length > 1 ? (
              <TrailDrawing stops={stops} here={station} />
            ) : (
              <ExerciseFigure exerciseId="lunge" />
            )}
          </View>
        )}
      </View>
    </LinearGradient>
  );
}

export function Hero({ station, pack }: { station: Station; pack: StationPack | null }): ReactElement {
  const { t } = useTranslation('stations');
  const { slides, loadMore, behindSignIn } = useSlides(station, pack);
  // The page is held with the first photo's id, so that a photo just added comes into view.
  const [turned, setTurned] = useState<{ index: number; firstId?: string }>({ index: 0 });
  const [isViewing, setViewing] = useState(false);
  const firstId = slides[0]?.id;
  const index = turned.firstId === firstId ? Math.max(0, Math.min(turned.index, slides.length - 1)) : 0;
  const slide = slides[index];
  const { park, town } = station.facts ?? {};
  const whereabouts = [park, town].filter((place) => place && place !== station.name).join(', ');

  function turnTo(page: number): void {
    setTurned({ index: page, firstId });
    if (page >= slides.length - 3) loadMore();
  }

  return (
    <View>
      <View style={styles.media}>
        {slide ? (
          <>
            <Carousel
              key={firstId}
              testID="photo-carousel"
              slides={slides}
              index={index}
              onIndex={turnTo}
              fit="cover"
              onPress={() => setViewing(true)}
            />
            <LinearGradient
              colors={[`${colors.page}00`, `${colors.page}D9`, colors.page]}
              locations={[0, 0.6, 1]}
              style={styles.scrim}
            />
            <Row style={[styles.credit, behindSignIn > 0 && styles.hidden]}>
              <View style={styles.shrink}>
                <Tag
                  testID="photo-credit"
                  icon={slide.kind === 'upload' ? 'cloud-upload' : 'camera'}
                  label={creditOf(slide)}
                />
              </View>
              {slides.length > 1 && (
                <Tag
                  testID="photo-count"
                  label={t('photos.position', { number: index + 1, count: slides.length })}
                />
              )}
            </Row>
            {slide.kind === 'upload' && slide.progress !== null && (
              <ProgressBar progress={slide.progress} label={creditOf(slide)} />
            )}
          </>
        ) : (
          <Scene station={station} />
        )}
        {behindSignIn > 0 && (
          <Chip
            testID="photos-behind-sign-in"
            role="button"
            aria-checked={undefined}
            icon="images"
            label={t('photos.behindSignIn', { count: behindSignIn })}
            onPress={openSignIn}
            style={styles.signIn}
          />
        )}
      </View>
      <Text variant="title" role="heading" testID="station-name" style={styles.name}>
        {station.name}
      </Text>
      {whereabouts !== '' && (
        <Text color="textSoft" testID="station-place">
          {whereabouts}
        </Text>
      )}
      {slide?.kind === 'upload' && (slide.progress === null || slide.problem !== undefined) && (
        <View style={styles.upload}>
          <UploadNotice item={slide.item} problem={slide.problem} />
        </View>
      )}
      {isViewing && slide && (
        <Viewer slides={slides} index={index} onIndex={turnTo} onClose={() => setViewing(false)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  media: {
    height: HEIGHT,
    marginTop: -space.lg,
    marginHorizontal: -space.lg,
    overflow: 'hidden',
    backgroundColor: colors.card,
  },
  stage: { flex: 1, width: '100%', maxWidth: COLUMN_WIDTH, alignSelf: 'center' },
  placed: { position: 'absolute' },
  athlete: { position: 'absolute', top: space.lg, bottom: OVERLAP + space.sm, left: '20%', right: '20%' },
  trail: { position: 'absolute', top: space.sm, bottom: OVERLAP + space.xs, left: 0, right: 0 },
  scrim: { position: 'absolute', left: 0, right: 0, bottom: 0, height: 120, pointerEvents: 'none' },
  credit: {
    position: 'absolute',
    top: space.md,
    left: space.lg,
    right: space.lg,
    justifyContent: 'space-between',
    pointerEvents: 'none',
  },
  hidden: { display: 'none' },
  signIn: { position: 'absolute', top: space.sm, right: space.lg },
  upload: { marginTop: space.md },
  shrink: { flexShrink: 1 },
  name: { marginTop: -OVERLAP, position: 'relative', pointerEvents: 'none' },
});
