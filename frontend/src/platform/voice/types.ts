/** What a platform supplies to the voice. Calls never overlap: each waits for the one before. */
export interface SpeechEngine {
  /** Gets ready, so that the first cue is not late. */
  prepare(): Promise<void>;
  /** Lowers other apps' audio. */
  duck(): Promise<void>;
  /** Gives other apps' audio its volume back. */
  unduck(): Promise<void>;
  /** Starts an utterance. `onEnd` runs when it finishes, is stopped or fails. */
  utter(text: string, onEnd: () => void): void;
  stop(): Promise<void>;
}
