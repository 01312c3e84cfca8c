export function watchConnection(report: (online: boolean) => void): () => void {
  const listening = new AbortController();
  for (const event of ['online', 'offline'])
    addEventListener(event, () => report(navigator.onLine), listening);
  report(navigator.onLine);
  return () => listening.abort();
}
