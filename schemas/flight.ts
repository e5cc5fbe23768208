import { z } from 'zod';

import { measuredCameraSchema } from './camera';
import { OUTCOME_RESULTS } from './terms';

/** Fractions of the upright frame, from its top-left corner. */
const framePointSchema = z.object({ x: z.number(), y: z.number() });

/** `tMs` counts from the first displayed frame of the trimmed clip. */
const timedPointSchema = framePointSchema.extend({ tMs: z.number() });
export type TimedPoint = z.infer<typeof timedPointSchema>;

/** Where each upright meets the crossbar, in the frame at contact. */
export const uprightsSchema = z.object({ left: framePointSchema, right: framePointSchema });
export type Uprights = z.infer<typeof uprightsSchema>;

/** What the video showed, in under 2 KB: enough to draw the tracer and to fit the flight again. */
export const ballTrackSchema = z.object({
  /** Where the ball shows in the frame at each time. The first point is its spot, at contact. */
  path: z.array(timedPointSchema).min(2),
  /** How far the background has moved since contact, in time order. */
  cameraShifts: z.array(timedPointSchema).min(1),
  /** Null when they were neither found nor tapped. */
  uprights: uprightsSchema.nullable(),
  scene: z.object({
    /** Frame width over frame height. */
    aspectRatio: z.number().positive(),
    /** Of the frame's width and height: what each of two opposite bars covers. None if absent. */
    padding: framePointSchema.optional(),
    /** The metres that the frame's height spans at the spot, judged from the kicker's size. */
    spotScaleM: z.number().positive(),
    /** The camera stage's estimate, and its mean absolute error. */
    rollDeg: z.number(),
    rollErrorDeg: z.number().positive(),
    ...measuredCameraSchema.omit({ rollDeg: true }).shape,
  }),
});
export type BallTrack = z.infer<typeof ballTrackSchema>;

/** A field is null when its error is not bounded. Without uprights, most are. */
export const flightSchema = z.object({
  /** At launch, from the line to the middle of the posts; right is positive. */
  directionDeg: z.number().nullable(),
  launchAngleDeg: z.number().nullable(),
  speedMps: z.number().nullable(),
  /** From the spot to the posts: the user's own figure when there is one. */
  distanceYd: z.number().nullable(),
  /** The longest distance at which this flight clears the crossbar, whatever its direction. */
  goodFromYd: z.number().nullable(),
  /** In the plane of the posts: `x` right of their middle, `y` above the ground. */
  crossingM: z.object({ x: z.number(), y: z.number() }).nullable(),
  result: z.enum(OUTCOME_RESULTS).nullable(),
});
export type Flight = z.infer<typeof flightSchema>;
