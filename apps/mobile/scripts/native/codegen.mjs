import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { app, manifestOf, packages, runScript } from './tools.mjs';

/** Generates the libraries' Java, C++ and Objective-C interfaces, as Gradle and CocoaPods would. */
export function generateInterfaces(platform, folder) {
  return runScript(
    'react-native/scripts/generate-codegen-artifacts.js',
    ...['--path', app, '--targetPlatform', platform],
    ...['--outputPath', join(folder, 'codegen'), '--forceOutputPath'],
  );
}

/** The methods that each module of React Native and of the linked libraries declares, by the module's name. */
export async function readInterfaces(platform, libraries, folder) {
  const file = join(folder, 'schema.json');
  const sources = [join(packages, 'react-native'), ...libraries].flatMap(
    root => {
      const { codegenConfig = [] } = manifestOf(root);
      return [codegenConfig.libraries ?? codegenConfig]
        .flat()
        .map(({ jsSrcsDir }) => join(root, jsSrcsDir));
    },
  );
  await runScript(
    '@react-native/codegen/lib/cli/combine/combine-js-to-schema-cli.js',
    ...['--platform', platform, file],
    ...sources,
  );
  const { modules } = JSON.parse(await readFile(file, 'utf8'));
  return Object.fromEntries(
    Object.values(modules)
      .filter(
        ({ type, excludedPlatforms = [] }) =>
          type === 'NativeModule' &&
          !excludedPlatforms.some(name => name.toLowerCase() === platform),
      )
      .map(({ moduleName, spec }) => [moduleName, spec.methods]),
  );
}
