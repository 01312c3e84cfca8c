import type { PlannedSet } from '@ows/core/workouts/routine';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { ExerciseFigure } from '@/components/figure/ExerciseFigure';
import { Appear } from '@/components/ui/Appear';
import { Button } from '@/components/ui/Button';
import { Column, Row } from '@/components/ui/Layout';
import { Ring } from '@/components/ui/Progress';
import { Text } from '@/components/ui/Text';
import { useSideways } from '@/components/ui/useSideways';
import { spokenDuration } from '@/data/format';
import { announce } from '@/features/form-check/announce';
import { clockDigits, HugeNumber } from '@/features/form-check/HugeNumber';
import { useSecondsSince } from '@/features/form-check/useSecondsSince';
import { spokenPlan } from '@/features/form-check/words';
import { exerciseName, formatAmount } from '@/data/exerciseNames';
import { buzz } from '@/platform/haptics';
import { stopSpeaking } from '@/platform/voice';
import { colors, radius, space } from '@/theme';

const EXTRA_SECONDS = 15;
const WARNING_SECONDS = 10;
const LARGEST_RING = 280;

interface Props {
  seconds: number;
  next: PlannedSet;
  onOver: () => void;
}

export function RestSheet({ seconds, next, onOver }: Props): ReactElement {
  const { t } = useTranslation('player');
  const [startMs] = useState(() => performance.now());
  const [total, setTotal] = useState(seconds);
  const left = Math.max(0, total - (useSecondsSince(startMs) ?? 0));
  const sideways = useSideways();
  const ring = Math.min(LARGEST_RING, useWindowDimensions().height * (sideways ? 0.62 : 0.35));

  const introduce = useEffectEvent(() =>
    announce(t('say.rest', { time: spokenDuration(seconds * 1000), next: spokenPlan(next) })),
  );
  useEffect(() => introduce(), []);

  const onSecond = useEffectEvent((remaining: number) => {
    if (remaining === WARNING_SECONDS && total >= 2 * WARNING_SECONDS) {
      announce(t('say.soon', { time: spokenDuration(remaining * 1000) }));
    }
    if (remaining > 0) return;
    buzz('success');
    onOver();
  });
  useEffect(() => onSecond(left), [left]);

  const inside = ring * 0.66;
  return (
    <Appear testID="rest-sheet" style={[styles.sheet, sideways && styles.sideways]}>
      <View style={styles.ring}>
        <Ring size={ring} thickness={12} progress={left / total}>
          <Text variant="label" color="emberLight" allowFontScaling={false}>
            {t('rest')}
          </Text>
          <View style={{ width: inside, height: inside * 0.85 }}>
            <HugeNumber testID="rest-countdown" digits={clockDigits(left)} />
          </View>
        </Ring>
      </View>
      <Column grow={sideways}>
        <Row gap="md" testID="up-next" style={styles.next}>
          <View style={styles.figure}>
            <ExerciseFigure exerciseId={next.exerciseId} variant={next.variant} animated />
          </View>
          <View style={styles.fill}>
            <Text variant="label" color="muted" maxFontSizeMultiplier={1.3}>
              {t('upNext')}
            </Text>
            <Text variant="heading" numberOfLines={1}>
              {exerciseName(next.exerciseId, next.variant)}
            </Text>
            <Text variant="small" color="textSoft" maxFontSizeMultiplier={1.3}>
              {`${formatAmount(next.exerciseId, next.target)} · ${t('setOf', { number: next.setNumber, sets: next.sets })}`}
            </Text>
          </View>
        </Row>
        <Row style={styles.buttons}>
          <Button
            repeatable
            testID="add-rest"
            kind="secondary"
            label={t('addTime', { count: EXTRA_SECONDS })}
            aria-label={t('addTimeLabel', { count: EXTRA_SECONDS })}
            style={styles.fill}
            onPress={() => setTotal(total + EXTRA_SECONDS)}
          />
          <Button
            testID="skip-rest"
            label={t('skipRest')}
            style={styles.skip}
            onPress={() => {
              stopSpeaking();
              onOver();
            }}
          />
        </Row>
      </Column>
    </Appear>
  );
}

const styles = StyleSheet.create({
  sheet: {
    gap: space.lg,
    padding: space.lg,
    backgroundColor: colors.card,
    borderTopLeftRadius: radius.lg,
    borderTopRightRadius: radius.lg,
    borderWidth: 1,
    borderBottomWidth: 0,
    borderColor: colors.borderStrong,
  },
  sideways: { flex: 1, flexDirection: 'row', alignItems: 'center' },
  ring: { alignItems: 'center' },
  next: { padding: space.sm, borderRadius: radius.md, backgroundColor: colors.inset },
  figure: { width: 72, height: 72 },
  buttons: { alignItems: 'stretch' },
  fill: { flex: 1 },
  skip: { flex: 2 },
});
