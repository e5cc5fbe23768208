// Every kick here is right-footed, or mirrored to look so, and its times are from contact.
import type { Body } from '../../../engine/estimators/kickView';
import type { Track } from '../../../engine/tracking/Track';
import type { CheckKey, EventKey, KickStyle } from '../../../schemas/terms';
import type { Point } from '../../../utils/geometry';

/** The image scale of a rendered or simulated kick, at the distance of the hips at contact. */
export const PIXELS_PER_METER = 200;

/** In the renderer's scene: the ball is at the origin, y is up, and the kick goes toward -z. */
export interface CameraPose {
  eyeM: number[];
  targetM: number[];
}

export interface KickTruth {
  take: string;
  style: KickStyle;
  approach: 'full' | 'one_step' | 'no_step';
  /** From 0, the performer's own build and technique, to 1, the widest range of others. */
  variation: number;
  eventsMs: Record<EventKey, number>;
  values: Record<CheckKey | 'plant_width', number>;
}

/** The pose model's landmarks for a rendered kick. */
export interface RenderedKick {
  truth: KickTruth;
  eyeM: CameraPose['eyeM'];
  ballBase: Point;
  track: Track;
  /** The true joints, for each sample of `track`. */
  exactBodies: Body<Point>[];
}

/** A kick that was not rendered. */
export interface KickMotion {
  truth: KickTruth;
  cameras: CameraPose[];
  timesMs: number[];
  /** The true joints in the scene, at each of `timesMs`. */
  bodiesM: Body<number[]>[];
}

export interface NamedTrack {
  name: string;
  track: Track;
}

export interface RealKick extends NamedTrack {
  /** The events that are labelled. Without them, time 0 is contact as the engine found it. */
  eventsMs: Partial<KickTruth['eventsMs']>;
}

export interface Dataset {
  renderedKicks: RenderedKick[];
  motions: KickMotion[];
  /** Named after their takes. Time 0 is the moment that is most like a kick. */
  renderedNonKicks: NamedTrack[];
  realKicks: RealKick[];
  realNonKicks: NamedTrack[];
}
