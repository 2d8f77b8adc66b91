// Everything about the native builds that can be checked with Node alone.
import assert from 'node:assert/strict';
import { existsSync } from 'node:fs';
import { mkdir, mkdtemp, readFile, rm, stat } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import '../../../scripts/register-typescript.js';
import { generateInterfaces, readInterfaces } from './native/codegen.mjs';
import { app, manifestOf, packages, run, runScript } from './native/tools.mjs';

// It loads the server's source, which only works once TypeScript is registered.
const { liveFirstDay } = await import('./native/first-day.mjs');

const MAX_ANDROID_BYTES = 5_500_000;
const HERMES_FOLDERS = {
  linux: 'linux64-bin',
  darwin: 'osx-bin',
  win32: 'win64-bin',
};

const reactNative = (...args) => runScript('react-native/cli.js', ...args);

/** Every dependency that has native code is linked on both platforms, but for jail-monkey on iOS. */
async function checkAutolinking() {
  const { project, dependencies } = JSON.parse(await reactNative('config'));
  assert(project.android && project.ios, 'A native project was not found');
  const native = Object.keys(manifestOf(app).dependencies).filter(name =>
    existsSync(join(packages, name, 'android/build.gradle')),
  );
  for (const name of native) {
    const { android, ios } = dependencies[name]?.platforms ?? {};
    assert(android, `${name} is not linked on Android`);
    assert.equal(
      Boolean(ios),
      name !== 'jail-monkey',
      `${name} is wrongly linked on iOS`,
    );
  }
  console.log(`Autolinking: ${native.length} native libraries`);
  return Object.values(dependencies);
}

async function checkLocationPatch() {
  const path = 'react-native-geolocation-service/ios/LocationUtils.swift';
  assert(
    (await readFile(join(packages, path), 'utf8')).includes(
      'isSimulatedBySoftware',
    ),
    'iOS would not report a simulated location. Run "npx patch-package" at the root.',
  );
}

/** The source map lists every file that went into the bundle. */
async function checkContents(platform, bundle) {
  const { sources } = JSON.parse(await readFile(`${bundle}.map`, 'utf8'));
  const paths = sources.map(source => source.replaceAll('\\', '/'));
  const holding = pattern => paths.filter(path => pattern.test(path));
  assert.equal(holding(/src\/services\/location\/index\.ts$/).length, 1);
  assert.deepEqual(
    holding(/mobile\/preview\/|mobile\/src\/.*\.web\.tsx?$|react-native-web/),
    [],
    `The ${platform} bundle holds the browser preview`,
  );
  assert(
    !/simulated-?device/i.test(await readFile(bundle, 'utf8')),
    `The ${platform} bundle names the simulated device`,
  );
  assert.equal(
    holding(/jail-monkey/).length > 0,
    platform === 'android',
    'jail-monkey belongs in the Android bundle alone',
  );
}

/** Bundles and compiles as a release build does. */
async function buildRelease(platform, folder) {
  const bundle = join(folder, `${platform}.js`);
  const bytecode = join(folder, `${platform}.hbc`);
  await reactNative(
    'bundle',
    ...['--platform', platform, '--entry-file', 'index.js'],
    ...['--dev', 'false', '--minify', 'false'],
    ...['--bundle-output', bundle, '--sourcemap-output', `${bundle}.map`],
    ...['--assets-dest', folder],
  );
  await checkContents(platform, bundle);
  await run(
    join(
      packages,
      'hermes-compiler/hermesc',
      HERMES_FOLDERS[process.platform],
      'hermesc',
    ),
    ...['-w', '-O', '-output-source-map', '-emit-binary'],
    ...['-out', bytecode, bundle],
  );
  const { size } = await stat(bytecode);
  console.log(`${platform}: ${(size / 1e6).toFixed(2)} MB of Hermes bytecode`);
  assert(
    platform !== 'android' || size < MAX_ANDROID_BYTES,
    'Android is over its 5.5 MB budget',
  );
  return bundle;
}

async function prepare(platform, libraries, folder) {
  await mkdir(folder);
  const linked = libraries
    .filter(({ platforms }) => platforms[platform])
    .map(({ root }) => root);
  await generateInterfaces(platform, folder);
  const interfaces = await readInterfaces(platform, linked, folder);
  console.log(
    `${platform}: codegen passes, with ${Object.keys(interfaces).length} modules`,
  );
  return { platform, interfaces, bundle: await buildRelease(platform, folder) };
}

const folder = await mkdtemp(join(tmpdir(), 'hadir-bundles-'));
try {
  await checkLocationPatch();
  const libraries = await checkAutolinking();
  const releases = await Promise.all(
    ['android', 'ios'].map(platform =>
      prepare(platform, libraries, join(folder, platform)),
    ),
  );
  for (const release of releases) {
    await liveFirstDay(release);
    console.log(
      `${release.platform}: the bundle activates, clocks in, restarts and sends a sick note`,
    );
  }
} finally {
  await rm(folder, { recursive: true });
}
