import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Text } from '@/components/ui/Text';
import { formatDuration, spokenDuration } from '@/data/format';

export function BigTime({ ms, testID }: { ms: number; testID: string }): ReactElement {
  return (
    <Text
      testID={testID}
      variant="numeral"
      role="timer"
      aria-label={spokenDuration(ms - (ms % 1000))}
      numberOfLines={1}
      adjustsFontSizeToFit
      center
      style={styles.time}
    >
      {formatDuration(ms)}
    </Text>
  );
}

const styles = StyleSheet.create({ time: { fontSize: 88, lineHeight: 96 } });
