import { simulatedDevice } from '../../../preview/device/state';

export function watchNetwork(
  _serverUrl: string,
  listener: (online: boolean) => void,
): () => void {
  let last: boolean | undefined;
  const report = (): void => {
    const online = navigator.onLine && simulatedDevice.get().online;
    if (online === last) return;
    last = online;
    listener(online);
  };
  const unsubscribe = simulatedDevice.subscribe(report);
  window.addEventListener('online', report);
  window.addEventListener('offline', report);
  report();
  return () => {
    unsubscribe();
    window.removeEventListener('online', report);
    window.removeEventListener('offline', report);
  };
}
