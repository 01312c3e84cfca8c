import { numberedId, simulatedAttempt, simulatedRun } from '@ows/core/races/simulate';
import { QueryClientProvider } from '@tanstack/react-query';
import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { Asset, requestPermissionsAsync } from 'expo-media-library';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import { queryClient } from '@/data/queryClient';
import { attempts, writeTrack } from '@/data/races';

import { ReelScreen } from './ReelScreen';

const mockId = numberedId(2);
const mockFiles = new Map();
const mockPostMessage = jest.fn();

jest.mock('expo-router', () => ({ router: {}, useLocalSearchParams: () => ({ attemptId: mockId }) }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-media-library', () => ({ Asset: { create: jest.fn() }, requestPermissionsAsync: jest.fn() }));
jest.mock('react-native-video', () => ({ Video: 'Video' }));
jest.mock('react-native-webview', () => ({
  WebView({ ref, ...props }) {
    const { createElement, useImperativeHandle } = require('react');
    useImperativeHandle(ref, () => ({ postMessage: mockPostMessage }));
    return createElement('WebView', props);
  },
}));
jest.mock('@/platform/assetFile', () => ({ assetFile: async () => ({ text: async () => '<page>' }) }));
jest.mock('@/platform/files', () => ({
  writeFile: async (name, content) => void mockFiles.set(name, content),
  readText: async (name) => mockFiles.get(name) ?? null,
  fileUri: async (name) => (mockFiles.has(name) ? `file:///${name}` : null),
}));

const TITLE = '"); alert(1); </script>';
const REEL_PATH = `races/${mockId}/run-reel.mp4`;

async function openRenderer() {
  const { track, ...attempt } = simulatedAttempt(
    { ...simulatedRun(numberedId(1)), title: TITLE },
    { id: mockId },
  );
  await attempts.put({ ...attempt, uploaded: false, refusal: null });
  await writeTrack(mockId, track);
  render(
    <QueryClientProvider client={queryClient}>
      <ReelScreen />
    </QueryClientProvider>,
  );
  const view = await screen.findByTestId(
    'reel-renderer',
    { includeHiddenElements: true },
    { timeout: 20_000 },
  );
  const say = (message) => fireEvent(view, 'message', { nativeEvent: { data: JSON.stringify(message) } });
  return { view, say };
}

afterEach(() => {
  queryClient.clear();
  mockFiles.clear();
  jest.clearAllMocks();
});

test('a reel leaves the WebView in chunks, is saved and shared, plays beside music and reaches the gallery', async () => {
  const { view, say } = await openRenderer();
  expect(view.props.source).toEqual({ html: '<page>', baseUrl: 'https://localhost/' });
  say({ kind: 'ready' });
  expect(JSON.parse(mockPostMessage.mock.calls[0][0]).title).toBe(TITLE);
  say({ kind: 'progress', share: 0.5 });
  expect(screen.getByTestId('reel-progress')).toHaveTextContent('50%');
  for (const base64 of ['AQID', 'BAU=']) say({ kind: 'chunk', base64 });
  say({ kind: 'done' });

  await screen.findByTestId('reel-player', {}, { timeout: 20_000 });
  expect([...mockFiles.get(REEL_PATH)]).toEqual([1, 2, 3, 4, 5]);
  expect(await attempts.get(mockId)).toMatchObject({ reelPath: REEL_PATH });
  expect(shareAsync).toHaveBeenCalledWith(`file:///${REEL_PATH}`, {
    mimeType: 'video/mp4',
    dialogTitle: TITLE,
  });
  expect(screen.UNSAFE_getByType('Video').props).toMatchObject({
    disableAudioSessionManagement: true,
    disableFocus: true,
  });

  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(34);
  jest.mocked(requestPermissionsAsync).mockResolvedValue({ granted: true });
  fireEvent.press(screen.getByTestId('save-reel'));
  await waitFor(() => expect(Asset.create).toHaveBeenCalledWith(`file:///${REEL_PATH}`));
  expect(requestPermissionsAsync.mock.calls).toEqual(Platform.OS === 'ios' ? [[true, []]] : []);
});

test('a WebView that the system kills leaves the card and a retry, and no file', async () => {
  const { view } = await openRenderer();
  fireEvent(view, Platform.OS === 'ios' ? 'contentProcessDidTerminate' : 'renderProcessGone');
  expect(screen.getByTestId('result-card')).toBeTruthy();
  expect(mockFiles.has(REEL_PATH)).toBe(false);

  fireEvent.press(screen.getByTestId('retry'));
  expect(await screen.findByTestId('reel-progress')).toHaveTextContent('0%');
});
