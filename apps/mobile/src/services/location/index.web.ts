import { pointNorthOf } from '@attendance/rules';
import { simulatedDevice } from '../../../preview/device/state';
import { deviceNow } from '../device';
import { LocationError, createTrail, type LocationReading } from './reading';

export * from './reading';

/** Long enough to see that the refresh button did something. */
const SEARCH_MS = 150;

let trail = createTrail();
let trailBranch = simulatedDevice.get().branch.name;

export async function readLocation(): Promise<LocationReading> {
  await new Promise(resolve => setTimeout(resolve, SEARCH_MS));
  const device = simulatedDevice.get();
  if (['askable', 'blocked'].includes(device.locationPermission)) {
    throw new LocationError('denied');
  }
  if (device.gps !== 'on') throw new LocationError(device.gps);
  // Trying the account of another branch is not a journey.
  if (device.branch.name !== trailBranch) {
    trail = createTrail();
    trailBranch = device.branch.name;
  }
  const { lat, lng } =
    device.position ?? pointNorthOf(device.branch, device.distanceM);
  return trail(
    { lat, lng, accuracyM: device.accuracyM, at: deviceNow() },
    device.mocked,
  );
}
