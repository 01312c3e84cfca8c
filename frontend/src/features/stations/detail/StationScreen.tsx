import { distanceM } from '@ows/core/stations/geo';
import { estimateMinutes } from '@ows/core/workouts/routine';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FreeTrainingButton } from '@/components/FreeTrainingButton';
import { Button } from '@/components/ui/Button';
import { Tag } from '@/components/ui/Chip';
import { Column } from '@/components/ui/Layout';
import { Notice } from '@/components/ui/Notice';
import { DetailScreen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useSideways } from '@/components/ui/useSideways';
import { formatDistance } from '@/data/format';
import { useSettings } from '@/data/settings';
import { DueCard, DueFooter, useDueAt } from '@/features/plans/TodayAtStation';
import { RunsAtStation } from '@/features/races/RunsAtStation';
import { playRoutine } from '@/data/trainingLinks';
import { routineName } from '@/data/routines';
import { usePosition } from '@/data/stations/position';
import { canBeCorrected, isPublic } from '../standing';
import { StationLoader, type LoadedStation } from '../StationLoader';
import { StationTags } from '../StationTags';
import { AboutSection } from './AboutSection';
import { Actions } from './Actions';
import { EquipmentSection } from './EquipmentSection';
import { FactsSection, openWords } from './FactsSection';
import { Glance } from './Glance';
import { Hero } from './Hero';
import { Review } from './Review';
import { SaveButton } from './SaveButton';
import { TipsSection } from './TipsSection';
import { TrailSection } from './TrailSection';
import { useFittingWorkouts } from './useFittingWorkouts';
import { useOpenState } from './useOpenState';
import { VisitsSection } from './VisitsSection';
import { WorkoutsSection } from './WorkoutsSection';

function StationPage({ station, edits, reportedByMe, pack }: LoadedStation): ReactElement {
  const { t } = useTranslation('stations');
  const units = useSettings((settings) => settings.units);
  const { position } = usePosition();
  // On a phone on its side, the name under the picture starts out of sight.
  const title = useSideways() ? station.name : t('title');
  const matches = useFittingWorkouts(station);
  const due = useDueAt(station);
  const open = useOpenState(station);
  const best = matches[0]?.routine;

  const start = best && (
    <>
      <Text variant="caption" color="textSoft" center numberOfLines={1} testID="best-workout">
        {t('workouts.best', { name: routineName(best), minutes: estimateMinutes(best) })}
      </Text>
      <Button
        testID="start-workout"
        icon="play"
        label={t('workouts.start')}
        onPress={() => playRoutine(best.id, station.id)}
      />
    </>
  );

  return (
    <DetailScreen
      testID="station-screen"
      title={title}
      action={<SaveButton stationId={station.id} />}
      footer={due ? <DueFooter {...due} /> : start}
    >
      <Column>
        <Hero station={station} pack={pack} />
        <StationTags station={station}>
          {position && (
            <Tag
              testID="station-distance"
              icon="walk"
              label={formatDistance(distanceM(position, station), units)}
            />
          )}
          {open && (
            <Tag
              testID="station-open"
              icon="time"
              color={open.isOpen ? 'good' : 'caution'}
              label={openWords(open)}
            />
          )}
          {station.facts?.fee && (
            <Tag testID="station-fee" icon="pricetag" color="caution" label={t('facts.label.fee')} />
          )}
        </StationTags>
        {station.leftSource && station.status !== 'removed' && (
          <Notice
            testID="left-source"
            kind="caution"
            message={t('leftSource', { source: station.source?.name })}
          />
        )}
        <Glance station={station} />
        {station.origin === 'sample' ? (
          <Notice testID="sample-notice" message={t('sampleNotice')} />
        ) : station.status === 'removed' ? (
          <Notice testID="removed-notice" kind="fault" message={t('removedNotice')} />
        ) : (
          <>
            <Actions station={station} reportedByMe={reportedByMe} />
            <Review station={station} edits={edits} reportedByMe={reportedByMe} />
          </>
        )}
        <FreeTrainingButton station={station.id} />
      </Column>
      {station.trail && <TrailSection station={station} trail={station.trail} />}
      <EquipmentSection station={station} />
      <FactsSection station={station} open={open} />
      {isPublic(station) && canBeCorrected(station) && <TipsSection stationId={station.id} />}
      <WorkoutsSection stationId={station.id} matches={matches}>
        {due && <DueCard {...due} />}
      </WorkoutsSection>
      <VisitsSection stationId={station.id} />
      <RunsAtStation stationId={station.id} isPrivate={!isPublic(station)} />
      <AboutSection station={station} />
    </DetailScreen>
  );
}

export function StationScreen(): ReactElement {
  return <StationLoader>{(loaded) => <StationPage key={loaded.station.id} {...loaded} />}</StationLoader>;
}
