import { NativeModules } from 'react-native';
import {
  biometricKind,
  createKey,
  currentKey,
  sign,
} from '../src/services/biometrics';
import { isAndroid } from './support/platform';

const native = NativeModules.ReactNativeBiometrics;
const prompt = { title: 'Absen masuk', cancel: 'Batal' };

test.each([
  [{ available: true, biometryType: 'FaceID' }, 'face'],
  [{ available: true, biometryType: 'TouchID' }, 'fingerprint'],
  [{ available: true, biometryType: 'Biometrics' }, 'either'],
  [{ available: false, error: 'BIOMETRIC_ERROR_NONE_ENROLLED' }, null],
])('the sensor %j is offered as %s', async (sensor, kind) => {
  native.isSensorAvailable.mockResolvedValue(sensor);
  expect(await biometricKind()).toBe(kind);
});

test('the public key is remembered for as long as the phone holds its private half', async () => {
  native.createKeys.mockResolvedValue({ publicKey: 'MIIB' });
  native.biometricKeysExist.mockResolvedValue({ keysExist: true });
  expect(await createKey()).toBe('MIIB');
  expect(await currentKey()).toBe('MIIB');
  native.biometricKeysExist.mockResolvedValue({ keysExist: false });
  expect(await currentKey()).toBeNull();
});

test("signing shows our words and never admits the phone's PIN", async () => {
  native.createSignature.mockResolvedValue({
    success: true,
    signature: 'c2ln',
  });
  expect(await sign('a|b', prompt)).toEqual({
    status: 'signed',
    signature: 'c2ln',
  });
  expect(native.createSignature).toHaveBeenCalledWith({
    payload: 'a|b',
    promptMessage: 'Absen masuk',
    cancelButtonText: 'Batal',
    allowDeviceCredentials: false,
  });
});

test('a dismissed prompt is a cancel', async () => {
  native.createSignature.mockResolvedValue({
    success: false,
    error: 'User cancellation',
  });
  expect(await sign('a|b', prompt)).toEqual({ status: 'cancelled' });
});

test.each(
  isAndroid
    ? [
        ['Error signing payload: Key permanently invalidated', 'invalidated'],
        ['Terlalu banyak upaya. Coba lagi nanti.', 'failed'],
      ]
    : [
        ['storage_error', 'invalidated'],
        ['signature_error', 'failed'],
      ],
)('the rejection "%s" means %s', async (code, status) => {
  native.createSignature.mockRejectedValue(
    Object.assign(new Error(), { code }),
  );
  expect(await sign('a|b', prompt)).toEqual({ status });
});
