// react-native-video-trim, with the FFmpeg commands, file names and result forms of its Swift and
// Kotlin source. x264 replaces the hardware encoders.
import { File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';

import { runFfmpeg } from '../../../dev/testing/testClips';

const FILE_PREFIX = 'trimmedVideo';
// The library's file names hold the current second; here every call falls in the same second.
const FILE_NAME = `${FILE_PREFIX}_1800000000.mp4`;

async function encode(uri, directory, commandLine, removeAudio) {
  const audioArguments = removeAudio ? '-an' : '';
  const platformArguments = Platform.OS === 'android' ? '-fps_mode vfr' : '';
  const encoderArguments = '-pix_fmt yuv420p -preset superfast';
  const output = new File(directory, FILE_NAME);
  output.write(
    runFfmpeg(
      `${commandLine} ${audioArguments} ${platformArguments} ${encoderArguments}`,
      await new File(uri).bytes(),
    ),
  );
  return { outputPath: Platform.OS === 'ios' ? output.uri : output.uri.replace('file://', '') };
}

export const trim = jest.fn((uri, { startTime, endTime, enablePreciseTrimming, removeAudio }) => {
  const codecArguments = enablePreciseTrimming ? '-qp 4' : '-c:v copy';
  const commandLine = `-ss ${startTime}ms -to ${endTime}ms -i input.mp4 ${codecArguments}`;
  return encode(uri, Paths.document, commandLine, removeAudio);
});

export const compress = jest.fn((uri, { width, height, bitrate, removeAudio }) => {
  // Without a maximum, x264 overshoots its bit rate in the first second.
  const rateArguments = `-b:v ${bitrate} -maxrate ${bitrate} -bufsize ${bitrate / 2}`;
  const commandLine = `-i input.mp4 -vf scale=${width}:${height} ${rateArguments}`;
  return encode(uri, Paths.cache, commandLine, removeAudio);
});

export async function listFiles() {
  const entries = [...Paths.document.list(), ...Paths.cache.list()];
  return entries.filter(({ name }) => name.startsWith(FILE_PREFIX)).map(({ uri }) => uri);
}

export async function cleanFiles() {
  for (const uri of await listFiles()) new File(uri).delete();
}
