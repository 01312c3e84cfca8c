import DateTimePicker from '@react-native-community/datetimepicker';
import dayjs from 'dayjs';
import { useState, type ReactElement } from 'react';
import { Platform, Pressable, StyleSheet } from 'react-native';
import { Text } from '@/components/ui/Text';
import { colors } from '@/theme';
import { DAY_BOX } from './look';
import type { DayInputProps } from './types';

/** The system's calendar: a dialog on Android, and under the field on iOS. */
export function DayInput({ testID, label, value, earliest, latest, onChange }: DayInputProps): ReactElement {
  const [open, setOpen] = useState(false);
  const written = dayjs(value).format('ddd D MMM YYYY');
  return (
    <>
      <Pressable
        testID={testID}
        role="button"
        aria-label={`${label}, ${written}`}
        aria-expanded={open}
        android_ripple={{ color: colors.ripple }}
        style={styles.box}
        onPress={() => setOpen(!open)}
      >
        <Text>{written}</Text>
      </Pressable>
      {open && (
        <DateTimePicker
          testID={`${testID}-calendar`}
          mode="date"
          display={Platform.OS === 'ios' ? 'inline' : 'default'}
          themeVariant="dark"
          accentColor={colors.emberLight}
          value={dayjs(value).toDate()}
          minimumDate={dayjs(earliest).toDate()}
          maximumDate={dayjs(latest).endOf('day').toDate()}
          onDismiss={() => setOpen(false)}
          onValueChange={(_event, date) => {
            // iOS also reports each turn of its month wheel, so its calendar stays.
            if (Platform.OS === 'android') setOpen(false);
            onChange(dayjs(date).format('YYYY-MM-DD'));
          }}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  box: { ...DAY_BOX, justifyContent: 'center' },
});
