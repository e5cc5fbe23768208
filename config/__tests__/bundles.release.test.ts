import { createHash } from 'node:crypto';
import fs from 'node:fs';
import path from 'node:path';

import {
  createTemporaryDirectory,
  readText,
  RELEASE_ENVIRONMENT,
  removeTemporaryDirectories,
  REPOSITORY_ROOT,
  runTool,
} from './releaseProject';
import { devDependencies } from '../../dev/package.json';
import { MODEL_FILE_NAMES } from '../../engine/InferenceRuntime';

const EXPORT_TIMEOUT_MS = 900_000;
const HERMES_MAGIC_HEX = 'c61fbc03c103191f';

let outputDirectory;

const readOutput = (filePath) => fs.readFileSync(path.join(outputDirectory, filePath));
const hashBytes = (bytes) => createHash('sha256').update(bytes).digest('hex');

beforeAll(() => {
  outputDirectory = createTemporaryDirectory();
  const command = ['expo', 'export', '--source-maps', '--output-dir', outputDirectory];
  runTool(REPOSITORY_ROOT, command, RELEASE_ENVIRONMENT);
}, EXPORT_TIMEOUT_MS);

afterAll(removeTemporaryDirectories);

describe.each(['ios', 'android'])('the production bundle for %s', (platform) => {
  let metadata, modulePaths;

  beforeAll(() => {
    metadata = JSON.parse(readText(outputDirectory, 'metadata.json')).fileMetadata[platform];
    modulePaths = JSON.parse(readText(outputDirectory, `${metadata.bundle}.map`)).sources;
  });

  test('is Hermes bytecode', () => {
    expect(readOutput(metadata.bundle).toString('hex', 0, 8)).toBe(HERMES_MAGIC_HEX);
  });

  test('holds the native adapters', () => {
    expect(modulePaths).toContain('/services/createPhoneAdapters.ts');
  });

  test('holds the streams polyfill that a trim needs', () => {
    expect(modulePaths).toContainEqual(expect.stringContaining('expo/virtual/streams'));
  });

  test('holds no module of dev/ or of a test', () => {
    const isDevModule = (modulePath) => /^\/(dev|e2e)\/|\/__tests__\//.test(modulePath);
    expect(modulePaths.filter(isDevModule)).toEqual([]);
  });

  test("holds none of dev/'s libraries", () => {
    const isBundled = (name) =>
      modulePaths.some((modulePath) => modulePath.includes(`/node_modules/${name}/`));
    expect(Object.keys(devDependencies).filter(isBundled)).toEqual([]);
  });

  // With two copies, or one copy in two module formats, Auth registers with the wrong registry.
  test('holds one build of one copy of each Firebase package', () => {
    const buildDirectories = new Set(modulePaths.map((modulePath) => path.dirname(modulePath)));
    const names = [...buildDirectories].flatMap(
      (directory) => /.*\/(@firebase\/[^/]+)\//.exec(directory)?.[1] ?? [],
    );
    expect(names).toEqual(expect.arrayContaining(['@firebase/app', '@firebase/auth']));
    expect(names).toEqual([...new Set(names)]);
  });

  test('has exactly the pose models that the engine runs as assets', () => {
    const bundledHashes = metadata.assets
      .filter(({ ext }) => ['tflite', 'data'].includes(ext))
      .map((asset) => hashBytes(readOutput(asset.path)));
    const expectedHashes = Object.values(MODEL_FILE_NAMES).map((fileName) =>
      hashBytes(fs.readFileSync(require.resolve(`@mediapipe/pose/${fileName}`))),
    );
    expect(new Set(bundledHashes)).toEqual(new Set(expectedHashes));
  });
});
