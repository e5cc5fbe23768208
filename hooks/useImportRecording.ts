import { useAppStore } from './useAppContext';
import { ClipRefusedError, type ClipRefusalCode } from '../domain/clips/clipRefusal';
import type { Filming } from '../schemas/kick';

export type ImportOutcome = { recordingId: string } | { refusalCode: ClipRefusalCode };

/** Returns a function that stores a recorded or picked file, or names why the file is refused. */
export function useImportRecording(): (
  uri: string,
  filming?: Partial<Filming>,
) => Promise<ImportOutcome> {
  const importRecording = useAppStore('recordings', (state) => state.importRecording);
  return async (uri, filming) => {
    try {
      return { recordingId: (await importRecording(uri, filming)).id };
    } catch (error) {
      if (error instanceof ClipRefusedError) return { refusalCode: error.code };
      throw error;
    }
  };
}
