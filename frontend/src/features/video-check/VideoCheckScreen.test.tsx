import { cameraFor } from '@ows/core/body/camera';
import { film } from '@ows/core/body/film';
import { motionOf } from '@ows/core/body/motions';
import { absent, reps, stand } from '@ows/core/body/scenes';
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import { listWorkouts } from '@/data/history/queries';
import { workouts } from '@/data/workouts';
import { copiesLeft, gallery, models, page } from '@/platform/videoFile/testing/fakePhone';
import { fillDiskOnce } from '@/testing/sqlite';
import { footageOf } from '../form-check/review/footage';
import { VideoCheckScreen } from './VideoCheckScreen';

function mockPhone() {
  return jest.requireActual('@/platform/videoFile/testing/fakePhone');
}
jest.mock('expo-image-picker', () => mockPhone().imagePicker);
jest.mock('react-native-webview', () => ({ WebView: mockPhone().WebView }));
jest.mock('@/platform/pose/phone/models', () => ({ loadPhoneModels: mockPhone().loadPhoneModels }));
jest.mock('@ows/core/pose/syncPipeline', () => ({ createSyncPipeline: mockPhone().createSyncPipeline }));
jest.mock('@/platform/assetFile', () => ({ assetFile: async () => ({ text: async () => '' }) }));
jest.mock('@generated/videoDecoder.html', () => 1, { virtual: true });
jest.mock('react-native-video', () => ({ Video: 'Video', ViewType: {} }));
jest.mock('@/platform/voice', () => ({}));
jest.mock('expo-router', () => ({
  router: { replace: jest.fn() },
  useLocalSearchParams: () => ({ exercise: 'squat' }),
}));

const squat = motionOf('squat');
const filmOf = (...scenes) => ({ frames: film(scenes, cameraFor(squat), { fps: 10 }) });
const SQUATS = filmOf(stand(1), reps(squat, 2), stand(1));
const PATIENCE = { timeout: 30_000 };

const press = (testID) => act(async () => void fireEvent.press(screen.getByTestId(testID)));
const shown = (testID) => screen.findByTestId(testID, {}, PATIENCE);

async function pick(video) {
  gallery.next = video;
  render(<VideoCheckScreen />);
  await press('pick-video');
}

// The screen has been unmounted by then.
afterEach(() => {
  expect({ copies: copiesLeft(), models: models.loaded }).toEqual({ copies: [], models: 0 });
});

it('counts a video, keeps it only for the review, and saves the set on the chosen day', async () => {
  await pick(SQUATS);
  expect(await shown('summary-amount')).toHaveTextContent('2');
  expect(copiesLeft()).toHaveLength(1);
  expect(await listWorkouts({})).toEqual([]);

  await press('save-video-set');
  await press('video-day');
  act(() => screen.getByTestId('video-day-calendar').props.onValueChange({}, new Date(2026, 4, 2)));
  fillDiskOnce();
  await press('confirm-video-save');
  expect(router.replace).not.toHaveBeenCalled();
  await waitFor(async () => {
    await press('confirm-video-save');
    expect(router.replace).toHaveBeenCalled();
  }, PATIENCE);

  const saved = await workouts.get(router.replace.mock.lastCall[0].params.workoutId);
  expect(saved).toMatchObject({ fromVideo: true, source: 'free', sets: [{ reps: 2 }] });
  expect(new Date(saved.startedAt)).toEqual(new Date(2026, 4, 2, 12));
  expect(footageOf(saved.sets[0].id).Backdrop).toBeDefined();
  await press('another-video');
  expect([footageOf(saved.sets[0].id), ...copiesLeft()]).toEqual([undefined]);
});

it('stops at Cancel, and takes no notice of what was under way', async () => {
  await pick({ ...SQUATS, stallsAtMs: 2000 });
  await waitFor(() => expect(page.resume).toBeDefined(), PATIENCE);
  expect(screen.getByLabelText('Checking the video').props['aria-valuenow']).toBeGreaterThan(10);
  await press('cancel-video');
  await act(async () => page.resume());
  expect(screen.getByTestId('pick-video')).toBeEnabled();
  expect([copiesLeft(), models.loaded]).toEqual([[], 0]);
});

it.each([
  ['a codec', { refusal: { problem: 'codec', codec: 'HEVC' } }, /codec, HEVC/],
  ['an empty video', filmOf(absent(3)), /Nobody was found/],
  ['a WebView that dies', { ...SQUATS, diesAtMs: 1000 }, /interrupted/],
  ['a picker that fails after copying', { unreadable: true }, /could not be fetched/],
])('names the cause and keeps no copy: %s', async (_, video, words) => {
  await pick(video);
  expect(await shown('video-refusal')).toHaveTextContent(words);
  expect(copiesLeft()).toEqual([]);
});

it('deletes a copy that arrives after the athlete has left', async () => {
  let arrive;
  await pick({ ...SQUATS, copying: new Promise((resolve) => (arrive = resolve)) });
  screen.rerender(<></>);
  await act(async () => arrive());
  expect(copiesLeft()).toEqual([]);
});
