// react-native-video-trim, with the FFmpeg commands, file names and result forms of its Swift and
// Kotlin source. x264 replaces the hardware encoders, which write no B-frames and take FFmpeg's
// default key frame interval.
import { File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';

import { runFfmpeg } from '../../../dev/testing/testClips';

const FILE_PREFIX = 'trimmedVideo';
// The library's file names hold the current second; here every call falls in the same second.
const FILE_NAME = `${FILE_PREFIX}_1800000000.mp4`;

/** Without a hardware encoder that accepts FFmpeg's frames, Android writes MPEG-4 Part 2. */
export const nativeState = { hasHardwareEncoder: true };

async function runCommand(uri, directory, commandLine) {
  const output = new File(directory, FILE_NAME);
  output.write(runFfmpeg(commandLine, await new File(uri).bytes()));
  return { outputPath: Platform.OS === 'ios' ? output.uri : output.uri.replace('file://', '') };
}

export function trim(uri, { startTime, endTime }) {
  return runCommand(
    uri,
    Paths.document,
    `-ss ${startTime}ms -to ${endTime}ms -i input.mp4 -c copy`,
  );
}

export const compress = jest.fn((uri, { width, height, bitrate, frameRate }) => {
  const commandArguments = [
    `-i input.mp4 -vf scale=${width}:${height} -pix_fmt yuv420p`,
    nativeState.hasHardwareEncoder
      ? `-preset superfast -bf 0 -g 12 -b:v ${bitrate}`
      : '-c:v mpeg4 -q:v 3',
    frameRate ? `-r ${frameRate}` : '',
    Platform.OS === 'android' ? '-fps_mode vfr' : '',
  ];
  return runCommand(uri, Paths.cache, commandArguments.join(' '));
});

export async function cleanFiles() {
  const entries = [...Paths.document.list(), ...Paths.cache.list()];
  entries.filter(({ name }) => name.startsWith(FILE_PREFIX)).forEach((file) => file.delete());
}
