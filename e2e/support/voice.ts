import type { BrowserContext, Page } from '@playwright/test';

export interface Spoken {
  text: string;
  /** `performance.now()` when the app handed it over. */
  at: number;
  local: boolean;
}

// A string, so that no bundler's helpers leak into the page.
const FAKE_SYNTHESIS = `
  window.spoken = [];
  window.SpeechSynthesisUtterance = class { constructor(text) { this.text = text; } };
  Object.defineProperty(window, 'speechSynthesis', {
    value: {
      getVoices: () => [
        { name: 'Remote', lang: 'en-US', localService: false, default: true },
        { name: 'Local', lang: 'en-GB', localService: true, default: false },
      ],
      speak(utterance) {
        window.spoken.push({ text: utterance.text, at: performance.now(), local: utterance.voice.localService });
        queueMicrotask(() => utterance.onend());
      },
      cancel() {},
    },
  });
`;

/** Headless Chromium has no voices. This gives it a local and a remote one; call it before `goto`. */
export async function listenToVoice(target: Page | BrowserContext): Promise<void> {
  await target.addInitScript(FAKE_SYNTHESIS);
}

/** What the app has said since the page loaded. */
export function utterances(page: Page): Promise<Spoken[]> {
  return page.evaluate<Spoken[]>('window.spoken');
}

export async function spokenTexts(page: Page): Promise<string[]> {
  return (await utterances(page)).map(({ text }) => text);
}
