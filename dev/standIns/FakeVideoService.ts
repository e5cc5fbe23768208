import type { InMemoryFileStore } from './InMemoryFileStore';
import type { TimeRange } from '../../domain/clips/clipLimits';
import type { FrameSource } from '../../engine/FrameSource';
import { createContentId } from '../../services/video/createContentId';
import type { ClipInfo, VideoService } from '../../services/video/VideoService';

const OUTPUT_DIRECTORY = 'videoCache';

/** For unit tests only: a "video" is any text, and an output names its source. */
export class FakeVideoService implements VideoService {
  /** While set, every file is a copy of one video. */
  contentId: string | null = null;
  clipInfo: Omit<ClipInfo, 'contentId'> = {
    durationMs: 12_000,
    frameSize: { width: 720, height: 1280 },
    timestampsMs: Array.from({ length: 300 }, (_, index) => index * 40),
  };
  /** While set, `readClipInfo` rejects with it. */
  error: Error | null = null;
  private outputCount = 0;
  private readCount = 0;

  constructor(
    private readonly fileStore: Pick<
      InMemoryFileStore,
      'getUri' | 'readUri' | 'writeText' | 'removePath'
    >,
  ) {}

  async readClipInfo(uri: string): Promise<ClipInfo> {
    if (this.error) throw this.error;
    this.fileStore.readUri(uri);
    this.readCount += 1;
    return { ...this.clipInfo, contentId: this.contentId ?? createContentId([this.readCount], 0) };
  }

  copyClip(uri: string, range: TimeRange): Promise<string> {
    return this.trimClip(uri, range);
  }

  async trimClip(uri: string, { startMs, endMs }: TimeRange): Promise<string> {
    return this.writeOutput(`${this.fileStore.readUri(uri)} from ${startMs} to ${endMs} ms`);
  }

  /** The text is unchanged, so a test can tell the range that a stored clip holds. */
  async compressClip(uri: string): Promise<string> {
    return this.writeOutput(this.fileStore.readUri(uri));
  }

  async createThumbnails(uri: string, timesMs: number[], maxSidePx: number): Promise<string[]> {
    this.fileStore.readUri(uri);
    return Promise.all(
      timesMs.map((timeMs) => this.writeOutput(`${maxSidePx} px at ${timeMs} ms`)),
    );
  }

  async openFrameSource(uri: string): Promise<FrameSource> {
    return {
      ...(await this.readClipInfo(uri)),
      decodeFrame: () => Promise.reject(new Error('FakeVideoService has no pixels to decode.')),
      close() {},
    };
  }

  removeTemporaryFile(uri: string): Promise<void> {
    return this.fileStore.removePath(uri.slice(this.fileStore.getUri('').length));
  }

  removeTemporaryFiles(): Promise<void> {
    return this.fileStore.removePath(OUTPUT_DIRECTORY);
  }

  private async writeOutput(contents: string): Promise<string> {
    this.outputCount += 1;
    const path = `${OUTPUT_DIRECTORY}/${this.outputCount}`;
    await this.fileStore.writeText(path, contents);
    return this.fileStore.getUri(path);
  }
}
