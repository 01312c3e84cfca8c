const channel = new BroadcastChannel('ows-records');

export function tellOtherTabs(collection: string, ids: readonly string[]): void {
  channel.postMessage({ collection, ids });
}

/** Hears which of a collection's records another tab has written or removed. */
export function watchOtherTabs(collection: string, listener: (ids: string[]) => void): void {
  channel.addEventListener('message', ({ data }: MessageEvent<{ collection: string; ids: string[] }>) => {
    if (data.collection === collection) listener(data.ids);
  });
}
