import fs from 'node:fs';
import path from 'node:path';

import sdkVersionRanges from 'expo/bundledNativeModules.json';
import { satisfies } from 'semver';

import {
  addGoogleServicesFiles,
  copyProject,
  readText,
  removeTemporaryDirectories,
  REPOSITORY_ROOT,
  runTool,
} from './releaseProject';
import { dependencies } from '../../package.json';

const DEPENDENCY_NAMES = Object.keys(dependencies);
const CRASHLYTICS_PACKAGES = ['@react-native-firebase/app', '@react-native-firebase/crashlytics'];

const getPackageDirectory = (name) => path.join(REPOSITORY_ROOT, 'node_modules', name);
const isInstalled = (name) => fs.existsSync(getPackageDirectory(name));
const readPackage = (name) => JSON.parse(readText(getPackageDirectory(name), 'package.json'));

function listLinkedPackages(directory, platform) {
  const runAutolinking = (command, platformName) =>
    JSON.parse(
      runTool(directory, ['expo-modules-autolinking', command, '-p', platformName, '--json']),
    );
  const { modules } = runAutolinking('resolve', platform === 'ios' ? 'apple' : platform);
  const libraries = runAutolinking('react-native-config', platform).dependencies;
  return [...modules.map(({ packageName }) => packageName), ...Object.keys(libraries)].sort();
}

function listVersionConflicts(rangesByName = {}) {
  return Object.entries(rangesByName)
    .filter(([name, range]) => isInstalled(name) && !satisfies(readPackage(name).version, range))
    .map(([name, range]) => `${name}@${readPackage(name).version} is not ${range}`);
}

afterAll(removeTemporaryDirectories);

describe.each(['ios', 'android'])('autolinking for %s', (platform) => {
  test('links every dependency that has native code', () => {
    const directory = copyProject();
    addGoogleServicesFiles(directory);
    const linkedNames = listLinkedPackages(directory, platform);
    const nativeNames = DEPENDENCY_NAMES.filter((name) => isInstalled(`${name}/${platform}`));

    expect(nativeNames).toContain('react-native-fast-tflite');
    expect(nativeNames.filter((name) => !linkedNames.includes(name))).toEqual([]);
  });

  test('leaves Crashlytics out without the Google services files', () => {
    const linkedNames = listLinkedPackages(copyProject(), platform);
    expect(linkedNames.filter((name) => CRASHLYTICS_PACKAGES.includes(name))).toEqual([]);
  });

  test('links the same modules in the development build', () => {
    const directory = copyProject();
    expect(listLinkedPackages(path.join(directory, 'dev'), platform)).toEqual(
      listLinkedPackages(directory, platform),
    );
  });
});

test('autolinking finds a Google services file whose path is in .env', () => {
  const directory = copyProject();
  addGoogleServicesFiles(directory);
  fs.renameSync(path.join(directory, 'google-services.json'), path.join(directory, 'other.json'));
  fs.writeFileSync(path.join(directory, '.env'), 'GOOGLE_SERVICES_JSON=other.json');
  expect(listLinkedPackages(directory, 'android')).toEqual(
    expect.arrayContaining(CRASHLYTICS_PACKAGES),
  );
});

test('the Expo SDK accepts the version of every installed module', () => {
  expect(listVersionConflicts(sdkVersionRanges)).toEqual([]);
});

test('every dependency accepts the installed versions of its peers', () => {
  const peerRanges = DEPENDENCY_NAMES.map((name) => readPackage(name).peerDependencies);
  expect(peerRanges.flatMap((ranges) => listVersionConflicts(ranges))).toEqual([]);
});
