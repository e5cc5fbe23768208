import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';

const BLACK_LUMA = 16;
const LUMA_PER_FRAME = 2;
/** The 8-bit luma range holds this many frame numbers; later frames start again at 0. */
const FRAME_NUMBER_COUNT = 100;

/** FFmpeg arguments that add a sound track and a GPS tag, as a phone's camera app does. */
export const SOUND_AND_LOCATION =
  '-f lavfi -i sine -shortest -metadata location=+12.3456-065.4321/';

interface TestClipOptions {
  durationSeconds?: number;
  frameRate?: number | string;
  size?: string;
  /** Appended to the filter graph. */
  filter?: string;
  /** FFmpeg arguments, separated by spaces. */
  outputArguments?: string;
}

/** Runs FFmpeg in a temporary directory on `input.mp4`, and returns the file that it writes. */
export function runFfmpeg(commandLine: string, input?: Uint8Array): Uint8Array {
  const directory = fs.mkdtempSync(path.join(os.tmpdir(), 'uprights-clip-'));
  try {
    if (input) fs.writeFileSync(path.join(directory, 'input.mp4'), input);
    const commandArguments = `-nostdin -v error ${commandLine} output.mp4`.split(/ +/);
    execFileSync('ffmpeg', commandArguments, { cwd: directory, stdio: 'pipe' });
    return new Uint8Array(fs.readFileSync(path.join(directory, 'output.mp4')));
  } finally {
    fs.rmSync(directory, { recursive: true });
  }
}

/** A small clip in which each frame's brightness encodes its number. */
export function createTestClip({
  durationSeconds = 2,
  frameRate = 30,
  size = '64x48',
  filter = 'null',
  outputArguments = '',
}: TestClipOptions = {}): Uint8Array {
  const luma = `${BLACK_LUMA}+${LUMA_PER_FRAME}*mod(N,${FRAME_NUMBER_COUNT})`;
  const filters = [
    `color=size=2x2:rate=${frameRate}:duration=${durationSeconds},format=yuv420p`,
    `geq=lum='${luma}':cb=128:cr=128`,
    `scale=size=${size},setsar=1`,
    filter,
  ];
  return runFfmpeg(`-f lavfi -i ${filters.join(',')} ${outputArguments} -preset superfast -qp 4`);
}

/** The numbers of a test clip's frames, as FFmpeg displays them. */
export function readFrameNumbers(clip: Uint8Array): number[] {
  const commandLine = '-i input.mp4 -vf format=yuv420p,extractplanes=y,crop=1:1';
  const lumas = runFfmpeg(`${commandLine} -fps_mode passthrough -f rawvideo`, clip);
  return Array.from(lumas, (luma) => Math.round((luma - BLACK_LUMA) / LUMA_PER_FRAME));
}

/** Sets the display matrix of a portrait recording. FFmpeg's option for it differs by version. */
export function rotateByMetadata(clip: Uint8Array): Uint8Array {
  const bytes = Buffer.from(clip);
  const matrixOffset = bytes.indexOf('tkhd') + 44;
  [0, 1, 0, -1, 0].forEach((value, index) =>
    bytes.writeInt32BE(value * 0x10000, matrixOffset + index * 4),
  );
  return new Uint8Array(bytes);
}
