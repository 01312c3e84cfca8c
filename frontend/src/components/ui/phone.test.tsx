import { act, render, screen, within } from '@testing-library/react-native';
import { BackHandler, Modal, Platform, View } from 'react-native';
import { DetailScreen } from './Screen';
import { Sheet } from './Sheet';
import { toast, ToastHost } from './toast';

let mockFocused = true;
jest.mock('expo-router', () => ({ useIsFocused: () => mockFocused }));
jest.mock('./Icon', () => ({ Icon: () => null }));

const wait = (ms) => act(() => jest.advanceTimersByTime(ms));
const sheet = (name) => (
  <View>
    <ToastHost />
    {name && (
      <Sheet key={name} testID={name} title={name} onClose={jest.fn()}>
        {null}
      </Sheet>
    )}
  </View>
);

beforeEach(() => {
  jest.useFakeTimers();
  wait(1000);
});

test('a sheet that takes the place of another waits, on iOS, until that one has gone', () => {
  render(sheet('first'));
  expect(screen.getByTestId('first')).toBeTruthy();
  screen.rerender(sheet('second'));
  expect(screen.UNSAFE_getByType(Modal).props.visible).toBe(Platform.OS !== 'ios');
  wait(200);
  expect(screen.getByTestId('second')).toBeTruthy();
  expect(screen.UNSAFE_getByType(Modal).props.supportedOrientations).toContain('landscape');
});

test('a toast shows above a sheet, outlasts it, and goes in time', () => {
  render(sheet('open'));
  wait(200);
  act(() => toast('Copied'));
  expect(within(screen.UNSAFE_getByType(Modal)).getByText('Copied')).toBeTruthy();
  screen.rerender(sheet(null));
  expect(screen.getByText('Copied')).toBeTruthy();
  screen.rerender(sheet('again'));
  wait(5000);
  expect(screen.queryByText('Copied')).toBeNull();
});

test("Android's back button does what the chevron of the screen in front does", () => {
  const handlers = new Set();
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_, handler) => {
    handlers.add(handler);
    return { remove: () => handlers.delete(handler) };
  });
  const onBack = jest.fn();
  const step = () => (
    <DetailScreen testID="step" title="Step" onBack={onBack}>
      {null}
    </DetailScreen>
  );
  render(step());
  const handled = [...handlers].map((handler) => handler());
  expect([handled, onBack.mock.calls.length]).toEqual(Platform.OS === 'android' ? [[true], 1] : [[], 0]);

  mockFocused = false;
  screen.rerender(step());
  expect(handlers.size).toBe(0);
});
