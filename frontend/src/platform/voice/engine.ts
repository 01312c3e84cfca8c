import { type AudioPlayer, createAudioPlayer, setAudioModeAsync, setIsAudioActiveAsync } from 'expo-audio';
import * as Speech from 'expo-speech';
import { Platform } from 'react-native';
import type { SpeechEngine } from './types';

// expo-speech takes no audio focus on Android, so a silent loop holds it for the length of a cue.
let silence: AudioPlayer | null = null;

async function silentLoop(): Promise<AudioPlayer> {
  // iOS needs the mode for each cue: a video view replaces it on mounting, whatever its props say.
  if (silence && Platform.OS === 'android') return silence;
  // The mode comes first: without it, playing would pause the athlete's music.
  await setAudioModeAsync({
    interruptionMode: 'duckOthers',
    playsInSilentMode: true,
    shouldPlayInBackground: true,
  });
  silence ??= createAudioPlayer(require('./silence.wav'));
  silence.loop = true;
  return silence;
}

export const engine: SpeechEngine = {
  async prepare() {
    await silentLoop();
    // Android binds its speech service on first use.
    await Speech.getAvailableVoicesAsync();
  },
  async duck() {
    (await silentLoop()).play();
  },
  async unduck() {
    silence?.pause();
    if (Platform.OS !== 'android') return;
    // Android gives focus back only when playback stops, which a loop that was still buffering never does.
    try {
      await setIsAudioActiveAsync(false);
    } finally {
      await setIsAudioActiveAsync(true);
    }
  },
  utter(text, onEnd) {
    // A bare language code: the Android module does not parse regions.
    Speech.speak(text, { language: 'en', onDone: onEnd, onStopped: onEnd, onError: onEnd });
  },
  stop: () => Speech.stop(),
};
