import { execFileSync } from 'node:child_process';
import { cpSync, mkdtempSync, readdirSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { LOCALES } from '../../src/domain/records';

const REPOSITORY_ROOT = path.resolve(__dirname, '../..');
const PREBUILD_INPUTS = [
  'app.config.ts',
  'assets/images',
  'assets/sounds',
  'modules',
  'package.json',
  'plugins',
  'src/i18n/systemStrings.json',
  'targets',
];
const BUILD_ENVIRONMENT = {
  APPLICATION_ID: 'com.example.bankstick',
  APPLE_TEAM_ID: 'ABCDE12345',
  GOOGLE_MAPS_ANDROID_API_KEY: 'example-maps-key',
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
};

const XCODE_PROJECT = 'ios/Bankstick.xcodeproj/project.pbxproj';
const INFO_PLIST = 'ios/Bankstick/Info.plist';
const APP_ENTITLEMENTS = 'ios/Bankstick/Bankstick.entitlements';
const WIDGET_ENTITLEMENTS = 'ios/ExpoWidgetsTarget/ExpoWidgetsTarget.entitlements';
const APP_MANIFEST = 'android/app/src/main/AndroidManifest.xml';
const ANDROID_MODULE = 'modules/rod-timers/android/src/main';

let projectDirectory: string;

function runExpoBinary(binaryName: 'cli' | 'autolinking', args: string[]): string {
  const binaryPath = path.join(REPOSITORY_ROOT, 'node_modules/expo/bin', binaryName);
  return execFileSync(process.execPath, [binaryPath, ...args], {
    cwd: projectDirectory,
    env: { ...process.env, ...BUILD_ENVIRONMENT },
    encoding: 'utf8',
    stdio: 'pipe',
  });
}

function resolveLinkedModules(platform: 'apple' | 'android'): string {
  return runExpoBinary('autolinking', ['resolve', '--platform', platform, '--json']);
}

function readProjectFile(filePath: string): string {
  return readFileSync(path.join(projectDirectory, filePath), 'utf8');
}

/** Returns the first capture group of every match, sorted. */
function findCaptures(filePath: string, pattern: RegExp): (string | undefined)[] {
  return Array.from(readProjectFile(filePath).matchAll(pattern), (match) => match[1]).sort();
}

beforeAll(() => {
  projectDirectory = mkdtempSync(path.join(tmpdir(), 'bankstick-prebuild-'));
  for (const input of PREBUILD_INPUTS) {
    cpSync(path.join(REPOSITORY_ROOT, input), path.join(projectDirectory, input), {
      recursive: true,
    });
  }
  symlinkSync(
    path.join(REPOSITORY_ROOT, 'node_modules'),
    path.join(projectDirectory, 'node_modules'),
  );
  runExpoBinary('cli', ['prebuild', '--no-install']);
});

afterAll(() => {
  rmSync(projectDirectory, { recursive: true });
});

describe('the generated iOS project', () => {
  it('has the app, the widget extension and the watch app as targets', () => {
    const identifiers = findCaptures(XCODE_PROJECT, /PRODUCT_BUNDLE_IDENTIFIER = "?([\w.]+)/g);

    expect([...new Set(identifiers)]).toEqual([
      'com.example.bankstick',
      'com.example.bankstick.watch',
      'com.example.bankstick.widgets',
    ]);
  });

  it('signs with the team from the build environment', () => {
    const teamIds = findCaptures(XCODE_PROJECT, /DEVELOPMENT_TEAM = "?(\w+)/g);

    expect([...new Set(teamIds)]).toEqual(['ABCDE12345']);
  });

  it.each([APP_ENTITLEMENTS, WIDGET_ENTITLEMENTS])('declares the app group in %s', (filePath) => {
    expect(findCaptures(filePath, /<string>(.+)</g)).toEqual(['group.com.example.bankstick']);
  });

  it('is entitled to time-sensitive notifications and the app group, and not to push', () => {
    expect(findCaptures(APP_ENTITLEMENTS, /<key>(.+)</g)).toEqual([
      'com.apple.developer.usernotifications.time-sensitive',
      'com.apple.security.application-groups',
    ]);
  });

  it('declares exactly the permissions that the app uses', () => {
    expect(findCaptures(INFO_PLIST, /<key>NS(\w+)UsageDescription/g)).toEqual([
      'Camera',
      'LocalNetwork', // expo-dev-client removes this from a release build.
      'LocationWhenInUse',
      'PhotoLibrary',
      'PhotoLibraryAdd',
    ]);
  });

  it('declares no background mode', () => {
    expect(readProjectFile(INFO_PLIST)).not.toContain('UIBackgroundModes');
  });

  it('supports Live Activities', () => {
    expect(readProjectFile(INFO_PLIST)).toMatch(/NSSupportsLiveActivities<\/key>\s*<true\/>/);
  });

  it('bundles the alert sound', () => {
    expect(readProjectFile(XCODE_PROJECT)).toContain('bite_alarm.wav in Resources');
  });

  it.each(LOCALES)('has every permission prompt in %s', (locale) => {
    const filePath = `ios/Bankstick/Supporting/${locale}.lproj/InfoPlist.strings`;

    expect(findCaptures(filePath, /NS(\w+)UsageDescription = ".+"/g)).toHaveLength(4);
  });

  it.each(LOCALES)('has both widget gallery texts in %s', (locale) => {
    const filePath = 'ios/ExpoWidgetsTarget/Localizable.xcstrings';

    expect(findCaptures(filePath, new RegExp(`"(${locale})": {`, 'g'))).toHaveLength(2);
  });

  it('links the local modules and the subscriber that activates the watch session', () => {
    const linkedModules = resolveLinkedModules('apple');

    expect(linkedModules).toContain('"StoreKitModule"');
    expect(linkedModules).toContain('"WatchConnectionModule"');
    expect(linkedModules).toContain('"WatchConnectionAppDelegateSubscriber"');
  });
});

describe('the generated Android project', () => {
  it('declares exactly the permissions that the app uses', () => {
    const declaredPermission = /<uses-permission android:name="[\w.]+\.(\w+)"(?!.*"remove")/g;

    expect(findCaptures(APP_MANIFEST, declaredPermission)).toEqual([
      'ACCESS_COARSE_LOCATION',
      'ACCESS_FINE_LOCATION',
      'CAMERA',
      'INTERNET',
      'MODIFY_AUDIO_SETTINGS',
      'POST_NOTIFICATIONS',
      'READ_EXTERNAL_STORAGE',
      'RECEIVE_BOOT_COMPLETED',
      'SCHEDULE_EXACT_ALARM',
      'VIBRATE',
      'WRITE_EXTERNAL_STORAGE',
    ]);
  });

  it('has the Google Maps key from the build environment', () => {
    expect(readProjectFile(APP_MANIFEST)).toContain(
      'geo.API_KEY" android:value="example-maps-key"',
    );
  });

  it('opens bankstick:// links', () => {
    expect(readProjectFile(APP_MANIFEST)).toContain('<data android:scheme="bankstick"/>');
  });

  it('bundles the alert sound', () => {
    const rawResources = readdirSync(path.join(projectDirectory, 'android/app/src/main/res/raw'));

    expect(rawResources).toContain('bite_alarm.wav');
  });

  it('links the rod timers module', () => {
    const linkedModules = resolveLinkedModules('android');

    expect(linkedModules).toContain('app.bankstick.rodtimers.RodTimersModule');
  });

  it('declares the widget and refresh receivers in that module', () => {
    const receivers = findCaptures(
      `${ANDROID_MODULE}/AndroidManifest.xml`,
      /<receiver\s+android:name="\.(\w+)"/g,
    );

    expect(receivers).toEqual(['RodTimersRefreshReceiver', 'RodTimersWidgetProvider']);
  });

  it.each(LOCALES)('has the widget picker and notification channel texts in %s', (locale) => {
    const valuesDirectory = locale === 'en' ? 'values' : `values-${locale}`;
    const filePath = `${ANDROID_MODULE}/res/${valuesDirectory}/strings.xml`;

    expect(findCaptures(filePath, /name="rod_timers_(\w+)"/g)).toEqual([
      'channel_name',
      'description',
      'name',
    ]);
  });
});
