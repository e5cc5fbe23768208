import { dirname, join } from 'node:path';

import { parseAnalyzeArguments } from '../parseAnalyzeArguments';
import { getSampleClipPath } from '../sampleClips';

const CLIP_PATH = getSampleClipPath('no_kick_walk');

function parseCommandLine(commandLine) {
  return parseAnalyzeArguments(commandLine.split(' '), dirname(CLIP_PATH));
}

test('paths resolve against the base directory', () => {
  expect(parseCommandLine('--output-directory out --foot Left no_kick_walk.mp4')).toEqual({
    outputDirectory: join(dirname(CLIP_PATH), 'out'),
    foot: 'left',
    style: 'soccer',
    mode: 'one_kick',
    clipPaths: [CLIP_PATH],
  });
});

test('--style and --practice are read', () => {
  const commandLine = '--output-directory out --style straight-on --practice no_kick_walk.mp4';
  expect(parseCommandLine(commandLine)).toMatchObject({ style: 'straight_on', mode: 'practice' });
});

test.each([
  ['--output-directory out --style rugby no_kick_walk.mp4', 'soccer or straight_on'],
  ['--output-directory out --all-kicks --practice no_kick_walk.mp4', 'exclude each other'],
  ['no_kick_walk.mp4', '--output-directory is required'],
  ['--output-directory out', 'At least one clip'],
  ['--output-directory out --foot both no_kick_walk.mp4', 'not "both"'],
  ['--output-directory out absent.mp4', 'absent.mp4 does not exist'],
  ['--output-directory out no_kick_walk.mp4 ./no_kick_walk.mp4', 'no_kick_walk.json'],
])('"%s" is rejected with "%s"', (commandLine, message) => {
  expect(() => parseCommandLine(commandLine)).toThrow(message);
});
