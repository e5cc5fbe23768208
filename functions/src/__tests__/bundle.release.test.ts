import { execFileSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { isBuiltin } from 'node:module';
import { tmpdir } from 'node:os';
import path from 'node:path';

import express from 'express';

import { startHttpServer } from '../../../dev/functions/startHttpServer';
import { TestClient } from '../../../dev/testing/TestClient';
import { API_FUNCTION_NAMES } from '../../../schemas/api';
import packageJson from '../../package.json';
import {
  appleSettingsSchema,
  clipStorageSettingsSchema,
  coachModelSettingsSchema,
} from '../settings';

const FUNCTIONS_DIRECTORY = path.resolve(__dirname, '../..');
const SETTING_NAMES = Object.keys({
  ...clipStorageSettingsSchema.shape,
  ...coachModelSettingsSchema.shape,
  ...appleSettingsSchema.shape,
});

/** What esbuild put in the bundle. */
let metafile;
/** What the Firebase CLI reads from the bundle to deploy it. */
let manifest;

beforeAll(() => {
  const outputDirectory = mkdtempSync(path.join(tmpdir(), 'uprights-functions-'));
  const metafilePath = path.join(outputDirectory, 'metafile.json');
  const manifestPath = path.join(outputDirectory, 'manifest.json');
  const env = { ...process.env, FUNCTIONS_MANIFEST_OUTPUT_PATH: manifestPath };
  const options = { cwd: FUNCTIONS_DIRECTORY, env, stdio: 'pipe' };

  execFileSync('npm', ['run', 'bundle', '--', `--metafile=${metafilePath}`], options);
  execFileSync('npm', ['exec', '--no', 'firebase-functions', '.'], options);
  [metafile, manifest] = [metafilePath, manifestPath].map((file) => JSON.parse(readFileSync(file)));
  rmSync(outputDirectory, { recursive: true });
});

test('the bundle holds code from functions/, domain/, schemas/ and utils/, and none from dev/', () => {
  const directories = Object.keys(metafile.inputs).map(
    (inputPath) => path.posix.join('functions', inputPath).split('/')[0],
  );
  expect(new Set(directories)).toEqual(new Set(['domain', 'functions', 'schemas', 'utils']));
});

test('functions/package.json declares exactly the packages that the bundle imports', () => {
  const packageNames = metafile.outputs[packageJson.main].imports
    .filter(({ path: specifier }) => !isBuiltin(specifier))
    .map(({ path: specifier }) => /^(@[^/]+\/)?[^/]+/.exec(specifier)[0]);
  expect(new Set(packageNames)).toEqual(new Set(Object.keys(packageJson.dependencies)));
});

test('the deployed lockfile holds only versions that the repository has locked', () => {
  const listLockedVersions = (directory) =>
    Object.entries(JSON.parse(readFileSync(path.join(directory, 'package-lock.json'))).packages)
      .filter(([location]) => location.includes('node_modules/'))
      .map(([location, { version }]) => `${location.split('node_modules/').at(-1)}@${version}`);
  execFileSync('npm', ['run', 'lock'], { cwd: FUNCTIONS_DIRECTORY, stdio: 'pipe' });

  const deployedVersions = listLockedVersions(FUNCTIONS_DIRECTORY);
  const rootVersions = listLockedVersions(path.dirname(FUNCTIONS_DIRECTORY));
  expect(deployedVersions).toContain(`openai@${packageJson.dependencies.openai}`);
  expect(deployedVersions).not.toContainEqual(expect.stringMatching(/^expo@/));
  expect(rootVersions).toEqual(expect.arrayContaining(deployedVersions));
});

test('deploys the API, the Apple relay and the scheduled cleanup', () => {
  const expectedNames = [...API_FUNCTION_NAMES, 'relayAppleSignIn', 'runCleanup'];
  expect(Object.keys(manifest.endpoints).sort()).toEqual(expectedNames.sort());
  expect(manifest.endpoints.runCleanup.scheduleTrigger.schedule).toBe('every 15 minutes');
});

test('every setting is required to deploy', () => {
  const requiredParameters = manifest.params.filter((parameter) => !('default' in parameter));
  expect(new Set(requiredParameters.map(({ name }) => name))).toEqual(new Set(SETTING_NAMES));
});

test('every key is a secret', () => {
  const secretNames = manifest.endpoints.submitKick.secretEnvironmentVariables.map(
    ({ key }) => key,
  );
  expect(secretNames).toEqual(SETTING_NAMES.filter((name) => name.includes('KEY')));
});

test('createUpload refuses the receipt of the fake billing service', async () => {
  const app = express().use(express.json());
  const { url, stop } = await startHttpServer(app);
  // Every setting and service points at this server, which has no route for any of them.
  jest.replaceProperty(process, 'env', {
    ...Object.fromEntries(SETTING_NAMES.map((name) => [name, url])),
    FIRESTORE_EMULATOR_HOST: new URL(url).host,
    GCLOUD_PROJECT: 'demo-release',
    METADATA_SERVER_DETECTION: 'none',
  });
  app.post('/createUpload', jest.requireActual(FUNCTIONS_DIRECTORY).createUpload);

  const upload = new TestClient(url).uploadKick().finally(stop);
  await expect(upload).rejects.toMatchObject({ code: 'not_entitled' });
});
