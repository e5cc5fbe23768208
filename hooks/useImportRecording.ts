import { useAppStore } from './useAppContext';
import { ClipRefusedError, type ClipRefusalCode } from '../domain/clips/clipRefusal';

export type ImportOutcome = { recordingId: string } | { refusalCode: ClipRefusalCode };

/** Returns a function that stores a recorded or picked file, or names why the file is refused. */
export function useImportRecording(): (uri: string) => Promise<ImportOutcome> {
  const importRecording = useAppStore('recordings', (state) => state.importRecording);
  return async (uri) => {
    try {
      return { recordingId: (await importRecording(uri)).id };
    } catch (error) {
      if (error instanceof ClipRefusedError) return { refusalCode: error.code };
      throw error;
    }
  };
}
