/** A phone carries the whole app, so it is always ready. */
export async function readyForOffline(): Promise<void> {}

export async function readyForOfflineRace(): Promise<void> {}
