import { exerciseOf, factsOf, type Movement } from '@ows/core/exercises/catalogue';
import { isCameraMovement, isOwnExercise } from '@ows/core/exercises/ids';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ExerciseFigure } from '@/components/figure/ExerciseFigure';
import { Card } from '@/components/ui/Card';
import { Tag } from '@/components/ui/Chip';
import { Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { space } from '@/theme';
import { startAsAdvised } from '../choices';
import { LevelBadge } from '../LevelBadge';
import { openExercise } from '@/data/trainingLinks';
import { PlayButton } from '../PlayButton';
import { nameOf } from '../words';

export const ExerciseCard = memo(function ExerciseCard({ movement }: { movement: Movement }): ReactElement {
  const { t } = useTranslation(['train', 'exercises']);
  const { exerciseId, variant } = movement;
  const name = nameOf(movement);
  return (
    <View>
      <Touchable
        testID={`exercise-${exerciseId}`}
        android_ripple={null}
        onPress={() => openExercise(movement)}
      >
        <Card style={styles.picture}>
          <ExerciseFigure exerciseId={exerciseId} variant={variant} close />
        </Card>
        <Text variant="strong" style={styles.name}>
          {name}
        </Text>
        <Row wrap gap="xs">
          <Tag label={t(`exercises:group.${exerciseOf(exerciseId).group}`)} />
          {isCameraMovement(movement) && <Tag icon="videocam" color="emberLight" label={t('camera')} />}
        </Row>
        {!isOwnExercise(exerciseId) && (
          <View style={styles.badge}>
            <LevelBadge level={factsOf(movement).level} />
          </View>
        )}
      </Touchable>
      <View style={styles.overPicture}>
        <PlayButton
          testID={`start-${exerciseId}`}
          label={t('startNamed', { name })}
          onPress={() => void startAsAdvised(movement)}
          style={styles.play}
        />
      </View>
    </View>
  );
});

const PICTURE_RATIO = 0.94;

const styles = StyleSheet.create({
  picture: { aspectRatio: PICTURE_RATIO, padding: space.xs, paddingTop: space.xxl, paddingBottom: 0 },
  badge: { position: 'absolute', top: space.sm, left: space.sm },
  name: { marginTop: space.sm, marginBottom: space.xs },
  overPicture: {
    position: 'absolute',
    top: 0,
    width: '100%',
    aspectRatio: PICTURE_RATIO,
    pointerEvents: 'box-none',
  },
  play: { right: 2, bottom: 2 },
});
