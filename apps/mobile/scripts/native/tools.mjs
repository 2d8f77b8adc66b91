import { execFile } from 'node:child_process';
import { createRequire } from 'node:module';
import { dirname, join } from 'node:path';
import { promisify } from 'node:util';

const require = createRequire(import.meta.url);

export const app = join(import.meta.dirname, '../..');
export const packages = dirname(
  dirname(require.resolve('react-native/package.json')),
);
export const manifestOf = folder => require(join(folder, 'package.json'));

export async function run(program, ...args) {
  const options = { cwd: app, maxBuffer: 100_000_000 };
  return (await promisify(execFile)(program, args, options)).stdout;
}

export function runScript(path, ...args) {
  return run(process.execPath, join(packages, path), ...args);
}
