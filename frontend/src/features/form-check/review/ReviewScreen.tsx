import type { ExerciseSet } from '@ows/core/contract/workout';
import { repNumbers } from '@ows/core/review/reps';
import { takeOfHold, takeOfRep } from '@ows/core/review/take';
import { useEffect, useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Column, Row } from '@/components/ui/Layout';
import { DetailScreen, goBack } from '@/components/ui/Screen';
import { Empty } from '@/components/ui/States';
import { footageOf } from './footage';
import { useAskedReview, type Opening } from './open';
import { RepFigures } from './RepFigures';
import { Replay, type Viewing } from './Replay';
import { Verdict } from './Verdict';

/** One rep after another, or a hold. */
function Review({ set, opening }: { set: ExerciseSet; opening: Opening }): ReactElement {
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
    <DetailScreen testID="review" title={title} footer={footer}>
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
        <Verdict set={set} rep={rep} take={take} onChoose={(chosen) => show({ index, fault: chosen })} />
        {rep && <RepFigures set={set} rep={rep} />}
      </Column>
    </DetailScreen>
  );
}

export function ReviewScreen(): ReactElement {
  const { t } = useTranslation(['review', 'common']);
  const [asked] = useState(useAskedReview.getState);
  useEffect(() => useAskedReview.setState(null, true), []);
  if (asked) return <Review {...asked} />;
  return (
    <DetailScreen testID="review" title={t('title.none')}>
      <Empty testID="review-empty" icon="body" title={t('none')}>
        <Button testID="review-leave" kind="secondary" label={t('common:back')} onPress={goBack} />
      </Empty>
    </DetailScreen>
  );
}

const styles = StyleSheet.create({ step: { flex: 1 } });
