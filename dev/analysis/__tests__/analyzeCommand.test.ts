// The real models on real video. LiteRT.js is an ES module, so the command runs in its own process.
import { execFileSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { TYPICAL_ERRORS } from '../../../domain/scoring/typicalErrors';
import { getKickPose } from '../../../engine/__tests__/scriptedClip';
import { computeDistance } from '../../../utils/geometry';
import fieldGoalTruth from '../../clips/field_goal.truth.json';
import leftTruth from '../../clips/left_foot_kick.truth.json';
import rightTruth from '../../clips/right_foot_kick.truth.json';
import { rotateByMetadata, runFfmpeg } from '../../testing/testClips';
import { getSampleClipPath } from '../sampleClips';

const COMMAND_TIMEOUT_MS = 300_000;
const FRAME_INTERVAL_MS = 34;

function readSample(name) {
  return readFileSync(getSampleClipPath(name));
}

function convertSample(filters, codecArguments = '') {
  const commandLine = `-i input.mp4 -vf ${filters} ${codecArguments} -preset ultrafast -crf 20`;
  return runFfmpeg(commandLine, readSample('left_foot_kick'));
}

function joinSamples(names) {
  const conversion = '-i input.mp4 -vf fps=30,scale=720:1280 -preset ultrafast -crf 20 -f h264';
  const streams = names.map((name) => runFfmpeg(conversion, readSample(name)));
  return runFfmpeg('-f h264 -r 30 -i input.mp4 -c copy', Buffer.concat(streams));
}

function runAnalyzeCommand(clipsByName, options = []) {
  const directory = mkdtempSync(join(tmpdir(), 'uprights-analyze-'));
  try {
    const names = Object.keys(clipsByName);
    const clipPaths = names.map((name) => join(directory, `${name}.mp4`));
    names.forEach((name, index) => writeFileSync(clipPaths[index], clipsByName[name]));
    const command = ['--import', 'tsx', require.resolve('../../commands/analyze.ts')];
    execFileSync(process.execPath, [
      ...command,
      '--output-directory',
      directory,
      ...options,
      ...clipPaths,
    ]);
    const readReport = (name) => JSON.parse(readFileSync(join(directory, `${name}.json`), 'utf8'));
    return Object.fromEntries(names.map((name) => [name, readReport(name)]));
  } finally {
    rmSync(directory, { recursive: true });
  }
}

describe('one kick a clip', () => {
  let reports;
  beforeAll(() => {
    reports = runAnalyzeCommand({
      empty: new Uint8Array(0),
      right: readSample('right_foot_kick'),
      left: readSample('left_foot_kick'),
      'field goal': readSample('field_goal'),
      'practice swing': readSample('practice_swing'),
      walk: readSample('no_kick_walk'),
      'upper body': readSample('upper_body_only'),
      'rotated à 90° (copy #2)': rotateByMetadata(convertSample('transpose=cclock')),
      '480p HEVC': convertSample('scale=480:854', '-c:v libx265 -x265-params log-level=none'),
      mirrored: convertSample('hflip'),
      'quarter speed': convertSample('scale=360:640,setpts=4*PTS,fps=15'),
    });
  }, COMMAND_TIMEOUT_MS);

  describe.each([
    ['right', rightTruth],
    ['left', leftTruth],
  ])('the %s-footed sample', (foot, truth) => {
    test('has its foot detected', () => {
      expect(reports[foot]).toMatchObject({ outcome: 'ok', foot });
    });

    test.each(Object.keys(truth.eventsMs))('has %s within 34 ms', (eventKey) => {
      const errorMs = Math.abs(reports[foot].eventsMs[eventKey] - truth.eventsMs[eventKey]);
      expect(errorMs).toBeLessThanOrEqual(FRAME_INTERVAL_MS);
    });
  });

  test.each(Object.keys(TYPICAL_ERRORS))(
    'the mean error of %s is under twice its typical error',
    (checkKey) => {
      const rightError = Math.abs(reports.right.measured[checkKey] - rightTruth.checks[checkKey]);
      const leftError = Math.abs(reports.left.measured[checkKey] - leftTruth.checks[checkKey]);
      expect((rightError + leftError) / 2).toBeLessThan(2 * TYPICAL_ERRORS[checkKey]);
    },
  );

  test('the skeleton is on the kicking ankle at contact', () => {
    const { tMs, joints } = reports.right.frames.find((frame) => frame.phase === 'contact');
    const { x, y } = joints.right_ankle;
    const ankle = { x: x * rightTruth.width, y: y * rightTruth.height };
    expect(computeDistance(ankle, getKickPose(tMs).right.ankle)).toBeLessThan(15);
  });

  describe.each(['rotated à 90° (copy #2)', '480p HEVC', 'mirrored'])(
    'a copy that is %s',
    (name) => {
      test('moves contact by at most one frame', () => {
        const shiftMs = Math.abs(reports[name].eventsMs.contact - reports.left.eventsMs.contact);
        expect(shiftMs).toBeLessThanOrEqual(FRAME_INTERVAL_MS);
      });

      test('moves the overall score by at most 7 points', () => {
        expect(
          Math.abs(reports[name].overallScore - reports.left.overallScore),
        ).toBeLessThanOrEqual(7);
      });
    },
  );

  test('the field goal has its result, and a path that starts at contact', () => {
    const { flight, eventsMs } = reports['field goal'];
    expect(flight.result).toBe(fieldGoalTruth.flight.result);
    expect(flight.path[0].tMs).toBe(eventsMs.contact);
  });

  test.each([
    ['directionDeg', 1],
    ['launchAngleDeg', 2],
    ['speedMps', 1.5],
    ['distanceYd', 2],
  ])("the field goal's %s errs by less than %d", (key, maxError) => {
    const error = reports['field goal'].flight[key] - fieldGoalTruth.flight[key];
    expect(Math.abs(error)).toBeLessThan(maxError);
  });

  test.each([
    ['walk', 'no_kick', 'No kick found'],
    ['practice swing', 'no_kick', 'No ball was kicked'],
    ['upper body', 'body_not_visible', 'Whole body not visible'],
    ['empty', 'invalid_video', 'empty'],
    ['quarter speed', 'invalid_video', 'slow motion'],
  ])('"%s" is refused as %s', (name, outcome, cause) => {
    expect(reports[name]).toEqual({ outcome, message: expect.stringContaining(cause) });
  });
});

test(
  '--all-kicks reports each kick of a recording at its time in the file',
  () => {
    const frameCount = 48;
    const recording = convertSample(`scale=360:640,loop=loop=1:size=${frameCount},setpts=N/30/TB`);
    const { kicks } = runAnalyzeCommand({ recording }, ['--all-kicks']).recording;
    const errorsMs = kicks.map(({ eventsMs }, index) =>
      Math.abs(eventsMs.contact - (index * frameCount * 1000) / 30 - leftTruth.eventsMs.contact),
    );
    expect(errorsMs).toHaveLength(2);
    expect(Math.max(...errorsMs)).toBeLessThanOrEqual(FRAME_INTERVAL_MS);
  },
  COMMAND_TIMEOUT_MS,
);

test(
  'the skeleton lasts through the flight, on every second sparse pose',
  () => {
    const { frames, eventsMs } = runAnalyzeCommand({ clip: readSample('field_goal') }).clip;
    const flightFrames = frames.filter(({ tMs }) => Math.abs(tMs - eventsMs.contact - 1600) < 600);
    expect(flightFrames.filter(({ isInterpolated }) => !isInterpolated)).toHaveLength(3);
    expect(flightFrames.filter(({ joints }) => joints.left_hip.confidence === 0)).toEqual([]);
  },
  COMMAND_TIMEOUT_MS,
);

test.each(['--all-kicks', '--practice'])(
  '%s reports the kick that follows a practice swing and a walk, and nothing else',
  (option) => {
    const names = ['practice_swing', 'no_kick_walk', 'field_goal'];
    const { kicks, doubtfulKicks = [] } = runAnalyzeCommand({ clip: joinSamples(names) }, [
      option,
    ]).clip;
    expect(kicks).toMatchObject([{ flight: { result: 'good' } }]);
    expect(doubtfulKicks).toEqual([]);
  },
  COMMAND_TIMEOUT_MS,
);
