import { estimateCamera, type Camera } from './camera';
import { findBall } from './findBall';
import { createKickView } from './kickView';
import { estimatePlantPosition, type PlantPosition } from './plantPosition';
import type { ViewFrame } from './ViewFrame';
import type { FrameSource } from '../FrameSource';
import type { TrackedKick } from '../kick/TrackedKick';

/** The kicker, the camera and the ball, each placed against the planted ankle. */
export interface KickScene {
  frames: ViewFrame[];
  camera: Camera;
  plantPosition: PlantPosition;
  isBallVisible: boolean;
}

const MIN_VISIBLE_BALL_CONFIDENCE = 0.5;

export async function createKickScene(
  kick: TrackedKick,
  frameSource: FrameSource,
): Promise<KickScene> {
  const view = createKickView(kick);
  const camera = estimateCamera(view.frames);
  const ball = await findBall(view, frameSource);
  return {
    frames: view.frames,
    camera,
    plantPosition: estimatePlantPosition(view.frames, camera, ball),
    isBallVisible: ball.confidence >= MIN_VISIBLE_BALL_CONFIDENCE,
  };
}
