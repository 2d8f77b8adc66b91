import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{packages/*,apps/server}/test/**/*.test.ts'],
    execArgv: [
      '--import',
      new URL('scripts/register-typescript.js', import.meta.url).href,
    ],
    testTimeout: 60_000,
    hookTimeout: 120_000,
  },
});
