import { execFileSync } from 'node:child_process';
import { join } from 'node:path';

/** The tests run the production builds, made afresh so that they can never be out of date. */
export default function buildPages() {
  const script = join(import.meta.dirname, '../../scripts/build.js');
  execFileSync(process.execPath, [script, 'office', 'app'], {
    stdio: 'inherit',
  });
}
