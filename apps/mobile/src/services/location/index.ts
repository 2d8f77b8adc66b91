import { MAX_ACCURACY_M, SECOND, type Fix } from '@attendance/rules';
import { Platform } from 'react-native';
import Geolocation, {
  type GeoError,
  type GeoPosition,
} from 'react-native-geolocation-service';
import {
  LocationError,
  createTrail,
  type LocationFailure,
  type LocationReading,
} from './reading';

export * from './reading';

/** A fake-GPS app races the real receiver, so one fix alone can miss it. */
const FIXES_WANTED = 3;
/** Indoors a second fix may never come. */
const SETTLE_MS = 3 * SECOND;
const DEADLINE_MS = 15 * SECOND;
/** A watch often starts with the system's cached fix. */
const FRESH_MS = 10 * SECOND;

const PERMISSION_DENIED = 1;
const POSITION_UNAVAILABLE = 2;
const SETTINGS_NOT_SATISFIED = 5;

const trail = createTrail();

/** The failures that waiting will not mend. */
function failureOf({ code, message }: GeoError): LocationFailure | undefined {
  if (code === PERMISSION_DENIED) return 'denied';
  if (code === SETTINGS_NOT_SATISFIED) return 'switched_off';
  // iOS also says "unavailable" while it is still searching; the library's own words tell the two apart.
  const off = Platform.OS === 'android' || message.includes('turned off');
  return code === POSITION_UNAVAILABLE && off ? 'switched_off' : undefined;
}

function toFix({ coords, timestamp }: GeoPosition): Fix {
  return {
    lat: coords.latitude,
    lng: coords.longitude,
    accuracyM: coords.accuracy,
    at: Math.round(timestamp),
  };
}

function isUsable({ accuracyM, at }: Fix): boolean {
  return accuracyM <= MAX_ACCURACY_M && Date.now() - at <= FRESH_MS;
}

/** Freshness is judged among the fixes themselves, since the phone's clock may be wrong. */
function bestOf(fixes: Fix[]): Fix | undefined {
  const newest = Math.max(...fixes.map(fix => fix.at));
  return fixes
    .filter(fix => newest - fix.at <= FRESH_MS)
    .sort((a, b) => a.accuracyM - b.accuracyM || b.at - a.at)[0];
}

/** Watches the position for a moment and gives the most accurate fix. It never asks for permission. */
export function readLocation(): Promise<LocationReading> {
  return new Promise((resolve, reject) => {
    const fixes: Fix[] = [];
    let mocked = false;
    let settling: ReturnType<typeof setTimeout> | undefined;
    const deadline = setTimeout(() => finish(), DEADLINE_MS);

    function finish(failure?: LocationFailure): void {
      clearTimeout(deadline);
      clearTimeout(settling);
      Geolocation.clearWatch(watch);
      const best = bestOf(fixes);
      if (best && !failure) resolve(trail(best, mocked));
      else reject(new LocationError(failure ?? 'timeout'));
    }

    const watch = Geolocation.watchPosition(
      position => {
        // iOS marks a fix that has no position with a negative accuracy.
        if (position.coords.accuracy < 0) return;
        mocked ||= position.mocked === true;
        fixes.push(toFix(position));
        const usable = fixes.filter(isUsable).length;
        if (usable >= FIXES_WANTED) finish();
        else if (usable > 0) settling ??= setTimeout(() => finish(), SETTLE_MS);
      },
      error => {
        const failure = failureOf(error);
        if (failure) finish(failure);
      },
      {
        accuracy: { android: 'high', ios: 'best' },
        distanceFilter: 0,
        interval: 500,
        fastestInterval: 250,
        // Someone who declines Google's location accuracy still has GPS.
        forceRequestLocation: true,
      },
    );
  });
}
