import type { Size } from '../../engine/FrameSource';
import type { KickAnalysis } from '../../schemas/analysis';
import { clamp } from '../../utils/clamp';
import type { Point } from '../../utils/geometry';

/** Fractions of the frame. */
export interface FrameBox {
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

/** `flight` shows the kicker, the ball's path and the uprights, or the whole frame without a path. */
export type ViewportFraming = 'kicker' | 'flight';

export const WHOLE_FRAME: FrameBox = { left: 0, top: 0, right: 1, bottom: 1 };

const FOCUS_BEFORE_CONTACT_MS = 1_200;
const FOCUS_AFTER_CONTACT_MS = 500;
/** Room for the head and the ball, which have no joint, as a fraction of the joints' height. */
const MARGIN_FRACTION = 0.16;
/** Around the ball's path, as a fraction of the frame. */
const FLIGHT_MARGIN = 0.05;
/** Points. Android backs the video with a texture of the view's size, which a GPU limits. */
const MAX_VIDEO_SIDE = 2_000;

/** The part of the frame that the kicker moves through, from the approach to the follow-through. */
function findKickerBox({ frames, eventsMs, frameSize }: KickAnalysis): FrameBox {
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

export function findFramedBox(analysis: KickAnalysis, framing: ViewportFraming): FrameBox {
  const kickerBox = findKickerBox(analysis);
  if (framing === 'kicker') return kickerBox;
  if (!analysis.ballTrack) return WHOLE_FRAME;

  const { path, uprights } = analysis.ballTrack;
  const points = uprights ? [...path, uprights.left, uprights.right] : path;
  const xs = points.map(({ x }) => x);
  const ys = points.map(({ y }) => y);
  return {
    left: clamp(Math.min(...xs) - FLIGHT_MARGIN, 0, kickerBox.left),
    top: clamp(Math.min(...ys) - FLIGHT_MARGIN, 0, kickerBox.top),
    right: clamp(Math.max(...xs) + FLIGHT_MARGIN, kickerBox.right, 1),
    bottom: kickerBox.bottom,
  };
}

/** Centres `centerFraction` on one axis, without exposing more letterbox than necessary. */
function computeOffset(
  centerFraction: number,
  videoLength: number,
  viewportLength: number,
): number {
  const freeLength = viewportLength - videoLength;
  return freeLength >= 0
    ? freeLength / 2
    : clamp(viewportLength / 2 - centerFraction * videoLength, freeLength, 0);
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

/** `framePoint` is in fractions of the frame. */
export function toViewportPoint(layout: VideoLayout, framePoint: Point): Point {
  return {
    x: layout.left + framePoint.x * layout.width,
    y: layout.top + framePoint.y * layout.height,
  };
}

/** The inverse of `toViewportPoint`. A point on the letterbox moves to the frame's edge. */
export function toFramePoint(layout: VideoLayout, viewportPoint: Point): Point {
  return {
    x: clamp((viewportPoint.x - layout.left) / layout.width, 0, 1),
    y: clamp((viewportPoint.y - layout.top) / layout.height, 0, 1),
  };
}
