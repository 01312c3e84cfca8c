import { MM_PER_M } from '@ows/core/body/drawing/outlines';
import { shapesOf } from '@ows/core/review/figure';
import { angleFor, guideFor, markedPoints, marksOn, stickFigure } from '@ows/core/review/markup';
import type { Remark } from '@ows/core/review/remarks';
import { framing, type Stage } from '@ows/core/review/stage';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { ShapePath } from '@/components/figure/Drawing';
import { Text } from '@/components/ui/Text';
import { colors, radius, space, type ColorName } from '@/theme';
import { figuresOf } from './words';

interface LineProps {
  path: string;
  color: ColorName;
  width: number;
  dashed?: boolean;
  testID?: string;
}

/** With a dark edge, so that it shows on the pale figure and on any video. */
function Line({ path, color, width, dashed, testID }: LineProps): ReactElement | null {
  if (!path) return null;
  const line = { d: path, fill: 'none', strokeLinecap: 'round', strokeLinejoin: 'round' } as const;
  const strokeDasharray = dashed ? [2.5 * width, 2.5 * width] : undefined;
  return (
    <>
      <Path {...line} stroke={colors.scrim} strokeWidth={1.8 * width} strokeDasharray={strokeDasharray} />
      <Path
        {...line}
        testID={testID}
        stroke={colors[color]}
        strokeWidth={width}
        strokeDasharray={strokeDasharray}
      />
    </>
  );
}

interface Props {
  stage: Stage;
  atMs: number;
  height: number;
  /** The fault to mark now. */
  remark?: Remark;
  /** Whether this is the moment that its measurement belongs to. */
  atWorst: boolean;
  withBest: boolean;
  /** The athlete's video, in place of the figure. */
  backdrop?: ReactNode;
  children?: ReactNode;
}

export function Picture({
  stage,
  atMs,
  height,
  remark,
  atWorst,
  withBest,
  backdrop,
  children,
}: Props): ReactElement {
  const { t } = useTranslation('review');
  const [width, setWidth] = useState(height);
  const view = framing(stage.bounds, width / height);
  const pxPerM = width / view.width;
  const mmPerPx = MM_PER_M / pxPerM;
  const body = stage.bodyAt(atMs);
  const best = withBest ? stage.bestAt(atMs) : null;
  const marked = body && remark ? markedPoints(body, remark) : [];
  const figures = atWorst && remark?.measurement && marked[0] ? figuresOf(remark.measurement) : null;
  // In the top corner that the head is further from.
  const calloutSide = body && body[0]![0] > view.x + view.width / 2 ? styles.atLeft : styles.atRight;

  return (
    <View
      style={[styles.picture, { height }]}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width || height)}
    >
      {backdrop ? (
        <View
          style={{
            position: 'absolute',
            left: -view.x * pxPerM,
            top: -view.y * pxPerM,
            width: stage.picture.width * pxPerM,
            height: stage.picture.height * pxPerM,
          }}
        >
          {backdrop}
        </View>
      ) : null}
      <View
        accessible
        role="img"
        aria-label={t('picture')}
        testID="review-figure"
        style={StyleSheet.absoluteFill}
      >
        <Svg
          width="100%"
          height="100%"
          viewBox={[view.x, view.y, view.width, view.height]
            .map((metres) => Math.round(metres * MM_PER_M))
            .join(' ')}
        >
          {body &&
            !backdrop &&
            shapesOf(body).map((shape, index) => (shape.path ? <ShapePath key={index} {...shape} /> : null))}
          {body && backdrop ? <Line path={stickFigure(body)} color="text" width={3 * mmPerPx} /> : null}
          {best && (
            <Line testID="review-best-figure" path={stickFigure(best)} color="good" width={3 * mmPerPx} />
          )}
          {body && remark && (
            <>
              {!best && <Line dashed path={guideFor(body, remark)} color="good" width={2.5 * mmPerPx} />}
              <Line path={angleFor(body, remark)} color="fault" width={3 * mmPerPx} />
              <Line testID="review-marks" path={marksOn(marked)} color="fault" width={3.5 * mmPerPx} />
            </>
          )}
        </Svg>
      </View>
      {figures && (
        <View testID="review-callout" style={[styles.callout, calloutSide]}>
          <Text variant="title" color="faultText" allowFontScaling={false}>
            {figures.value}
          </Text>
          <Text variant="caption" color="textSoft" allowFontScaling={false}>
            {`${t('target')} ${figures.target}`}
          </Text>
        </View>
      )}
      {!body && (
        <Text variant="heading" color="muted" center>
          {t('unseen')}
        </Text>
      )}
      <View style={styles.note}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  picture: {
    justifyContent: 'center',
    borderRadius: radius.lg,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
    overflow: 'hidden',
  },
  callout: {
    position: 'absolute',
    top: space.sm,
    alignItems: 'center',
    paddingHorizontal: space.sm,
    paddingBottom: space.sm,
    borderRadius: radius.md,
    borderWidth: 1,
    borderColor: colors.fault,
    backgroundColor: colors.page,
  },
  atLeft: { left: space.sm },
  atRight: { right: space.sm },
  note: { position: 'absolute', left: space.sm, bottom: space.sm },
});
