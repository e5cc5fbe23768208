import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';

export const REPOSITORY_ROOT = path.resolve(__dirname, '../..');

export const RELEASE_ENVIRONMENT = {
  FIREBASE_API_KEY: 'test-key',
  FIREBASE_PROJECT_ID: 'uprights-test',
  FUNCTIONS_URL: 'https://functions.uprights.test',
  GOOGLE_IOS_CLIENT_ID: 'ios.apps.googleusercontent.com',
  GOOGLE_ANDROID_CLIENT_ID: 'android.apps.googleusercontent.com',
  APPLE_SERVICE_ID: 'test.uprights.signin',
};

/** What `expo prebuild` and autolinking read. A developer's own .env and service files stay out. */
const PROJECT_PATHS = ['assets', 'config', 'constants'].concat(
  ['app.config.ts', 'package.json', 'react-native.config.js'].flatMap((name) => [
    name,
    `dev/${name}`,
  ]),
);

const TEMPORARY_ROOT = path.join(os.tmpdir(), `uprights-release-${process.pid}`);

export function createTemporaryDirectory() {
  fs.mkdirSync(TEMPORARY_ROOT, { recursive: true });
  return fs.mkdtempSync(path.join(TEMPORARY_ROOT, 'project-'));
}

export function removeTemporaryDirectories() {
  fs.rmSync(TEMPORARY_ROOT, { recursive: true, force: true });
}

export function copyProject() {
  const directory = createTemporaryDirectory();
  for (const projectPath of PROJECT_PATHS) {
    const destination = path.join(directory, projectPath);
    fs.cpSync(path.join(REPOSITORY_ROOT, projectPath), destination, { recursive: true });
  }
  fs.symlinkSync(path.join(REPOSITORY_ROOT, 'node_modules'), path.join(directory, 'node_modules'));
  return directory;
}

/** Runs a command of node_modules/.bin offline and returns its output. */
export function runTool(directory, [command, ...commandArguments], environment = {}) {
  const offline = { CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_NO_DOTENV: '1' };
  return execFileSync(path.join(REPOSITORY_ROOT, 'node_modules/.bin', command), commandArguments, {
    cwd: directory,
    env: { PATH: process.env.PATH, HOME: process.env.HOME, ...offline, ...environment },
    encoding: 'utf8',
    stdio: 'pipe',
  });
}

export function runPrebuild(directory, environment = {}) {
  runTool(directory, ['expo', 'prebuild', '--no-install'], environment);
}

export function readText(directory, filePath) {
  return fs.readFileSync(path.join(directory, filePath), 'utf8');
}

export function addGoogleServicesFiles(directory) {
  fs.writeFileSync(path.join(directory, 'google-services.json'), '{}');
  fs.writeFileSync(
    path.join(directory, 'GoogleService-Info.plist'),
    '<plist><dict></dict></plist>',
  );
}
