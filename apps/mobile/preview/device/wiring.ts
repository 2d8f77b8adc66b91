import { punchCalls, type Today } from '@attendance/contract';
import axios, { AxiosError } from 'axios';
import { simulatedDevice } from './state';

function cutCallsWhileOffline(): void {
  axios.interceptors.request.use(config => {
    if (simulatedDevice.get().online) return config;
    throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
  });
}

/** Reads the branch from the app's own call, so that the preview adds none. */
function followBranch(): void {
  axios.interceptors.response.use(response => {
    const { pathname } = new URL(response.config.url ?? '', location.href);
    const branch =
      pathname === punchCalls.today.path && (response.data as Today).branch;
    if (branch) simulatedDevice.set({ branch });
    return response;
  });
}

function reactToChanges(): void {
  let before = simulatedDevice.get();
  simulatedDevice.subscribe(() => {
    const now = simulatedDevice.get();
    const changed = (key: keyof typeof now): boolean =>
      now[key] !== before[key];
    const cameFromSettings = (
      ['locationPermission', 'cameraPermission', 'biometric'] as const
    ).some(key => changed(key) && before[key] !== 'askable');
    if (changed('deviceId')) location.reload();
    before = now;
    // This is how the app's AppState learns that it is in front again.
    if (cameFromSettings) document.dispatchEvent(new Event('visibilitychange'));
  });
}

/** Connects the parts of the simulated device that no single service stands for. */
export function wireSimulatedDevice(): void {
  cutCallsWhileOffline();
  followBranch();
  reactToChanges();
}
