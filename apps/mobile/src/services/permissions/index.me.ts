import type { LocationPermission } from './types';

/** Self-service never reads a location. */
export async function checkLocationPermission(): Promise<LocationPermission> {
  return 'blocked';
}
