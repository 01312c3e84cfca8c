import type { ExerciseSet } from '@ows/core/contract/workout';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { colors, radius, space, type ColorName } from '@/theme';
import { adviceFor, sentenceAfter } from './betweenSets';
import { Icon, type IconName } from '@/components/ui/Icon';

function lookOf(set: ExerciseSet): { ground: ColorName; icon: IconName } {
  const { kind } = adviceFor(set);
  if (kind === 'change') return { ground: 'caution', icon: 'warning' };
  if (kind === 'unjudged') return { ground: 'textSoft', icon: 'checkmark' };
  return { ground: 'good', icon: kind === 'clean' ? 'checkmark-circle' : 'trending-up' };
}

/** The sentence that a set ends with, as a solid block that reads from where the set was done. */
export function SetAdvice({ set }: { set: ExerciseSet }): ReactElement {
  const { ground, icon } = lookOf(set);
  return (
    <Row gap="md" style={[styles.block, { backgroundColor: colors[ground] }]}>
      <Icon name={icon} size={28} color="page" />
      <Text
        testID="set-advice"
        variant="heading"
        color="page"
        maxFontSizeMultiplier={1.2}
        style={styles.words}
      >
        {sentenceAfter(set)}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  block: { padding: space.md, borderRadius: radius.md },
  words: { flex: 1, fontSize: 26, lineHeight: 30 },
});
