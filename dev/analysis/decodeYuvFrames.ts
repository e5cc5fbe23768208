import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';

import { openFramePipe } from './openFramePipe';
import { getYuvByteCount } from './readYuvRegion';
import { ClipRefusedError } from '../../domain/clips/clipRefusal';
import { limitFrameSize } from '../../engine/FrameSource';
import type { ContainerInfo } from '../../services/video/readClipInfo';

interface DecodeOptions {
  firstFrameIndex?: number;
  /** Exclusive. */
  endFrameIndex?: number;
  /** Yields only the latest reference frame at each tick of this rate, and decodes no other kind. */
  framesPerSecond?: number;
}

/** A demuxer seeks by decode time, and can land on a key frame that is displayed too late. */
const SEEK_MARGIN_SECONDS = 0.5;

/** The first frame's time in FFmpeg, which for some fragmented files is not `firstFrameMs`. */
function readStartSeconds(clipPath: string, videoTrackIndex: number): number {
  const options = `-v quiet -select_streams V:${videoTrackIndex} -show_entries stream=start_time`;
  const commandArguments = [...options.split(' '), '-of', 'csv=p=0', `file:${clipPath}`];
  return parseFloat(execFileSync('ffprobe', commandArguments, { encoding: 'utf8' }));
}

function listFfmpegArguments(
  clipPath: string,
  { frameSize, timestampsMs, videoTrackIndex }: ContainerInfo,
  { firstFrameIndex = 0, endFrameIndex, framesPerSecond }: DecodeOptions,
): string[] {
  const { width, height } = limitFrameSize(frameSize);
  const inputOptions = ['-nostdin', '-v', 'error', '-threads', '1'];
  const filters = [`scale=${width}:${height}`];
  if (framesPerSecond) {
    inputOptions.push('-skip_frame', 'noref');
    filters.unshift('setpts=PTS-STARTPTS', `fps=${framesPerSecond}:round=up`);
  }
  if (firstFrameIndex > 0) {
    const boundaryMs = (timestampsMs[firstFrameIndex - 1] + timestampsMs[firstFrameIndex]) / 2;
    const startSeconds = readStartSeconds(clipPath, videoTrackIndex) + boundaryMs / 1000;
    // These flags keep the track's own timestamps. By default the earliest track would start at 0.
    inputOptions.push('-copyts', '-noaccurate_seek', '-seek_timestamp', '1');
    inputOptions.push('-ss', Math.max(0, startSeconds - SEEK_MARGIN_SECONDS).toFixed(6));
    filters.unshift(`select='gte(t,${startSeconds.toFixed(6)})'`);
  }
  return [
    [...inputOptions, '-i', `file:${clipPath}`],
    ['-map', `0:V:${videoTrackIndex}`, '-vf', filters.join(','), '-fps_mode', 'passthrough'],
    endFrameIndex === undefined ? [] : ['-frames:v', String(endFrameIndex - firstFrameIndex)],
    ['-c:v', 'rawvideo', '-pix_fmt', 'yuv420p'],
    // The queue of the fifo muxer lets FFmpeg decode ahead while inference blocks this process.
    ['-f', 'fifo', '-fifo_format', 'rawvideo', 'pipe:1'],
  ].flat();
}

/**
 * Yields upright frames as planar YUV 4:2:0, at the size that `limitFrameSize` gives. After the
 * last one, it throws `ClipRefusedError` if FFmpeg has reported an error.
 */
export async function* decodeYuvFrames(
  clipPath: string,
  clipInfo: ContainerInfo,
  options: DecodeOptions = {},
): AsyncGenerator<Uint8Array, void> {
  const commandArguments = listFfmpegArguments(clipPath, clipInfo, options);
  const { writer, frames } = await openFramePipe(
    getYuvByteCount(limitFrameSize(clipInfo.frameSize)),
  );
  const ffmpeg = spawn('ffmpeg', commandArguments, { stdio: ['ignore', writer, 'pipe'] });
  writer.destroy();
  let hasError = false;
  let hasFrame = false;
  ffmpeg.stderr.on('data', () => (hasError = true));
  try {
    await once(ffmpeg, 'spawn');
    const closed = once(ffmpeg, 'close');
    for await (const frame of frames) {
      hasFrame = true;
      yield frame;
    }
    await closed;
    if (hasError) throw new ClipRefusedError(hasFrame ? 'damaged_file' : 'undecodable');
  } finally {
    ffmpeg.kill('SIGKILL');
    frames.destroy();
  }
}
