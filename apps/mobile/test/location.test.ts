import { DeviceEventEmitter, NativeModules } from 'react-native';
import { readLocation } from '../src/services/location';
import { createTrail } from '../src/services/location/reading';
import { isAndroid, on } from './support/platform';

const gps = NativeModules.RNFusedLocation;

function report(accuracy: number, { ageMs = 0, ...rest } = {}) {
  DeviceEventEmitter.emit('geolocationDidChange', {
    coords: { latitude: -6.2, longitude: 106.8, accuracy },
    timestamp: Date.now() - ageMs,
    ...rest,
  });
}

function fail(code: number, message = '') {
  DeviceEventEmitter.emit('geolocationError', { code, message });
}

beforeEach(() => jest.useFakeTimers());

test('the most accurate of three fixes wins, and the receiver is then turned off', async () => {
  const reading = readLocation();
  [60, 9, 25].forEach(accuracy => report(accuracy));
  expect(await reading).toMatchObject({ fix: { accuracyM: 9 }, mocked: false });
  expect(gps.startObserving.mock.calls[0][0]).toMatchObject({
    accuracy: { android: 'high', ios: 'best' },
    distanceFilter: 0,
  });
  expect(gps.stopObserving).toHaveBeenCalledTimes(1);
});

test('one mocked fix marks the reading, even when a real one is more accurate', async () => {
  const reading = readLocation();
  report(5);
  report(50, { mocked: true });
  report(5);
  expect((await reading).mocked).toBe(true);
});

test("the system's cached fix loses to a fresh one, and a lone fresh fix is enough", async () => {
  const reading = readLocation();
  report(3, { ageMs: 90_000 });
  report(40);
  jest.advanceTimersByTime(3000);
  expect((await reading).fix.accuracyM).toBe(40);
});

test('coarse fixes keep the search going, and the best is given at the deadline', async () => {
  const reading = readLocation();
  jest.advanceTimersByTime(8000);
  [900, 300, 500, -1].forEach(accuracy => report(accuracy));
  jest.advanceTimersByTime(6000);
  expect(gps.stopObserving).not.toHaveBeenCalled();
  jest.advanceTimersByTime(1000);
  expect((await reading).fix.accuracyM).toBe(300);
});

test('a phone whose clock runs ahead still gets a fix, so that the server can name the clock', async () => {
  const reading = readLocation();
  report(10, { ageMs: 600_000 });
  jest.advanceTimersByTime(15_000);
  expect((await reading).fix.accuracyM).toBe(10);
});

test('no fix in 15 seconds is a timeout', async () => {
  const reading = readLocation();
  jest.advanceTimersByTime(15_000);
  await expect(reading).rejects.toMatchObject({ reason: 'timeout' });
  expect(gps.stopObserving).toHaveBeenCalled();
});

test.each([
  [1, 'Location permission denied', 'denied'],
  isAndroid
    ? [5, 'Location settings are not satisfied.', 'switched_off']
    : [2, 'Location service is turned off', 'switched_off'],
])('error %d (%s) ends the search as %s', async (code, message, reason) => {
  const reading = readLocation();
  fail(code, message);
  await expect(reading).rejects.toMatchObject({ reason });
});

on('ios', () =>
  test('"unavailable" while still searching is waited out', async () => {
    const reading = readLocation();
    fail(2, 'Unable to retrieve location');
    [10, 10, 10].forEach(accuracy => report(accuracy));
    expect((await reading).fix.accuracyM).toBe(10);
  }),
);

test('neither a mocked fix nor an impossible jump becomes the previous fix', () => {
  const trail = createTrail();
  const jakarta = { lat: -6.2, lng: 106.8, accuracyM: 10, at: 0 };
  const bandung = { lat: -6.9, lng: 107.6, accuracyM: 10, at: 5000 };
  expect(trail(jakarta, false).previousFix).toBeUndefined();
  expect(trail(bandung, false).previousFix).toBe(jakarta);
  expect(trail({ ...jakarta, at: 6000 }, true).previousFix).toBe(jakarta);
  expect(trail({ ...jakarta, at: 7000 }, false).previousFix).toBe(jakarta);
  expect(trail(jakarta, false).previousFix.at).toBe(7000);
});

describe('a fix that is 20 km off', () => {
  const branch = at => ({ lat: -6.2, lng: 106.8, accuracyM: 10, at });
  const wild = at => ({ ...branch(at), lat: -6.38 });

  test('gives way, if it came alone, to two that agree, and is reported while it matters', () => {
    const trail = createTrail();
    trail(branch(-86_400_000), false);
    trail(branch(-86_390_000), false);
    trail(wild(0), false);
    expect(trail(branch(3000), false)).toMatchObject({
      undecided: true,
      firstFixWrong: false,
    });
    expect(trail(branch(6000), false)).toMatchObject({
      previousFix: branch(3000),
      undecided: false,
      firstFixWrong: true,
    });
    expect(trail(branch(60_000), false).firstFixWrong).toBe(true);
    expect(trail(branch(600_000), false).firstFixWrong).toBe(false);
  });

  test('stays the baseline once a second one has agreed with it', () => {
    const trail = createTrail();
    [wild(0), wild(2000), branch(4000)].forEach(fix => trail(fix, false));
    expect(trail(branch(6000), false)).toMatchObject({
      previousFix: wild(2000),
      undecided: false,
    });
  });

  test('does not give way to mocked ones', () => {
    const trail = createTrail();
    trail(wild(0), false);
    trail(branch(2000), true);
    expect(trail(branch(4000), false).previousFix).toEqual(wild(0));
  });
});
