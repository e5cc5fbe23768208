import { captureRef } from 'react-native-view-shot';

import type { SharingService } from '../../../services/sharing/SharingService';

async function downloadFile(url: string, fileName: string): Promise<void> {
  Object.assign(document.createElement('a'), { href: url, download: fileName }).click();
}

/** A download stands in for the share sheet. */
export const browserSharing: SharingService = {
  shareVideo: downloadFile,
  shareArchive: downloadFile,
  shareCsv: (text, fileName) =>
    downloadFile(URL.createObjectURL(new Blob([text], { type: 'text/csv' })), fileName),
  shareViewImage: async (viewRef, fileName) =>
    downloadFile(await captureRef(viewRef, { format: 'png', result: 'data-uri' }), fileName),
};
