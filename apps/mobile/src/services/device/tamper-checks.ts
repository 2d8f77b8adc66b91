import type { DeviceHint } from '@attendance/contract';

/** None on iOS: jail-monkey's iOS code does not match its own interface and may crash, so it is not linked there. */
export const tamperChecks: [DeviceHint, () => Promise<boolean>][] = [];
