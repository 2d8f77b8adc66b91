export function watchNetwork(
  _serverUrl: string,
  listener: (online: boolean) => void,
): () => void {
  const watch = new AbortController();
  const report = (): void => listener(navigator.onLine);
  for (const event of ['online', 'offline'])
    window.addEventListener(event, report, { signal: watch.signal });
  report();
  return () => watch.abort();
}
