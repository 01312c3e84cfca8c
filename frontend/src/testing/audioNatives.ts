import { Platform } from 'react-native';

// Fakes of the two native modules behind the voice, after their Kotlin and Swift sources.

interface Utterance {
  id: string;
  text: string;
  /** What the athlete's music was doing as it was spoken. */
  music: string;
}

export const phone = {
  mode: null as null | Record<string, unknown>,
  hasFocus: false,
  audioEnabled: true,
  /** A player reports playing only once it has buffered. */
  buffered: true,
  speechBroken: false,
  queue: [] as Utterance[],
  heard: [] as Utterance[],
  /** Everything that the music has done, in order. */
  musicLog: ['playing'],

  get music(): string {
    return phone.musicLog.at(-1)!;
  },
  /** Ends the utterance that is being spoken. */
  finishSpeaking(event = 'Done'): void {
    const utterance = phone.queue.shift();
    if (utterance) emit(event, utterance.id);
  },
  reset(): void {
    Object.assign(phone, { buffered: true, speechBroken: false, heard: [], musicLog: [phone.music] });
  },
};

function setFocus(hasFocus: boolean): void {
  if (hasFocus === phone.hasFocus) return;
  phone.hasFocus = hasFocus;
  const ducks = phone.mode?.interruptionMode === 'duckOthers';
  phone.musicLog.push(!hasFocus ? 'playing' : ducks ? 'lowered' : 'stopped');
}

class AudioPlayer {
  loop = false;
  playing = false;
  replace(): void {}
  setPlaybackRate(): void {}
  play(): void {
    if (!phone.audioEnabled) return;
    setFocus(true);
    this.playing = phone.buffered;
  }
  pause(): void {
    // Android lets go of the focus when playback stops, and so never for a player that had not started.
    if (this.playing || Platform.OS === 'ios') setFocus(false);
    this.playing = false;
  }
}

export const audioModule = {
  AudioPlayer,
  AudioRecorder: class {},
  async setAudioModeAsync(mode: Record<string, unknown>): Promise<void> {
    phone.mode = mode;
  },
  async setIsAudioActiveAsync(enabled: boolean): Promise<void> {
    phone.audioEnabled = enabled;
    if (!enabled) setFocus(false);
  },
};

const listeners = new Map<string, (event: { id: string }) => void>();

function emit(event: string, id: string): void {
  void Promise.resolve().then(() => listeners.get(`Exponent.speaking${event}`)?.({ id }));
}

export const speechModule = {
  addListener: (name: string, listener: (event: { id: string }) => void) => listeners.set(name, listener),
  removeAllListeners: (name: string) => listeners.delete(name),
  listenerCount: (name: string) => Number(listeners.has(name)),
  getVoices: async () => [],
  speak(id: string, text: string): void {
    if (phone.speechBroken) throw new Error('No speech engine');
    const utterance = { id, text, music: phone.music };
    phone.queue.push(utterance);
    phone.heard.push(utterance);
  },
  async stop(): Promise<void> {
    while (phone.queue.length > 0) phone.finishSpeaking('Stopped');
  },
};
