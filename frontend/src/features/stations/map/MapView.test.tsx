import { toScreen } from '@ows/core/stations/viewport';
import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { setImmediate } from 'node:timers/promises';
import { useState } from 'react';
import { Linking } from 'react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { useCameraOpen } from '@/data/cameraOpen';
import { MapView } from './MapView';
import { LOAD_TIMEOUT_MS } from './YandexMap';

const mockPosted = [];
jest.mock('@generated/mapPage.json', () => ({ html: '<main></main>' }), { virtual: true });
jest.mock('expo-constants', () => ({
  expoConfig: { ios: { bundleIdentifier: 'org.example.App' }, android: { package: 'org.example.app' } },
}));
jest.mock('expo-router', () => ({ useIsFocused: () => true }));
jest.mock('@/components/ui/Icon', () => ({ Icon: () => null }));
jest.mock('react-native-webview', () => {
  const { useImperativeHandle } = require('react');
  const { View } = require('react-native');
  return {
    WebView({ ref, ...props }) {
      useImperativeHandle(ref, () => ({ postMessage: (text) => mockPosted.push(JSON.parse(text)) }));
      return <View {...props} />;
    },
  };
});

const START = { centre: { lat: 10, lon: 20 }, zoom: 15 };
const PINS = [
  { ...START.centre, key: 'a', kind: 'trail', text: '', label: `"); alert('x') <b>`, selected: false },
];
const onPin = jest.fn();
let camera;

function Harness() {
  const [view, setView] = useState({ ...START, width: 390, height: 400 });
  const onCamera = (next) => setView({ ...view, ...(camera = next) });
  return (
    <MapView
      view={view}
      pins={PINS}
      onCamera={onCamera}
      onPin={onPin}
      onGround={jest.fn()}
      onSize={jest.fn()}
      onRecentre={jest.fn()}
      style={{}}
    />
  );
}

const frame = () => screen.getByTestId('map-frame');
const pageSays = (message) =>
  fireEvent(frame(), 'message', { nativeEvent: { data: JSON.stringify(message) } });

beforeEach(() => {
  jest.useFakeTimers();
  mockPosted.length = 0;
  useCameraOpen.setState(false);
  render(
    <QueryClientProvider client={new QueryClient()}>
      <Harness />
    </QueryClientProvider>,
  );
});

test('the WebView gets the camera and then the pins, and reports taps and moves without an echo', () => {
  expect(frame().props.source.baseUrl).toBe('http://org.example.app.ymapapp/');
  pageSays({ type: 'listening' });
  expect(screen.getByTestId('own-map')).toBeTruthy();
  pageSays({ type: 'ready' });
  expect(screen.queryByTestId('own-map')).toBeNull();

  pageSays({ type: 'pinTapped', key: 7 });
  pageSays({ type: 'pinTapped', key: 'a' });
  expect(onPin.mock.calls).toEqual([['a']]);

  const centre = { lat: 11, lon: 21 };
  pageSays({ type: 'moved', camera: { centre, zoom: 15 } });
  fireEvent.press(screen.getByTestId('map-zoom-in'));
  fireEvent.press(screen.getByTestId('map-zoom-out'));
  expect(mockPosted).toEqual([
    { type: 'camera', camera: START },
    { type: 'pins', pins: PINS },
    { type: 'camera', camera: { centre, zoom: 16 } },
    { type: 'camera', camera: { centre, zoom: 15 } },
  ]);
});

test.each([
  ['the page reports a failure', () => pageSays({ type: 'failed' })],
  ['nothing answers in time', () => act(() => jest.advanceTimersByTime(LOAD_TIMEOUT_MS))],
  ["Android kills the page's process", () => fireEvent(frame(), 'renderProcessGone')],
  ["iOS kills the page's process", () => fireEvent(frame(), 'contentProcessDidTerminate')],
])('our own map takes over when %s', (_, fail) => {
  fail();
  expect(screen.queryByTestId('map-frame')).toBeNull();
  expect(screen.getByLabelText(PINS[0].label)).toBeTruthy();
});

test('the page cannot navigate, and only its https links leave the app', () => {
  const open = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  const { onShouldStartLoadWithRequest: mayLoad, source } = frame().props;
  expect([source.baseUrl, 'https://example.org/terms', 'tel:123'].map((url) => mayLoad({ url }))).toEqual([
    true,
    false,
    false,
  ]);
  expect(open.mock.calls).toEqual([['https://example.org/terms']]);
});

test('no map is mounted while the camera is open', () => {
  act(() => useCameraOpen.setState(true));
  expect([screen.queryByTestId('map-frame'), screen.queryByTestId('own-map')]).toEqual([null, null]);
});

async function gesture(name, events) {
  act(() => fireGestureHandler(getByGestureTestId(name), events));
  // The library takes up a render's new callbacks just after it, on the real clock.
  await act(() => setImmediate());
}

test('spreading two fingers to twice their gap zooms our own map in by one, around them', async () => {
  const middle = { focalX: 195, focalY: 200 };
  await gesture(
    'map-pinch',
    [1, 1, 1.5, 2, 2].map((scale) => ({ ...middle, scale })),
  );
  expect(camera.centre).toEqual({ lat: expect.closeTo(10, 6), lon: expect.closeTo(20, 6) });
  expect(camera.zoom).toBeCloseTo(16);
});

test('the ground stays under a finger that drags our own map or taps it twice', async () => {
  const ground = () => toScreen({ ...camera, width: 390, height: 400 }, START.centre);
  await gesture(
    'map-drag',
    [0, 0, 20, 50, 50].map((px) => ({ x: 195 + px, y: 200, translationX: px, translationY: 0 })),
  );
  expect(ground()).toEqual({ x: expect.closeTo(245), y: expect.closeTo(200) });
  await gesture('map-double-tap', Array(3).fill({ x: 245, y: 200 }));
  expect([camera.zoom, ground()]).toEqual([16, { x: expect.closeTo(245), y: expect.closeTo(200) }]);
});
