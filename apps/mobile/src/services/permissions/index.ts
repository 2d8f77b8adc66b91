import { Platform } from 'react-native';
import {
  PERMISSIONS,
  check,
  checkLocationAccuracy,
  checkMultiple,
  openSettings,
  request,
  requestLocationAccuracy,
  requestMultiple,
  type LocationAccuracy,
  type PermissionStatus,
} from 'react-native-permissions';
import type { LocationPermission, PermissionState } from './types';

export type * from './types';

const { ACCESS_FINE_LOCATION: FINE, ACCESS_COARSE_LOCATION: COARSE } =
  PERMISSIONS.ANDROID;
const { LOCATION_WHEN_IN_USE } = PERMISSIONS.IOS;
/** Names a text under NSLocationTemporaryUsageDescriptionDictionary in Info.plist. */
const PRECISE_PURPOSE = { purposeKey: 'Clocking' };

const STATES: Record<PermissionStatus, PermissionState> = {
  granted: 'granted',
  limited: 'granted',
  denied: 'askable',
  blocked: 'blocked',
  unavailable: 'blocked',
};

const isIos = (): boolean => Platform.OS === 'ios';
const camera = () => PERMISSIONS[isIos() ? 'IOS' : 'ANDROID'].CAMERA;

function androidLocation(
  statuses: Record<typeof FINE | typeof COARSE, PermissionStatus>,
): LocationPermission {
  const fine = STATES[statuses[FINE]];
  return fine !== 'granted' && statuses[COARSE] === 'granted'
    ? 'approximate'
    : fine;
}

async function iosLocation(
  status: PermissionStatus,
  accuracy: () => Promise<LocationAccuracy>,
): Promise<LocationPermission> {
  if (STATES[status] !== 'granted') return STATES[status];
  return (await accuracy()) === 'full' ? 'granted' : 'approximate';
}

export async function checkLocationPermission(): Promise<LocationPermission> {
  return isIos()
    ? iosLocation(await check(LOCATION_WHEN_IN_USE), checkLocationAccuracy)
    : androidLocation(await checkMultiple([FINE, COARSE]));
}

/** Asks for precise location, also when only an approximate one was allowed before. */
export async function requestLocationPermission(): Promise<LocationPermission> {
  return isIos()
    ? iosLocation(await request(LOCATION_WHEN_IN_USE), () =>
        requestLocationAccuracy(PRECISE_PURPOSE).catch(() => 'reduced'),
      )
    : // Android 12 ignores a request for the fine permission alone.
      androidLocation(await requestMultiple([FINE, COARSE]));
}

export async function checkCameraPermission(): Promise<PermissionState> {
  return STATES[await check(camera())];
}

export async function requestCameraPermission(): Promise<PermissionState> {
  return STATES[await request(camera())];
}

export function openPhoneSettings(): Promise<void> {
  return openSettings('application');
}
