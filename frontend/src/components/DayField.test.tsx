import DateTimePicker from '@react-native-community/datetimepicker';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import dayjs from 'dayjs';
import { Platform } from 'react-native';
import { DayField, isDaySoFar, today } from './DayField';

it("opens the system's calendar on the day, and reports the local day that is chosen", () => {
  const onChange = jest.fn();
  render(<DayField testID="day" label="Day" value="2026-03-29" onChange={onChange} />);
  fireEvent.press(screen.getByLabelText('Day, Sun 29 Mar 2026'));
  const { value, maximumDate, onValueChange } = screen.UNSAFE_getByType(DateTimePicker).props;
  expect([value, maximumDate]).toEqual([new Date(2026, 2, 29), dayjs().endOf('day').toDate()]);
  act(() => onValueChange({}, new Date(2026, 2, 1, 23, 59)));
  expect(onChange).toHaveBeenCalledWith('2026-03-01');
  expect(screen.queryAllByTestId('day-calendar')).toHaveLength(Platform.OS === 'ios' ? 1 : 0);
});

it('refuses what a browser lets through', () => {
  const tomorrow = dayjs().add(1, 'day').format('YYYY-MM-DD');
  expect(['', '0026-03-01', '20100-01-01', tomorrow, today()].filter(isDaySoFar)).toEqual([today()]);
});
