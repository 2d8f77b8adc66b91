import * as library from 'react-native-permissions';
import {
  checkLocationPermission,
  requestCameraPermission,
  requestLocationPermission,
} from '../src/services/permissions';
import { isAndroid, on } from './support/platform';

const system = jest.mocked(library);
const FINE = 'android.permission.ACCESS_FINE_LOCATION';
const COARSE = 'android.permission.ACCESS_COARSE_LOCATION';

on('android', () =>
  test.each([
    ['granted', 'granted', 'granted'],
    ['denied', 'granted', 'approximate'],
    ['denied', 'denied', 'askable'],
    ['blocked', 'blocked', 'blocked'],
  ])('fine %s with coarse %s is %s', async (fine, coarse, expected) => {
    system.requestMultiple.mockResolvedValue({
      [FINE]: fine,
      [COARSE]: coarse,
    });
    expect(await requestLocationPermission()).toBe(expected);
    expect(system.requestMultiple).toHaveBeenCalledWith([FINE, COARSE]);
  }),
);

on('ios', () => {
  test.each([
    ['granted', 'full', 'granted'],
    ['granted', 'reduced', 'approximate'],
    ['denied', 'full', 'askable'],
    ['unavailable', 'full', 'blocked'],
  ])('%s with %s accuracy is %s', async (status, accuracy, expected) => {
    system.check.mockResolvedValue(status);
    system.checkLocationAccuracy.mockResolvedValue(accuracy);
    expect(await checkLocationPermission()).toBe(expected);
  });

  test('a refused upgrade to precise location stays approximate', async () => {
    system.request.mockResolvedValue('granted');
    system.requestLocationAccuracy.mockRejectedValue(new Error('declined'));
    expect(await requestLocationPermission()).toBe('approximate');
  });
});

test("the camera is asked for by this platform's name", async () => {
  system.request.mockResolvedValue('blocked');
  expect(await requestCameraPermission()).toBe('blocked');
  expect(system.request).toHaveBeenCalledWith(
    `${isAndroid ? 'android' : 'ios'}.permission.CAMERA`,
  );
});
