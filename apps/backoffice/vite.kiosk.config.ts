import { join } from 'node:path';
import { mergeConfig } from 'vite';
import office from './vite.config';

export default mergeConfig(office, {
  root: join(import.meta.dirname, 'src/kiosk'),
  base: '/kiosk/',
  // A kiosk is often a tablet whose browser is no longer updated.
  build: { outDir: '../../../../dist/kiosk', target: ['chrome95', 'safari15'] },
});
