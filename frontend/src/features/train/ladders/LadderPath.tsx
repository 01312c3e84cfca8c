import { factsOf, keyOf, type Movement } from '@ows/core/exercises/catalogue';
import { type LadderId, rungsOf } from '@ows/core/exercises/ladders';
import {
  missingFor,
  placeOn,
  saidNotYet,
  timesMet,
  type TrainingLog,
  WORKOUTS_TO_MOVE_UP,
} from '@ows/core/workouts/standing';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { formatAmount } from '@/data/exerciseNames';
import { colors, radius, space } from '@/theme';
import { MovementRow } from '../MovementRow';
import { describePrerequisite } from '../words';

type State = 'behind' | 'here' | 'ahead' | 'locked';

function Marker({ state, number }: { state: State; number: number }): ReactElement {
  return (
    <View style={[styles.marker, state === 'behind' && styles.behind, state === 'here' && styles.here]}>
      {state === 'behind' || state === 'locked' ? (
        <Icon
          name={state === 'behind' ? 'checkmark' : 'lock-closed'}
          size={14}
          color={state === 'behind' ? 'text' : 'muted'}
        />
      ) : (
        <Text
          variant="smallStrong"
          color={state === 'here' ? 'onEmber' : 'textSoft'}
          maxFontSizeMultiplier={1}
        >
          {number}
        </Text>
      )}
    </View>
  );
}

interface Props {
  ladder: LadderId;
  log: TrainingLog;
}

/** The rungs from the easiest down the page, joined by a line that is lit as far as the athlete has come. */
export function LadderPath({ ladder, log }: Props): ReactElement {
  const { t } = useTranslation('train');
  const rungs = rungsOf(ladder);
  const place = placeOn(log, ladder) ?? -1;

  function describe(rung: Movement, index: number): { state: State; detail: string } {
    const [first, top] = factsOf(rung).range;
    const amount = formatAmount(rung.exerciseId, top);
    const missing = missingFor(log, rung);
    if (index === place)
      return {
        state: 'here',
        detail: t('ladder.here', { amount, met: timesMet(log, rung), all: WORKOUTS_TO_MOVE_UP }),
      };
    const range = t('ladder.range', { first, amount });
    if (index < place) return { state: 'behind', detail: range };
    if (missing.length > 0)
      return {
        state: 'locked',
        detail: t('ladder.needs', { needs: missing.map(describePrerequisite).join(', ') }),
      };
    return { state: 'ahead', detail: saidNotYet(log, rung) ? t('ladder.notYet') : range };
  }

  return (
    <View testID="ladder-path">
      {rungs.map((rung, index) => {
        const { state, detail } = describe(rung, index);
        return (
          <View key={keyOf(rung)} style={styles.rung}>
            <View aria-hidden style={styles.rail}>
              <View style={[styles.line, index <= place && styles.lit, index === 0 && styles.hidden]} />
              <Marker state={state} number={index + 1} />
              <View
                style={[
                  styles.line,
                  index < place && styles.lit,
                  index === rungs.length - 1 && styles.hidden,
                ]}
              />
            </View>
            <View style={[styles.card, state === 'here' && styles.current]}>
              <MovementRow testID={`rung-${keyOf(rung)}`} movement={rung} detail={detail} />
            </View>
          </View>
        );
      })}
    </View>
  );
}

const MARKER = 28;

const styles = StyleSheet.create({
  rung: { flexDirection: 'row', gap: space.md },
  rail: { width: MARKER, alignItems: 'center' },
  line: { flex: 1, width: 2, backgroundColor: colors.borderStrong },
  lit: { backgroundColor: colors.earned },
  hidden: { opacity: 0 },
  marker: {
    width: MARKER,
    height: MARKER,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.inset,
  },
  behind: { backgroundColor: colors.earned },
  here: { backgroundColor: colors.ember },
  card: {
    flex: 1,
    marginVertical: space.xs,
    overflow: 'hidden',
    borderRadius: radius.md,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  current: { borderColor: colors.ember },
});
