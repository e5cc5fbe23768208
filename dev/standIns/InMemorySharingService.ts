import type { SharingService } from '../../services/sharing/SharingService';

export class InMemorySharingService implements SharingService {
  /** `content` is the URI of a video or an archive, or the text of a CSV file. */
  readonly sharedFiles: { fileName: string; content?: string }[] = [];

  async shareVideo(uri: string, fileName: string): Promise<void> {
    this.sharedFiles.push({ fileName, content: uri });
  }

  async shareCsv(text: string, fileName: string): Promise<void> {
    this.sharedFiles.push({ fileName, content: text });
  }

  shareArchive = this.shareVideo;

  async shareViewImage(_viewRef: unknown, fileName: string): Promise<void> {
    this.sharedFiles.push({ fileName });
  }
}
