export interface AlertWords {
  /** Names this kind of notification in Android's settings. */
  channel: string;
  title: string;
  body: string;
}

/** One notification, made on the device, for when a rest ends while the app is out of view. */
export interface RestAlert {
  /** Replaces the one before. Resolves to false when the athlete has notifications turned off. */
  schedule(inMs: number, words: AlertWords): Promise<boolean>;
  /** Also clears one that was delivered. */
  cancel(): Promise<void>;
}
