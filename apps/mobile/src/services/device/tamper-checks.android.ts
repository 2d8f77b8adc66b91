import type { DeviceHint } from '@attendance/contract';
import JailMonkey from 'jail-monkey';

export const tamperChecks: [DeviceHint, () => Promise<boolean>][] = [
  ['rooted', async (): Promise<boolean> => JailMonkey.isJailBroken()],
  [
    'developer_options',
    async (): Promise<boolean> => JailMonkey.isDevelopmentSettingsMode(),
  ],
];
