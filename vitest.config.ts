import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{packages/*,apps/server}/test/**/*.test.ts'],
    execArgv: [
      '--import',
      new URL('scripts/register-typescript.js', import.meta.url).href,
    ],
    // Loading the server takes longer than most files' tests, so each worker does it once.
    isolate: false,
    experimental: { fsModuleCache: true, fsModuleCachePath: '.cache/vitest' },
    testTimeout: 60_000,
    hookTimeout: 120_000,
  },
});
