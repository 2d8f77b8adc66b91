import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

// The headless shell draws no browser window around each page, which is much of a short test's cost.
const NAMES = [
  'chromium-headless-shell',
  'chromium',
  'chromium-browser',
  'google-chrome',
];

/** `CHROMIUM_PATH`, else one on the PATH. With neither, Playwright uses its own download. */
export function findChromium() {
  const folders = (process.env.PATH ?? '').split(delimiter);
  return (
    process.env.CHROMIUM_PATH ||
    NAMES.flatMap(name => folders.map(folder => join(folder, name))).find(
      existsSync,
    )
  );
}
