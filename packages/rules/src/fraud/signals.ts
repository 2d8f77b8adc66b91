/** What is wrong with a fix that field duty may excuse. */
export const PLACE_FLAGS = ['low_accuracy', 'outside_radius'] as const;

/** What Android's attestation can show to be wrong with a phone's key. */
export const KEY_FAULTS = [
  'key_unverified',
  'key_not_in_hardware',
  'key_without_biometrics',
  'wrong_package',
  'bootloader_unlocked',
] as const;
export type KeyFault = (typeof KEY_FAULTS)[number];

/** Why a stored punch waits for review. */
export const PUNCH_FLAGS = [
  ...PLACE_FLAGS,
  ...KEY_FAULTS,
  'new_device',
  'shared_device',
  'face_check',
  'face_pending',
  'no_template',
  'enrolment_unconfirmed',
  'enrolled_on_new_device',
  'hints',
  'first_fix_often_wrong',
] as const;
export type PunchFlag = (typeof PUNCH_FLAGS)[number];

/** What a phone may report about itself. The server ignores any other code. */
export const DEVICE_HINTS = [
  'rooted',
  'developer_options',
  'emulator',
  'auto_time_off',
] as const;
export type DeviceHint = (typeof DEVICE_HINTS)[number];

/** What is odd about a position. The phone reports the last, and the server notices the others. */
export const LOCATION_HINTS = [
  'on_branch_pin',
  'same_spot_daily',
  'same_spot_as_colleague',
  'first_fix_wrong',
] as const;
export type LocationHint = (typeof LOCATION_HINTS)[number];
export type Hint = DeviceHint | LocationHint;

export const FACE_FAULTS = [
  'unreadable',
  'no_face',
  'many_faces',
  'not_frontal',
  'no_match',
  'masked',
  'too_dark',
  'no_turn',
  'wrong_turn',
  'other_face',
  'reused',
] as const;
export type FaceFault = (typeof FACE_FAULTS)[number];

/** Why a refused punch is kept for HR. */
export const ATTEMPT_REASONS = [
  'mock_provider',
  'impossible_travel',
  'bad_proof',
  ...FACE_FAULTS,
] as const;
export type AttemptReason = (typeof ATTEMPT_REASONS)[number];
