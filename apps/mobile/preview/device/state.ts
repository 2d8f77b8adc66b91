import type { DeviceHint } from '@attendance/contract';
import type { Point } from '@attendance/rules';
import type { BiometricKind } from '../../src/services/biometrics/types';
import type {
  LocationPermission,
  PermissionState,
} from '../../src/services/permissions/types';

/** What the web twins of the device services answer. */
export interface SimulatedDevice {
  /** The storage, the token and the key belong to one id. */
  deviceId: string;
  /** The signed-in person's branch, as the server last told the app. */
  branch: Point & { name: string; timeZone: string };
  /** North of the branch. */
  distanceM: number;
  /** An exact place, instead of a distance. */
  position: Point | null;
  accuracyM: number;
  mocked: boolean;
  gps: 'on' | 'switched_off' | 'timeout';
  /** Null follows the branch. */
  timeZone: string | null;
  clockSkewMin: number;
  online: boolean;
  biometric: BiometricKind | 'none';
  biometricResult: 'success' | 'cancelled' | 'failed';
  /** Adding one invalidates the biometric key, as on Android. */
  fingers: number;
  locationPermission: LocationPermission;
  cameraPermission: PermissionState;
  hints: DeviceHint[];
}

declare global {
  interface Window {
    simulatedDevice: typeof simulatedDevice;
    /** Starting values, which a browser test sets before the page loads. */
    simulatedDeviceStart?: Partial<SimulatedDevice>;
  }
}

/** An honest employee at the door of their branch. */
export const HONEST_PHONE = {
  distanceM: 40,
  position: null,
  accuracyM: 12,
  mocked: false,
  gps: 'on',
  timeZone: null,
  clockSkewMin: 0,
  online: true,
  biometric: 'fingerprint',
  biometricResult: 'success',
  hints: [],
} satisfies Partial<SimulatedDevice>;

const FIRST_START: SimulatedDevice = {
  ...HONEST_PHONE,
  deviceId: `preview-${crypto.randomUUID()}`,
  branch: { name: '', lat: -6.2, lng: 106.82, timeZone: 'Asia/Jakarta' },
  fingers: 1,
  locationPermission: 'askable',
  cameraPermission: 'askable',
};

/** The panel and the phone are two windows, which share the state through local storage. */
const KEY = 'simulated-device';
const listeners = new Set<() => void>();

function load(): SimulatedDevice {
  const saved = JSON.parse(localStorage.getItem(KEY) ?? '{}');
  return { ...FIRST_START, ...window.simulatedDeviceStart, ...saved };
}

let state = load();

function refresh(): void {
  state = load();
  for (const listener of listeners) listener();
}

export const simulatedDevice = {
  get: (): SimulatedDevice => state,
  set(change: Partial<SimulatedDevice>): void {
    localStorage.setItem(KEY, JSON.stringify({ ...load(), ...change }));
    refresh();
  },
  subscribe(listener: () => void): () => void {
    listeners.add(listener);
    return () => void listeners.delete(listener);
  },
};

/** Each simulated phone has a storage of its own. */
export function storageKey(deviceId: string, key: string): string {
  return `${deviceId}/${key}`;
}

// Saving at once keeps the random id across reloads.
simulatedDevice.set({});
window.simulatedDevice = simulatedDevice;
window.addEventListener('storage', ({ key }) => key === KEY && refresh());
