import type { DeviceHint } from '@attendance/contract';
import JailMonkey from 'jail-monkey';

export const tamperChecks: [DeviceHint, () => Promise<boolean>][] = [
  ['rooted', async () => JailMonkey.isJailBroken()],
  ['developer_options', async () => JailMonkey.isDevelopmentSettingsMode()],
];
