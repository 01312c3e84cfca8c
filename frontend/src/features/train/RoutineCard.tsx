import { keyOf } from '@ows/core/exercises/catalogue';
import { equipmentFor, type RoutineMatch } from '@ows/core/workouts/matching';
import { workStepsOf } from '@ows/core/workouts/routine';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Thumbnail } from '@/components/figure/Thumbnail';
import { TouchableCard } from '@/components/ui/Card';
import { Tag } from '@/components/ui/Chip';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { space, TOUCH_TARGET } from '@/theme';
import { LevelBadge } from './LevelBadge';
import { openRoutine, playRoutine } from '@/data/trainingLinks';
import { PlayButton } from './PlayButton';
import { routineName } from '@/data/routines';
import { describeRoutine, describeSubstitution, equipmentNames } from './words';

const THUMBNAILS = 4;

interface Props {
  match: RoutineMatch;
  stationId?: string;
}

export function RoutineCard({ match, stationId }: Props): ReactElement {
  const { t } = useTranslation('train');
  const { routine, substitutions } = match;
  const name = routineName(routine);
  const movements = [...new Map(workStepsOf(routine).map((step) => [keyOf(step), step]))];
  return (
    <View>
      <TouchableCard testID={`routine-${routine.id}`} onPress={() => openRoutine(routine.id, stationId)}>
        <View style={styles.heading}>
          <Text variant="heading" numberOfLines={2}>
            {name}
          </Text>
          <Text variant="small" color="muted">
            {describeRoutine(routine)}
          </Text>
        </View>
        <Row style={styles.pictures}>
          {movements.slice(0, THUMBNAILS).map(([key, movement]) => (
            <Thumbnail key={key} movement={movement} />
          ))}
          {movements.length > THUMBNAILS && (
            <Text variant="smallStrong" color="muted">
              +{movements.length - THUMBNAILS}
            </Text>
          )}
        </Row>
        <Row wrap gap="xs">
          {routine.level && <LevelBadge level={routine.level} />}
          {equipmentNames(equipmentFor(routine, match.equipment)).map((piece) => (
            <Tag key={piece} label={piece} />
          ))}
        </Row>
        {substitutions.map((substitution) => (
          <Row key={substitution.stepIndex}>
            <Icon name="swap-horizontal" size={16} color="caution" />
            <Text variant="caption" color="textSoft" style={styles.swap}>
              {describeSubstitution(substitution)}
            </Text>
          </Row>
        ))}
      </TouchableCard>
      <PlayButton
        testID={`play-${routine.id}`}
        label={t('startNamed', { name })}
        onPress={() => playRoutine(routine.id, stationId)}
        style={styles.play}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { paddingRight: TOUCH_TARGET },
  pictures: { marginVertical: space.xs },
  swap: { flex: 1 },
  play: { top: space.md, right: space.sm },
});
