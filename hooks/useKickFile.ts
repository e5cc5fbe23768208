import { useEffect, useState } from 'react';

import { useServices } from './useAppContext';
import type { FileStore } from '../services/storage/FileStore';

/** Undefined while it loads. Null when `kickId` is, and when the file cannot be read. */
export function useKickFile<T>(
  readFile: (fileStore: FileStore, kickId: string) => Promise<T>,
  kickId: string | null,
): T | null | undefined {
  const { fileStore, crashReporter } = useServices();
  const [loaded, setLoaded] = useState<{ kickId: string; contents: T | null }>();

  useEffect(() => {
    if (kickId === null) return;
    let isCurrent = true;
    void readFile(fileStore, kickId)
      .catch((error: unknown) => {
        crashReporter.reportError(error, 'read a kick file');
        return null;
      })
      .then((contents) => isCurrent && setLoaded({ kickId, contents }));
    return () => {
      isCurrent = false;
    };
  }, [readFile, kickId, fileStore, crashReporter]);

  if (kickId === null) return null;
  return loaded?.kickId === kickId ? loaded.contents : undefined;
}
