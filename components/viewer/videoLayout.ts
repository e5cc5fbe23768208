import type { Size } from '../../engine/FrameSource';
import type { KickAnalysis } from '../../schemas/analysis';
import { clamp } from '../../utils/clamp';

/** Fractions of the frame. */
interface FrameBox {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

/** Points from the top-left corner of the viewport, which the video can overflow. */
export interface VideoLayout extends Size {
  left: number;
  top: number;
}

export const WHOLE_FRAME: FrameBox = { left: 0, top: 0, right: 1, bottom: 1 };

const FOCUS_BEFORE_CONTACT_MS = 1_200;
const FOCUS_AFTER_CONTACT_MS = 500;
/** Room for the head and the ball, which have no joint, as a fraction of the joints' height. */
const MARGIN_FRACTION = 0.16;
/** Points. Android backs the video with a texture of the view's size, which a GPU limits. */
const MAX_VIDEO_SIDE = 2_000;

/** The part of the frame that the kicker moves through, from the approach to the follow-through. */
export function findKickerBox({ frames, eventsMs, frameSize }: KickAnalysis): FrameBox {
  const joints = frames
    .filter(
      ({ tMs }) =>
        tMs >= eventsMs.contact - FOCUS_BEFORE_CONTACT_MS &&
        tMs <= eventsMs.contact + FOCUS_AFTER_CONTACT_MS,
    )
    .flatMap((frame) => Object.values(frame.joints));
  const xs = joints.map(({ x }) => x);
  const ys = joints.map(({ y }) => y);
  const marginY = MARGIN_FRACTION * (Math.max(...ys) - Math.min(...ys));
  const marginX = (marginY * frameSize.height) / frameSize.width;
  if (!(marginY > 0)) return WHOLE_FRAME;
  return {
    left: Math.max(0, Math.min(...xs) - marginX),
    top: Math.max(0, Math.min(...ys) - marginY),
    right: Math.min(1, Math.max(...xs) + marginX),
    bottom: Math.min(1, Math.max(...ys) + marginY),
  };
}

/** Centres `centerFraction` on one axis, without exposing more letterbox than necessary. */
function computeOffset(
  centerFraction: number,
  videoLength: number,
  viewportLength: number,
): number {
  const slack = viewportLength - videoLength;
  return slack >= 0
    ? slack / 2
    : clamp(viewportLength / 2 - centerFraction * videoLength, slack, 0);
}

/** The largest undistorted placement of the frame that keeps all of `box` inside the viewport. */
export function computeVideoLayout(frameSize: Size, box: FrameBox, viewport: Size): VideoLayout {
  const scale = Math.min(
    viewport.width / ((box.right - box.left) * frameSize.width),
    viewport.height / ((box.bottom - box.top) * frameSize.height),
    MAX_VIDEO_SIDE / Math.max(frameSize.width, frameSize.height),
  );
  const width = frameSize.width * scale;
  const height = frameSize.height * scale;
  return {
    width,
    height,
    left: computeOffset((box.left + box.right) / 2, width, viewport.width),
    top: computeOffset((box.top + box.bottom) / 2, height, viewport.height),
  };
}
