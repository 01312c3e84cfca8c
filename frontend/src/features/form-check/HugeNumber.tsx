import { useState, type ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { formatDuration } from '@/data/format';
import type { ColorName } from '@/theme';

/** Of the display font, in ems. Digits have no descenders, so their line can be tight. */
const DIGIT_WIDTH = 0.5;
const LINE_HEIGHT = 0.92;
/** The font sets its digits this far below the middle of their line. iOS tightens a line from the top alone. */
const SAG = Platform.OS === 'ios' ? -0.09 : 0.05;
const LONGEST_IN_SECONDS = 99;

/** Bare seconds while they fit two digits, since those can be drawn twice as large as "0:45". */
export function clockDigits(seconds: number): string {
  return seconds > LONGEST_IN_SECONDS ? formatDuration(seconds * 1000) : String(seconds);
}

interface Props {
  testID: string;
  digits: string;
  color?: ColorName;
}

/** A number as large as the room that it is given. One and two digits get the same size. */
export function HugeNumber({ testID, digits, color }: Props): ReactElement {
  const [{ width, height }, setRoom] = useState({ width: 0, height: 0 });
  const fitting = Math.min(height / LINE_HEIGHT, width / (Math.max(2, digits.length) * DIGIT_WIDTH));
  const fontSize = Math.max(40, Math.floor(fitting));
  return (
    <View style={styles.room} onLayout={(event) => setRoom(event.nativeEvent.layout)}>
      <Text
        testID={testID}
        variant="numeral"
        color={color}
        center
        allowFontScaling={false}
        style={[
          styles.digits,
          { fontSize, lineHeight: fontSize * LINE_HEIGHT, transform: [{ translateY: -fontSize * SAG }] },
        ]}
      >
        {digits}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  room: { flex: 1, alignSelf: 'stretch', justifyContent: 'center' },
  // Out of the flow, so that the size of the digits cannot feed back into the room that they are sized by.
  digits: { position: 'absolute', left: 0, right: 0, includeFontPadding: false },
});
