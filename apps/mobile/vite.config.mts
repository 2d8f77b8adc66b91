import { createRequire } from 'node:module';
import { dirname, join } from 'node:path';
import { defineConfig, type Plugin } from 'vite';

const here = import.meta.dirname;
const { resolve } = createRequire(import.meta.url);
const reactNativeWeb = dirname(resolve('react-native-web/package.json'));

const plain = ['.tsx', '.ts', '.mjs', '.js', '.jsx', '.json'];
const preferring = (...twins: string[]): string[] =>
  [...twins, ''].flatMap(twin => plain.map(extension => twin + extension));

/** The phone's screens in a browser: with a simulated device for the demo, or as self-service under `--mode me`. */
const PAGES = {
  app: { folder: 'preview', extensions: preferring('.web') },
  me: { folder: 'browser', extensions: preferring('.me', '.web') },
};

const refusePreview: Plugin = {
  name: 'refuse-preview',
  load(id) {
    if (id.includes('/mobile/preview/'))
      this.error(
        `Self-service must not hold ${id}. Its importer needs a .me twin.`,
      );
  },
};

/** React Native libraries ship JSX in .js files, and one imports a type as a value. */
const rolldownOptions = {
  moduleTypes: { '.js': 'jsx' },
  shimMissingExports: true,
} as const;

export default defineConfig(({ command, mode }) => {
  const page = mode === 'me' ? 'me' : 'app';
  const { folder, extensions } = PAGES[page];
  return {
    root: join(here, folder),
    base: `/${page}/`,
    plugins: [page === 'me' && refusePreview],
    define: { __DEV__: command === 'serve', global: 'globalThis' },
    resolve: {
      extensions,
      alias: [
        {
          find: /^react-native$/,
          replacement: `${reactNativeWeb}/dist/index.js`,
        },
        {
          find: /^(react-native|expo)-linear-gradient$/,
          replacement: join(here, 'browser/LinearGradient.tsx'),
        },
        // The locale and the time zones register with the CommonJS build.
        { find: /^moment$/, replacement: resolve('moment') },
      ],
    },
    optimizeDeps: {
      rolldownOptions: { ...rolldownOptions, resolve: { extensions } },
    },
    build: {
      outDir: join(here, '../../dist', page),
      emptyOutDir: true,
      assetsInlineLimit: 0,
      chunkSizeWarningLimit: 3000,
      rolldownOptions: {
        ...rolldownOptions,
        onLog(level, log, show) {
          if (log.code !== 'MODULE_LEVEL_DIRECTIVE') show(level, log);
        },
      },
    },
    server: {
      proxy: process.env.SERVER_URL
        ? { [`^/(?!${page}/)`]: process.env.SERVER_URL }
        : undefined,
    },
  };
});
