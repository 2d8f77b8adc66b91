// No native build runs in CI, so the settings that would crash or leak are checked as text.
import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { fonts } from '../src/themes/theme';
import { on } from './support/platform';

const path = (...parts: string[]) => join(__dirname, '..', ...parts);
const read = (file: string) => readFileSync(path(file), 'utf8');
const all = (text: string, pattern: RegExp) =>
  [...text.matchAll(pattern)].map(match => match[1]);

const fontFiles = Object.values(fonts).map(name => `${name}.ttf`);

test("the theme's fonts ship with their licence", () => {
  for (const file of [...fontFiles, 'OFL.txt']) {
    expect(existsSync(path('assets/fonts', file))).toBe(true);
  }
});

on('android', () => {
  const manifest = read('android/app/src/main/AndroidManifest.xml');
  const gradle = read('android/app/build.gradle');

  test('the manifest asks for these permissions alone, and drops those for shared storage', () => {
    expect(all(manifest, /permission\.(\w+)" \/>/g)).toEqual([
      'INTERNET',
      'ACCESS_COARSE_LOCATION',
      'ACCESS_FINE_LOCATION',
      'CAMERA',
      'USE_BIOMETRIC',
      'POST_NOTIFICATIONS',
    ]);
    expect(
      all(manifest, /(\w+)_EXTERNAL_STORAGE" tools:node="remove"/g),
    ).toEqual(['READ', 'WRITE']);
  });

  test('backups are off, and no map key is built in', () => {
    expect(manifest).toContain('android:allowBackup="false"');
    expect(manifest).toContain('android:value="${googleMapsApiKey}"');
  });

  test('the location and map libraries share one Play Services version', () => {
    const root = read('android/build.gradle');
    expect(root).toContain(' playServicesLocationVersion = "21.3.0"');
    expect(root).toContain(' googlePlayServicesLocationVersion = "21.3.0"');
  });

  test('every path into node_modules leads to the hoisted packages', () => {
    const [modules] = all(gradle, /def nodeModules = file\("(.+)"\)/g);
    const paths = [
      ...all(gradle, /"\$nodeModules\/(.+?)"/g).map(file =>
        path('android/app', modules, file.replace('%OS-BIN%', 'linux64-bin')),
      ),
      ...all(read('android/settings.gradle'), /includeBuild\(.(.+?).\)/g).map(
        folder => path('android', folder),
      ),
    ];
    expect(paths).toHaveLength(7);
    expect(paths.filter(file => !existsSync(file))).toEqual([]);
  });

  test('the bundle is made again after a change to the shared packages, the patches or a version', () => {
    const [inputs] = all(gradle, /BundleHermesCTask\)([^]+?)\n}/g);
    const watched = all(inputs, /"(\.\.\/.+?)"/g);
    expect(watched.map(file => path('android/app', file))).toEqual(
      ['packages', 'patches', 'package-lock.json'].map(name =>
        path('../..', name),
      ),
    );
  });

  test('a release is never signed with the debug key', () => {
    expect(all(gradle, /signingConfig (.+)/g)).toEqual([
      'signingConfigs.findByName("release")',
    ]);
  });

  test('Hermes and the New Architecture are on', () => {
    expect(read('android/gradle.properties').split('\n')).toEqual(
      expect.arrayContaining(['hermesEnabled=true', 'newArchEnabled=true']),
    );
  });
});

on('ios', () => {
  const plist = read('ios/Hadir/Info.plist');
  const project = read('ios/Hadir.xcodeproj/project.pbxproj');

  test.each([
    'NSCameraUsageDescription',
    'NSFaceIDUsageDescription',
    'NSLocationAlwaysAndWhenInUseUsageDescription',
    'NSLocationWhenInUseUsageDescription',
    'NSPhotoLibraryUsageDescription',
    'NSPhotoLibraryAddUsageDescription',
    'Clocking',
  ])('%s is explained in both languages', key => {
    expect(plist).toMatch(new RegExp(`<key>${key}</key>\\s*<string>[^<]{20}`));
    expect(read('ios/Hadir/id.lproj/InfoPlist.strings')).toMatch(
      new RegExp(`"${key}" = ".{20,}";`),
    );
  });

  test('plain HTTP and background location are off', () => {
    expect(plist).toMatch(/NSAllowsArbitraryLoads<\/key>\s*<false\/>/);
    expect(plist).not.toContain('UIBackgroundModes');
  });

  test('each permission that the app asks for has its handler', () => {
    expect(read('ios/Podfile')).toContain(
      "setup_permissions(['Camera', 'LocationAccuracy', 'LocationWhenInUse'])",
    );
  });

  test('the scene that the manifest names makes the window', () => {
    const [scene] = all(plist, /PRODUCT_MODULE_NAME\)\.(\w+)/g);
    expect(read('ios/Hadir/AppDelegate.swift')).toMatch(
      new RegExp(`class ${scene}:[^]+UIWindow\\(windowScene:`),
    );
  });

  test("every target of the pods is raised to React Native's oldest iOS", () => {
    expect(read('ios/Podfile')).toMatch(
      /pods_project\.targets[^]+TARGET'] = min_ios_version_supported/,
    );
  });

  test('the fonts are declared and copied', () => {
    for (const file of fontFiles) {
      expect(plist).toContain(`<string>${file}</string>`);
      expect(project).toContain(`${file} in Resources */,`);
    }
  });

  test('every file that the Xcode project names is there', () => {
    const files = all(project, /path = "?((?:Hadir|\.\.)\/[^";]+)/g);
    expect(files.length).toBeGreaterThan(8);
    expect(files.filter(file => !existsSync(path('ios', file)))).toEqual([]);
  });
});
