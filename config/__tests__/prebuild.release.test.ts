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
  runTool,
} from './releaseProject';
import { dependencies } from '../../package.json';

const APPLICATION_ID = 'app.uprights.kicker';
const APP_DELEGATE_PATH = 'ios/Uprights/AppDelegate.swift';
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

  test('has the purpose texts that its linked libraries require', () => {
    expect(infoPlist).toMatchObject({
      NSMicrophoneUsageDescription: expect.stringContaining('without sound'),
      NSMotionUsageDescription: expect.stringContaining('level'),
    });
  });

  test('adopts the scene life cycle', () => {
    expect(infoPlist).toHaveProperty('UIApplicationSceneManifest.UISceneConfigurations');
    expect(readText(directory, APP_DELEGATE_PATH)).toContain('ExpoReactNativeFactoryProvider');
  });

  test("includes AsyncStorage in an iPhone's backup", () => {
    expect(infoPlist.RCTAsyncStorageExcludeFromBackup).toBe(false);
  });

  test("raises Android's limit on AsyncStorage", () => {
    expect(readText(directory, 'android/gradle.properties')).toContain(
      'AsyncStorage_db_size_in_MB=512',
    );
  });

  test('asks iOS for no location, Face ID or background mode', () => {
    const isUnneeded = (key) => /Location|FaceID|BackgroundModes/.test(key);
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

describe('a release with both Google services files', () => {
  let directory;

  beforeAll(() => {
    directory = copyProject();
    addGoogleServicesFiles(directory);
    runPrebuild(directory, RELEASE_ENVIRONMENT);
  });

  test('starts Crashlytics', () => {
    expect(readText(directory, APP_DELEGATE_PATH)).toContain('FirebaseApp.configure');
    expect(readText(directory, 'android/app/build.gradle')).toContain('firebase.crashlytics');
  });

  test('links the Firebase modules statically', () => {
    expect(JSON.parse(readText(directory, 'ios/Podfile.properties.json'))).toMatchObject({
      'ios.useFrameworks': 'static',
      'ios.forceStaticLinking': '["RNFBApp","RNFBCrashlytics"]',
    });
  });
});

describe('the configuration as EAS CLI reads it, with EXPO_NO_DOTENV', () => {
  const readConfig = (directory) => JSON.parse(runTool(directory, ['expo', 'config', '--json']));

  test('loads before any setting has been fetched', () => {
    expect(readConfig(copyProject()).slug).toBe('uprights');
  });

  test('has the settings in .env', () => {
    const directory = copyProject();
    fs.writeFileSync(path.join(directory, '.env'), 'APPLICATION_ID=test.uprights.other');
    expect(readConfig(directory).ios.bundleIdentifier).toBe('test.uprights.other');
  });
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
