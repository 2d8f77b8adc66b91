// Builds dist/: the server and its pages, or only the parts that are named.
import { build } from 'esbuild';
import { readFileSync, rmSync } from 'node:fs';
import { fileURLToPath } from 'node:url';

process.chdir(fileURLToPath(new URL('..', import.meta.url)));
const { dependencies } = JSON.parse(readFileSync('package.json', 'utf8'));

const withVite = (configFile, mode) => async () =>
  (await import('vite')).build({ configFile, mode, logLevel: 'error' });

const targets = {
  async server() {
    rmSync('dist/server', { recursive: true, force: true });
    await build({
      entryPoints: [
        'apps/server/src/entry/cli/main.ts',
        'apps/server/src/**/*.worker.ts',
      ],
      absWorkingDir: process.cwd(),
      entryNames: '[name]',
      outdir: 'dist/server',
      external: Object.keys(dependencies),
      bundle: true,
      splitting: true,
      format: 'esm',
      platform: 'node',
      target: 'node20',
      logLevel: 'error',
    });
  },
  office: withVite('apps/backoffice/vite.config.ts'),
  kiosk: withVite('apps/backoffice/vite.kiosk.config.ts'),
  app: withVite('apps/mobile/vite.config.mts'),
  me: withVite('apps/mobile/vite.config.mts', 'me'),
};

const named = process.argv.slice(2);
for (const name of named.length > 0 ? named : Object.keys(targets))
  await targets[name]();
