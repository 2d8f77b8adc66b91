import { createRequire } from 'node:module';
import { defineConfig } from 'vite';

const require = createRequire(import.meta.url);

export default defineConfig({
  root: import.meta.dirname,
  base: '/office/',
  // The server swaps this for each response's own nonce.
  html: { cspNonce: '__CSP_NONCE__' },
  resolve: {
    // Time zones and the Indonesian locale attach to the CommonJS build, so everyone must get that one.
    alias: [{ find: /^moment$/, replacement: require.resolve('moment') }],
  },
  build: {
    outDir: '../../dist/office',
    emptyOutDir: true,
    // The content security policy allows no fonts from data: addresses.
    assetsInlineLimit: 0,
    chunkSizeWarningLimit: 1500,
  },
});
