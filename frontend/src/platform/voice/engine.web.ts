import type { SpeechEngine } from './types';

/** Other voices send the text to their maker's servers. */
function localVoice(): SpeechSynthesisVoice | undefined {
  const voices = globalThis.speechSynthesis?.getVoices() ?? [];
  const english = voices.filter((voice) => voice.localService && voice.lang.startsWith('en'));
  return english.find((voice) => voice.default) ?? english.find(({ lang }) => lang === 'en-US') ?? english[0];
}

export const engine: SpeechEngine = {
  async prepare() {
    // Browsers start loading their voices at the first call.
    localVoice();
  },
  // A page has no say over other apps' volume.
  async duck() {},
  async unduck() {},
  utter(text, onEnd) {
    const voice = localVoice();
    if (!voice) return onEnd();
    const utterance = new SpeechSynthesisUtterance(text);
    utterance.voice = voice;
    utterance.lang = voice.lang;
    utterance.onend = onEnd;
    utterance.onerror = onEnd;
    speechSynthesis.speak(utterance);
  },
  async stop() {
    globalThis.speechSynthesis?.cancel();
  },
};
