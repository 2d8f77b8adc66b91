import { simulatedDevice } from '../../../preview/device/state';
import { watchNetwork as watchBrowser } from './index.me';

export function watchNetwork(
  serverUrl: string,
  listener: (online: boolean) => void,
): () => void {
  let last: boolean | undefined;
  const report = (): void => {
    const online = navigator.onLine && simulatedDevice.get().online;
    if (online === last) return;
    last = online;
    listener(online);
  };
  const stops = [
    simulatedDevice.subscribe(report),
    watchBrowser(serverUrl, report),
  ];
  return () => stops.forEach(stop => stop());
}
