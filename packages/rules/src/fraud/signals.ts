/** Why a stored punch waits for HR. */
export const PUNCH_FLAGS = [
  'outside_radius',
  'low_accuracy',
  'new_device',
  'shared_device',
  'face_check',
  'face_pending',
  'no_template',
  'enrolment_unconfirmed',
  'hints',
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

/** What the server notices about a position. */
export const LOCATION_HINTS = [
  'on_branch_pin',
  'same_spot_daily',
  'same_spot_as_colleague',
] as const;
export type LocationHint = (typeof LOCATION_HINTS)[number];
export type Hint = DeviceHint | LocationHint;

export const FACE_FAULTS = [
  'unreadable',
  'no_face',
  'many_faces',
  'not_frontal',
  'no_match',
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
