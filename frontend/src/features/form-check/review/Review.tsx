import type { FaultId } from '@ows/core/coach/faults';
import type { ExerciseSet } from '@ows/core/contract/workout';
import { repNumbers } from '@ows/core/review/reps';
import { takeOfHold, takeOfRep } from '@ows/core/review/take';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Column, Row } from '@/components/ui/Layout';
import { Overlay } from '@/components/ui/Overlay';
import { DetailScreen } from '@/components/ui/Screen';
import { useSideways } from '@/components/ui/useSideways';
import { colors, COLUMN_WIDTH } from '@/theme';
import { footageOf } from './footage';
import { RepFigures } from './RepFigures';
import { Replay, type Viewing } from './Replay';
import { Verdict } from './Verdict';

export interface Opening {
  /** A place in the rep log. A hold has none. */
  index?: number;
  fault?: FaultId;
}

interface Props {
  set: ExerciseSet;
  opening: Opening;
  onClose: () => void;
}

/** One rep after another, or a hold, over the summary whose landmarks it plays. */
export function Review({ set, opening, onClose }: Props): ReactElement {
  const { t } = useTranslation('review');
  const [{ index, fault }, show] = useState(opening);
  const [viewing, setViewing] = useState<Viewing>({ slow: false, withBest: false });
  const [footage] = useState(() => footageOf(set.id));
  const take = useMemo(
    () =>
      index === undefined
        ? takeOfHold(set, footage?.clip, fault)
        : takeOfRep(set, index, footage?.clip, fault),
    [set, index, footage, fault],
  );
  // A browser's Back closes the review, not the summary under it with its landmarks.
  usePreventRemove(true, onClose);
  const sideways = useSideways();
  const numbers = repNumbers(set.repLog);
  const rep = index === undefined ? undefined : set.repLog[index];
  const number = index === undefined ? undefined : numbers[index];
  const title = !rep ? t('title.hold') : number ? t('title.rep', { number }) : t('title.uncounted');

  const footer = index !== undefined && set.repLog.length > 1 && (
    <Row>
      {(['previous', 'next'] as const).map((way) => {
        const to = index + (way === 'next' ? 1 : -1);
        return (
          <Button
            key={way}
            repeatable
            testID={`review-${way}`}
            kind="secondary"
            label={t(way)}
            disabled={!set.repLog[to]}
            style={styles.step}
            onPress={() => show({ index: to, fault })}
          />
        );
      })}
    </Row>
  );
  return (
    <Overlay label={title} onClose={onClose}>
      <View style={styles.page}>
        <View style={[styles.column, !sideways && styles.upright]}>
          <DetailScreen testID="review" title={title} footer={footer} onBack={onClose}>
            <Column gap="sm">
              <Replay
                key={`${index} ${take.shown?.fault}`}
                take={take}
                spans={rep ? undefined : set.holdTimeline}
                bestLabel={rep ? t('best.rep', { number: numbers[take.best?.index ?? 0] }) : t('best.hold')}
                Backdrop={footage?.Backdrop}
                viewing={viewing}
                onViewing={setViewing}
              />
              <Verdict
                set={set}
                rep={rep}
                take={take}
                onChoose={(chosen) => show({ index, fault: chosen })}
              />
              {rep && <RepFigures set={set} rep={rep} />}
            </Column>
          </DetailScreen>
        </View>
      </View>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, alignItems: 'center', backgroundColor: colors.page },
  column: { flex: 1, width: '100%' },
  upright: { maxWidth: COLUMN_WIDTH },
  step: { flex: 1 },
});
