// Measures videos with the engine's pose model, and stores the landmarks in data/.
import { importFootage } from './dataset/importFootage';
import { importRenders } from './dataset/importRenders';
import { trackBatch } from './dataset/trackBatch';
import { createPoseEstimator } from '../../engine/pose/createPoseEstimator';
import { createClipReader } from '../../engine/tracking/ClipReader';
import { loadNodeRuntime } from '../analysis/loadNodeRuntime';
import { openNodeFrameSource } from '../analysis/openNodeFrameSource';

const USAGE =
  'Usage: npx tsx dev/fitting/importData.ts renders DIRECTORY | realKicks CLIP... | realNonKicks CLIP...';

async function importData([kind, ...paths]: string[]): Promise<void> {
  const poseEstimator = createPoseEstimator(await loadNodeRuntime());
  if (kind === 'renders' && paths.length === 1) {
    await importRenders(paths[0], (videoPath) => {
      console.log(videoPath);
      return trackBatch(poseEstimator, videoPath);
    });
  } else if (kind === 'realKicks' || kind === 'realNonKicks') {
    await importFootage(kind, paths, async (clipPath, trackClip) => {
      console.log(clipPath);
      const frameSource = await openNodeFrameSource(clipPath);
      const clip = createClipReader(frameSource, poseEstimator, { frameBudget: Infinity });
      return trackClip(clip).finally(() => frameSource.close());
    });
  } else {
    console.error(USAGE);
    process.exitCode = 2;
  }
}

void importData(process.argv.slice(2));
