import { extname } from 'node:path';
import { fileURLToPath } from 'node:url';

/** The path of `<name>.worker` beside a module, in the source and in the bundle alike. */
export function workerFile(moduleUrl: string, name: string): string {
  const file = `./${name}.worker${extname(moduleUrl)}`;
  return fileURLToPath(new URL(file, moduleUrl));
}
