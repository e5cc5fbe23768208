import type { RefObject } from 'react';
import type { View } from 'react-native';

/** Each method opens the system share sheet. `fileName` is what the recipient sees. */
export interface SharingService {
  shareVideo(uri: string, fileName: string): Promise<void>;
  shareCsv(text: string, fileName: string): Promise<void>;
  /** Takes over the temporary zip file at `uri`. */
  shareArchive(uri: string, fileName: string): Promise<void>;
  /** Shares a PNG image of a mounted view. */
  shareViewImage(viewRef: RefObject<View | null>, fileName: string): Promise<void>;
}
