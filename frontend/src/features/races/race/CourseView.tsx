import { sum } from '@ows/core/races/course';
import { currentStop, currentTarget, type Race } from '@ows/core/races/machine';
import { gapToBestMs, onClock } from '@ows/core/races/shown';
import { runningMs } from '@ows/core/races/splits';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Column, Grid, Row, Section } from '@/components/ui/Layout';
import { Notice } from '@/components/ui/Notice';
import { ProgressBar } from '@/components/ui/Progress';
import { DetailScreen } from '@/components/ui/Screen';
import { Tile } from '@/components/ui/Tile';
import { DASH, formatDistance, formatDuration } from '@/data/format';
import { useSettings } from '@/data/settings';
import { act, retrack, useLiveRace } from '../live/liveRace';
import { RouteDrawing } from '../RouteDrawing';
import { StopRows } from '../StopRows';
import { formatGap, runningPace, targetLabel } from '../words';
import { PhotoButton } from './PhotoButton';
import { askToAbort, askToSkip } from './questions';
import { RaceClock } from './RaceClock';
import { StopGuide } from './StopGuide';
import { TrackingNotice } from './TrackingNotice';

interface Props {
  race: Race;
  /** Opens the counter again after a set that fell short. */
  onCarryOn: () => void;
}

function Controls({ race, onCarryOn }: Props): ReactElement {
  const { t } = useTranslation('races');
  const mayClaimArrival = useLiveRace((live) => live.mayClaimArrival);
  const { state } = race.attempt;
  return (
    <>
      {mayClaimArrival && (
        <Button
          testID="claim-arrival"
          icon="location"
          label={t('race.claim')}
          onPress={() => act({ type: 'claim-arrival' })}
        />
      )}
      {state === 'atStation' && (
        <Button
          testID="begin-exercise"
          icon="barbell"
          label={t('race.begin')}
          onPress={() => act({ type: 'begin-exercise' })}
        />
      )}
      {state === 'exercising' && (
        <Button testID="carry-on" icon="barbell" label={t('race.carryOn')} onPress={onCarryOn} />
      )}
      <Row>
        <Button
          testID="end-race"
          kind="secondary"
          icon="stop"
          label={t('race.end')}
          onPress={() => void askToAbort()}
          style={styles.half}
        />
        {state === 'exercising' && (
          <Button
            testID="skip-target"
            kind="secondary"
            label={t('race.skip')}
            onPress={() => void askToSkip()}
            style={styles.half}
          />
        )}
      </Row>
    </>
  );
}

/** The race whenever the counter is not on screen. */
export function CourseView({ race, nowMs, onCarryOn }: Props & { nowMs: number }): ReactElement {
  const { t } = useTranslation('races');
  const units = useSettings((settings) => settings.units);
  const { best, mode, mayClaimArrival, hasGap, saveFailed } = useLiveRace();
  const { attempt, tracking } = race;
  const { state, stops, visits, splitsMs } = attempt;
  const [stop, target] = [currentStop(race), currentTarget(race)];
  const position = tracking.odometer.position;
  const gapMs = best && gapToBestMs(visits, best, nowMs);
  return (
    <DetailScreen
      testID="race-screen"
      title={attempt.runTitle}
      action={<PhotoButton attempt={attempt} />}
      footer={<Controls race={race} onCarryOn={onCarryOn} />}
    >
      <Column>
        <ProgressBar progress={splitsMs.length / stops.length} label={t('race.progress')} />
        <RaceClock state={state} ms={nowMs} />
        {saveFailed && <Notice testID="race-unsaved" kind="fault" message={t('race.saveFailed')} />}
        {state === 'exercising' && target && (
          <Notice testID="to-go" message={t('race.toGo', { target: targetLabel(target) })} />
        )}
        {mayClaimArrival && <Notice kind="caution" message={t('race.poorGps')} />}
        {hasGap && mode !== 'none' && (
          <Notice testID="track-gap" kind="caution" message={t('race.trackGap')} />
        )}
        {stop && (
          <StopGuide
            label={t('race.stopOf', { number: splitsMs.length + 1, count: stops.length })}
            stop={stop}
            fix={tracking.odometer.jump ? position : tracking.lastFix}
            locationOff={mode === 'none'}
            arrived={state !== 'running'}
          />
        )}
        <Grid>
          <Tile
            testID="race-distance"
            value={formatDistance(tracking.distanceM, units)}
            label={t('distance')}
          />
          <Tile
            testID="race-pace"
            value={runningPace(runningMs(attempt, nowMs), tracking.distanceM, units)}
            label={t('pace')}
          />
          <Tile
            testID="race-split"
            value={formatDuration(nowMs - onClock(sum(splitsMs)))}
            label={t('thisSplit')}
          />
          <Tile
            testID="race-gap"
            value={gapMs === null ? DASH : formatGap(gapMs)}
            color={gapMs === null ? 'text' : gapMs > 0 ? 'caution' : 'good'}
            label={t('toBest')}
          />
        </Grid>
        <RouteDrawing stops={stops} position={position} next={splitsMs.length} />
        {mode && mode !== 'background' && <TrackingNotice mode={mode} onAllowed={() => void retrack()} />}
      </Column>
      <Section title={t('splits')}>
        <StopRows stops={stops} visits={visits} best={best} />
      </Section>
    </DetailScreen>
  );
}

const styles = StyleSheet.create({ half: { flex: 1 } });
