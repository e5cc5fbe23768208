import fs from 'node:fs';
import path from 'node:path';

import plist from '@expo/plist';
import { AndroidConfig } from 'expo/config-plugins';

import {
  addGoogleServicesFiles,
  copyProject,
  readText,
  RELEASE_ENVIRONMENT,
  removeTemporaryDirectories,
  runPrebuild,
} from './releaseProject';
import { dependencies } from '../../package.json';

const APPLICATION_ID = 'app.uprights.kicker';
const MANIFEST_PATH = 'android/app/src/main/AndroidManifest.xml';
const MIN_SDK_PROPERTY = 'android.minSdkVersion=29';

const readPlist = (directory, filePath) => plist.parse(readText(directory, filePath));
const readManifest = (directory) =>
  AndroidConfig.Manifest.readAndroidManifestAsync(path.join(directory, MANIFEST_PATH));

/** The permissions of the app and its libraries, less those that the app's manifest removes. */
function listMergedPermissions(directory) {
  const elements = Object.keys(dependencies)
    .map((name) => `node_modules/${name}/android/src/main/AndroidManifest.xml`)
    .concat(MANIFEST_PATH)
    .filter((filePath) => fs.existsSync(path.join(directory, filePath)))
    .flatMap((filePath) => readText(directory, filePath).match(/<uses-permission[^>]+>/g) ?? []);
  const getName = (element) => /android:name="[\w.]*\.(\w+)"/.exec(element)[1];
  const removedNames = elements.filter((element) => element.includes('"remove"')).map(getName);
  return [...new Set(elements.map(getName))].filter((name) => !removedNames.includes(name)).sort();
}

afterAll(removeTemporaryDirectories);

describe('the release project', () => {
  let directory, infoPlist, manifest;

  beforeAll(async () => {
    directory = copyProject();
    fs.rmSync(path.join(directory, 'dev'), { recursive: true });
    runPrebuild(directory, RELEASE_ENVIRONMENT);
    infoPlist = readPlist(directory, 'ios/Uprights/Info.plist');
    manifest = await readManifest(directory);
  });

  test('has one identifier on both platforms', () => {
    expect(readText(directory, 'ios/Uprights.xcodeproj/project.pbxproj')).toMatch(
      new RegExp(`PRODUCT_BUNDLE_IDENTIFIER = "?${APPLICATION_ID}"?;`),
    );
    expect(readText(directory, 'android/app/build.gradle')).toContain(
      `applicationId '${APPLICATION_ID}'`,
    );
  });

  test("opens its own links and Google's sign-in redirect", () => {
    const schemes = new Set(['uprights', APPLICATION_ID]);
    const iosSchemes = infoPlist.CFBundleURLTypes.flatMap((type) => type.CFBundleURLSchemes);
    expect(new Set(iosSchemes)).toEqual(schemes);
    expect(new Set(AndroidConfig.Scheme.getSchemesFromManifest(manifest))).toEqual(schemes);
  });

  test('explains its use of the camera and the photo library', () => {
    expect(infoPlist).toMatchObject({
      NSCameraUsageDescription: expect.stringContaining('film your kicks'),
      NSPhotoLibraryUsageDescription: expect.stringContaining('kick videos'),
      NSPhotoLibraryAddUsageDescription: expect.stringContaining('saves a clip'),
    });
  });

  test('asks iOS for no microphone, location, Face ID or background mode', () => {
    const isUnneeded = (key) => /Microphone|Location|FaceID|BackgroundModes/.test(key);
    expect(Object.keys(infoPlist).filter(isUnneeded)).toEqual([]);
  });

  test('asks Android for no microphone, location, storage or overlay permission', () => {
    expect(listMergedPermissions(directory)).toEqual([
      'ACCESS_NETWORK_STATE',
      'ACCESS_WIFI_STATE',
      'CAMERA',
      'INTERNET',
      'MODIFY_AUDIO_SETTINGS',
      'POST_NOTIFICATIONS',
      'RECEIVE_BOOT_COMPLETED',
      'VIBRATE',
    ]);
  });

  test('has Sign in with Apple as its only entitlement', () => {
    expect(readPlist(directory, 'ios/Uprights/Uprights.entitlements')).toEqual({
      'com.apple.developer.applesignin': ['Default'],
    });
  });

  test('declares its data and APIs in the privacy manifest', () => {
    const privacy = readPlist(directory, 'ios/Uprights/PrivacyInfo.xcprivacy');
    expect(privacy.NSPrivacyTracking).toBe(false);
    expect(
      privacy.NSPrivacyCollectedDataTypes.map((entry) => entry.NSPrivacyCollectedDataType),
    ).toContain('NSPrivacyCollectedDataTypePhotosorVideos');
    expect(
      privacy.NSPrivacyAccessedAPITypes.map((entry) => entry.NSPrivacyAccessedAPIType),
    ).toEqual(
      ['DiskSpace', 'FileTimestamp', 'SystemBootTime', 'UserDefaults'].map(
        (api) => `NSPrivacyAccessedAPICategory${api}`,
      ),
    );
  });

  test('requires Android 10', () => {
    expect(readText(directory, 'android/gradle.properties')).toContain(MIN_SDK_PROPERTY);
  });

  test('allows no cleartext traffic', () => {
    expect(infoPlist.NSAppTransportSecurity).toEqual({ NSAllowsArbitraryLoads: false });
    expect(manifest.manifest.application[0].$).not.toHaveProperty('android:usesCleartextTraffic');
  });
});

test('a release with a missing setting fails and names it', () => {
  const environment = { ...RELEASE_ENVIRONMENT, FUNCTIONS_URL: undefined };
  expect(() => runPrebuild(copyProject(), environment)).toThrow('FUNCTIONS_URL is not set');
});

test('a release with one Google services file fails and names the other', () => {
  const directory = copyProject();
  addGoogleServicesFiles(directory);
  fs.rmSync(path.join(directory, 'google-services.json'));
  expect(() => runPrebuild(directory, RELEASE_ENVIRONMENT)).toThrow(/Missing: .*google-services/);
});

test('a release with both Google services files starts Crashlytics', () => {
  const directory = copyProject();
  addGoogleServicesFiles(directory);
  runPrebuild(directory, RELEASE_ENVIRONMENT);
  expect(readText(directory, 'ios/Uprights/AppDelegate.swift')).toContain('FirebaseApp.configure');
  expect(readText(directory, 'android/app/build.gradle')).toContain('firebase.crashlytics');
});

describe('the development project, built with no settings', () => {
  let directory, originalPackageText;

  beforeAll(() => {
    directory = path.join(copyProject(), 'dev');
    originalPackageText = readText(directory, 'package.json');
    runPrebuild(directory);
  });

  test('may reach the emulators over plain HTTP', async () => {
    const { NSAppTransportSecurity } = readPlist(directory, 'ios/UprightsDev/Info.plist');
    const { manifest } = await readManifest(directory);
    expect(NSAppTransportSecurity).toEqual({ NSAllowsLocalNetworking: true });
    expect(manifest.application[0].$['android:usesCleartextTraffic']).toBe('true');
  });

  test('requires Android 10', () => {
    expect(readText(directory, 'android/gradle.properties')).toContain(MIN_SDK_PROPERTY);
  });

  test('leaves its package.json unchanged', () => {
    expect(readText(directory, 'package.json')).toBe(originalPackageText);
  });
});
