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

test('the public key and its attestation are remembered for as long as the phone holds its private half', async () => {
  const attestation = isAndroid ? ['bGVhZg==', 'cm9vdA=='] : undefined;
  const key = { publicKey: 'MIIB', attestation: attestation ?? [] };
  native.createKeys.mockResolvedValue({ publicKey: 'MIIB', attestation });
  native.biometricKeysExist.mockResolvedValue({ keysExist: true });
  expect(await createKey()).toEqual(key);
  expect(await currentKey()).toEqual(key);
  native.biometricKeysExist.mockResolvedValue({ keysExist: false });
  native.isSensorAvailable.mockResolvedValue({ available: false });
  expect(await currentKey()).toEqual(key);
  native.isSensorAvailable.mockResolvedValue({
    available: true,
    biometryType: 'FaceID',
  });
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
        ...[
          ['Key permanently invalidated', 'invalidated'],
          ['User changed or deleted their auth credentials', 'invalidated'],
          ['Failed to obtain information about key', 'invalidated'],
          ['FragmentActivity must not be null.', 'failed'],
          ['Keystore operation failed', 'failed'],
        ].map(([cause, status]) => [
          `Error signing payload: ${cause}`,
          `Error generating signature: ${cause}`,
          status,
        ]),
        ['Terlalu banyak upaya. Coba lagi nanti.', '', 'failed'],
      ]
    : [
        ['storage_error', 'Key not found: error item not found', 'invalidated'],
        ['storage_error', 'Key not found: -128', 'cancelled'],
        [
          'storage_error',
          'Key not found: error item authentication failed',
          'failed',
        ],
        ['storage_error', 'Key not found: -25308', 'failed'],
        ['signature_error', 'Signature error: (null)', 'failed'],
      ],
)('the rejection "%s" "%s" means %s', async (code, message, status) => {
  native.createSignature.mockRejectedValue(
    Object.assign(new Error(message), { code }),
  );
  expect(await sign('a|b', prompt)).toEqual({ status });
});
