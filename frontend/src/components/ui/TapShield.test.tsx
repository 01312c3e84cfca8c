import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { Button } from './Button';
import { Stepper } from './Stepper';

jest.mock('./Icon', () => ({ Icon: () => null }));

const tap = (testID, pageX = 200) =>
  fireEvent.press(screen.getByTestId(testID), { nativeEvent: { pageX, pageY: 700 } });
const wait = (ms) => act(() => jest.advanceTimersByTime(ms));

function RestThenSet({ onDone }) {
  const [resting, setResting] = useState(true);
  return resting ? (
    <Button testID="skip" label="Skip rest" onPress={() => setResting(false)} />
  ) : (
    <Button testID="done" label="Done" onPress={onDone} />
  );
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => wait(1000));

test('the second tap of a double tap does not press the button that comes next', () => {
  const onDone = jest.fn();
  render(<RestThenSet onDone={onDone} />);
  tap('skip');
  wait(300);
  tap('done', 215);
  expect(onDone).not.toHaveBeenCalled();
  wait(200);
  tap('done');
  expect(onDone).toHaveBeenCalledTimes(1);
});

test('a quick tap elsewhere counts, and so does a key', () => {
  const onDone = jest.fn();
  render(<RestThenSet onDone={onDone} />);
  tap('skip');
  tap('done', 300);
  fireEvent.press(screen.getByTestId('done'), { nativeEvent: {} });
  expect(onDone).toHaveBeenCalledTimes(2);
});

test('a stepper takes every tap', () => {
  const onChange = jest.fn();
  render(<Stepper testID="reps" label="Reps" value={5} min={0} max={9} onChange={onChange} />);
  tap('reps-more');
  tap('reps-more');
  expect(onChange).toHaveBeenCalledTimes(2);
});
