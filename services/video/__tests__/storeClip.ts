import { File, Paths } from 'expo-file-system';

/** Writes a clip to expo-file-system's in-memory mock and returns its URI. */
export function storeClip(clip: Uint8Array) {
  const file = new File(Paths.document, 'recording.mp4');
  file.write(clip);
  return file.uri;
}
