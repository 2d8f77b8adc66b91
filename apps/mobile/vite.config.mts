import { createRequire } from 'node:module';
import { dirname, join } from 'node:path';
import { defineConfig } from 'vite';

const here = import.meta.dirname;
const { resolve } = createRequire(import.meta.url);
const reactNativeWeb = dirname(resolve('react-native-web/package.json'));

const plain = ['.tsx', '.ts', '.mjs', '.js', '.jsx', '.json'];
const extensions = [...plain.map(extension => `.web${extension}`), ...plain];

/** React Native libraries ship JSX in .js files, and one imports a type as a value. */
const rolldownOptions = {
  moduleTypes: { '.js': 'jsx' },
  shimMissingExports: true,
} as const;

/** The phone's screens in a browser, for the demo and the browser tests. */
export default defineConfig(({ mode }) => ({
  root: join(here, 'preview'),
  base: '/app/',
  define: { __DEV__: mode !== 'production', global: 'globalThis' },
  resolve: {
    extensions,
    alias: [
      {
        find: /^react-native$/,
        replacement: `${reactNativeWeb}/dist/index.js`,
      },
      {
        find: /^(react-native|expo)-linear-gradient$/,
        replacement: join(here, 'preview/LinearGradient.tsx'),
      },
      // The locale and the time zones register with the CommonJS build.
      { find: /^moment$/, replacement: resolve('moment') },
    ],
  },
  optimizeDeps: {
    rolldownOptions: { ...rolldownOptions, resolve: { extensions } },
  },
  build: {
    outDir: join(here, '../../dist/app'),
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
      ? { '^/(?!app/)': process.env.SERVER_URL }
      : undefined,
  },
}));
