import { type Level, LEVELS } from '@ows/core/contract/settings';
import { asWritten, equipmentFor, levelCost } from '@ows/core/workouts/matching';
import { asRoutine, type Routine } from '@ows/core/workouts/routine';
import { ROUTINES } from '@ows/core/workouts/routines';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import { Chip, ChipRow } from '@/components/ui/Chip';
import { Column, Section } from '@/components/ui/Layout';
import { ListRow, RowGroup } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { Appear } from '@/components/ui/Appear';
import { screenStyles } from '@/components/ui/Screen';
import { Failed } from '@/components/ui/States';
import { useSettings } from '@/data/settings';
import { useRecords } from '@/data/useRecords';
import { space } from '@/theme';
import { openBuilder } from '@/data/trainingLinks';
import { RoutineCard } from '../RoutineCard';
import { ownRoutines } from '@/data/routines';

function OwnRoutines(): ReactElement {
  const { t } = useTranslation('train');
  const { status, records, damaged, reload } = useRecords(ownRoutines);
  return (
    <Section title={t('workouts.own')}>
      {status === 'failed' && <Failed message={t('workouts.unreadable')} onRetry={reload} />}
      {damaged > 0 && <Notice kind="caution" message={t('workouts.damaged', { count: damaged })} />}
      {records.map((own) => (
        <RoutineCard key={own.id} match={asWritten(asRoutine(own))} />
      ))}
      <RowGroup>
        <ListRow
          testID="build-workout"
          icon="add"
          title={t('workouts.build')}
          detail={t('workouts.buildHint')}
          onPress={() => openBuilder()}
        />
      </RowGroup>
    </Section>
  );
}

export function RoutineList(): ReactElement {
  const { t } = useTranslation(['train', 'exercises']);
  const athlete = useSettings((settings) => settings.level);
  const [level, setLevel] = useState<Level | null>(null);
  const [noEquipment, setNoEquipment] = useState(false);
  const routines: Routine[] = ROUTINES.filter(
    (routine) => (!level || routine.level === level) && (!noEquipment || equipmentFor(routine).length === 0),
  ).sort((a, b) => levelCost(a, athlete) - levelCost(b, athlete));

  const header = (
    <Column gap="xl">
      <OwnRoutines />
      <Section title={t('workouts.readyMade', { count: routines.length })}>
        <ChipRow>
          <Chip
            testID="filter-no-equipment"
            label={t('exercises:noEquipment')}
            selected={noEquipment}
            onPress={() => setNoEquipment(!noEquipment)}
          />
          {LEVELS.map((option) => (
            <Chip
              key={option}
              testID={`filter-${option}`}
              label={t(`exercises:level.${option}`)}
              selected={option === level}
              onPress={() => setLevel(option === level ? null : option)}
            />
          ))}
        </ChipRow>
      </Section>
    </Column>
  );

  return (
    <Appear style={screenStyles.fill}>
      <FlatList
        testID="routine-list"
        data={routines}
        initialNumToRender={4}
        maxToRenderPerBatch={2}
        windowSize={7}
        contentContainerStyle={[screenStyles.list, styles.list]}
        ListHeaderComponent={header}
        renderItem={({ item }) => <RoutineCard match={asWritten(item)} />}
      />
    </Appear>
  );
}

const styles = StyleSheet.create({ list: { gap: space.md, paddingTop: space.md } });
