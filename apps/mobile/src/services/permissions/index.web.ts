import { simulatedDevice } from '../../../preview/device/state';
import type { LocationPermission, PermissionState } from './types';

export type * from './types';

/** The simulated user allows whatever the system may still ask. */
function allow(permission: 'locationPermission' | 'cameraPermission'): void {
  if (simulatedDevice.get()[permission] === 'askable') {
    simulatedDevice.set({ [permission]: 'granted' });
  }
}

export async function checkLocationPermission(): Promise<LocationPermission> {
  return simulatedDevice.get().locationPermission;
}

export function requestLocationPermission(): Promise<LocationPermission> {
  allow('locationPermission');
  return checkLocationPermission();
}

export async function checkCameraPermission(): Promise<PermissionState> {
  return simulatedDevice.get().cameraPermission;
}

export function requestCameraPermission(): Promise<PermissionState> {
  allow('cameraPermission');
  return checkCameraPermission();
}

/** The panel beside the phone is its Settings app. */
export async function openPhoneSettings(): Promise<void> {
  window.parent.document.getElementById('permissions')?.focus();
}
