// Prints what following the ball adds to the analysis of each clip: frames, and time in Node and
// under Hermes. The ball's stage runs from the last inference until the last frame is released.
import { basename } from 'node:path';

import { createKickEngine } from '../../engine/createKickEngine';
import type { FrameSource } from '../../engine/FrameSource';
import type { InferenceRuntime } from '../../engine/InferenceRuntime';
import { loadNodeRuntime } from '../analysis/loadNodeRuntime';
import { openNodeFrameSource } from '../analysis/openNodeFrameSource';
import { getSampleClipPath } from '../analysis/sampleClips';
import { recordAnalysis } from '../bench/recordAnalysis';
import type { HermesTiming } from '../bench/timeEngine';
import { runUnderHermes } from '../testing/runUnderHermes';

const HERMES_ROUND_COUNT = 7;

async function timeInNode(
  runtime: InferenceRuntime,
  clipPath: string,
): Promise<{ frameCount: number; timeRatio: number }> {
  let [frameCount, lastInferenceMs, lastReleaseMs] = [0, 0, 0];
  const engine = createKickEngine({
    async runModel(modelName, input) {
      const outputs = await runtime.runModel(modelName, input);
      [frameCount, lastInferenceMs] = [0, performance.now()];
      return outputs;
    },
  });
  const startMs = performance.now();
  const source = await openNodeFrameSource(clipPath);
  const decodeFrame: FrameSource['decodeFrame'] = async (frameIndex) => {
    frameCount += 1;
    const frame = await source.decodeFrame(frameIndex);
    return { ...frame, release: () => (lastReleaseMs = performance.now()) };
  };
  await engine.analyzeClip({ ...source, decodeFrame }).finally(source.close);
  const ballMs = lastReleaseMs - lastInferenceMs;
  return { frameCount, timeRatio: ballMs / (performance.now() - startMs - ballMs) };
}

async function reportCost(clipPaths: string[]): Promise<void> {
  const runtime = await loadNodeRuntime();
  const formatRatio = (ratio: number): string => `+${Math.round(100 * ratio)}%`;
  // The first analysis also compiles the models.
  await timeInNode(runtime, clipPaths[0]);
  for (const clipPath of clipPaths) {
    const { frameCount, timeRatio } = await timeInNode(runtime, clipPath);
    const { recording } = await recordAnalysis(clipPath);
    const input = { recordingJson: JSON.stringify(recording), roundCount: HERMES_ROUND_COUNT };
    const timing = runUnderHermes(require.resolve('../bench/timeEngine.ts'), input) as HermesTiming;
    const times = `${formatRatio(timeRatio)} in Node, ${formatRatio(timing.ballTimeRatio)} under Hermes`;
    console.log(`${basename(clipPath)}: ${frameCount} frames, ${times}`);
  }
}

const clipPaths = process.argv.slice(2);
void reportCost(clipPaths.length > 0 ? clipPaths : [getSampleClipPath('field_goal')]);
