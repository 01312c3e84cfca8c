import { Platform } from 'react-native';
import { phone } from '@/testing/audioNatives';
import { speak, speakNext, stopSpeaking } from '.';

jest.mock('expo-audio/build/AudioModule', () => require('@/testing/audioNatives').audioModule);
jest.mock('expo-speech/build/ExponentSpeech', () => require('@/testing/audioNatives').speechModule);
jest.useFakeTimers();

// No time passes: in the background, Android runs promises and callbacks but no timers.
const settle = () => jest.advanceTimersByTimeAsync(0);
const heard = () => phone.heard.map(({ text }) => text);

async function finishSpeaking(event?: string) {
  await settle();
  phone.finishSpeaking(event);
  await settle();
}

afterEach(async () => {
  stopSpeaking();
  await settle();
  phone.reset();
});

test('music is lowered for a cue and comes back, also with the phone silenced or locked', async () => {
  speak('One');
  await finishSpeaking();
  expect(phone.heard).toMatchObject([{ text: 'One', music: 'lowered' }]);
  expect(phone.musicLog).toEqual(['playing', 'lowered', 'playing']);
  expect(phone.mode).toMatchObject({ playsInSilentMode: true, shouldPlayInBackground: true });
});

test('the voice is never a rep behind, and the music does not pump between reps', async () => {
  for (const count of ['1', '2', '3']) {
    speak(count);
    await settle();
    expect(phone.queue.map(({ text }) => text)).toEqual([count]);
  }
  await finishSpeaking();
  expect(phone.musicLog).toEqual(['playing', 'lowered', 'playing']);
});

test('speech that is stale before it starts is never spoken', async () => {
  speak('1');
  speakNext('Rest');
  speak('2');
  await finishSpeaking();
  expect(heard()).toEqual(['2']);
});

test('speakNext waits for the last count', async () => {
  speak('10');
  speakNext('Rest');
  await settle();
  expect(heard()).toEqual(['10']);
  await finishSpeaking();
  await finishSpeaking();
  expect(heard()).toEqual(['10', 'Rest']);
  expect(phone.musicLog).toEqual(['playing', 'lowered', 'playing']);
});

test('music is still lowered after a reel has been on screen', async () => {
  speak('One');
  await finishSpeaking();
  // On iOS, react-native-video's view sets the app's one audio session to mix before it gets its props.
  if (Platform.OS === 'ios') phone.mode = { interruptionMode: 'mixWithOthers' };
  speak('Two');
  await finishSpeaking();
  expect(phone.heard.map(({ music }) => music)).toEqual(['lowered', 'lowered']);
});

describe('music comes back', () => {
  test.each(['Error', 'Stopped'])('when the engine reports %s', async (event) => {
    speak('One');
    await finishSpeaking(event);
    expect(phone.musicLog).toEqual(['playing', 'lowered', 'playing']);
  });

  test('when the engine throws before the silent loop has buffered, and the next cue still ducks', async () => {
    const warn = jest.spyOn(console, 'warn').mockImplementation(() => {});
    Object.assign(phone, { speechBroken: true, buffered: false });
    speak('One');
    await settle();
    expect(phone.musicLog).toEqual(['playing', 'lowered', 'playing']);
    warn.mockRestore();

    phone.reset();
    speak('Two');
    await settle();
    expect(phone.heard).toMatchObject([{ text: 'Two', music: 'lowered' }]);
  });

  test('when the engine never calls back', async () => {
    speak('One');
    await jest.advanceTimersByTimeAsync(10_000);
    expect(phone.musicLog).toEqual(['playing', 'lowered', 'playing']);
    phone.queue.length = 0;
  });

  test('when speech is stopped', async () => {
    speak('One');
    await settle();
    stopSpeaking();
    await settle();
    expect(phone.queue).toEqual([]);
    expect(phone.music).toBe('playing');
  });
});
