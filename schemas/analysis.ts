import { z } from 'zod';

import { ballTrackSchema, flightSchema } from './flight';
import {
  ANGLE_KEYS,
  CHECK_KEYS,
  EVENT_KEYS,
  EVIDENCE_GAPS,
  FEET,
  JOINT_NAMES,
  PHASES,
} from './terms';

/** `x` and `y` are fractions of the upright frame; they leave [0, 1] when the joint is outside it. */
const jointSchema = z.object({
  x: z.number(),
  y: z.number(),
  confidence: z.number().min(0).max(1),
});
export type Joint = z.infer<typeof jointSchema>;

const poseFrameSchema = z.object({
  /** Presentation time, from the first displayed frame of the trimmed clip. */
  tMs: z.int().nonnegative(),
  phase: z.enum(PHASES).nullable(),
  joints: z.record(z.enum(JOINT_NAMES), jointSchema),
  /** Degrees in the image plane. An angle is absent when one of its joints has low confidence. */
  angles: z.partialRecord(z.enum(ANGLE_KEYS), z.number()),
  /** True when the pose comes from neighbouring frames and not from the model. */
  isInterpolated: z.boolean(),
});
export type PoseFrame = z.infer<typeof poseFrameSchema>;

const checkEvidenceSchema = z.object({
  /** The mean absolute error of this kick's value, in the check's unit. */
  expectedError: z.number().positive(),
  gap: z.enum(EVIDENCE_GAPS).nullable(),
});
export type CheckEvidence = z.infer<typeof checkEvidenceSchema>;

export const kickMeasurementsSchema = z.object({
  /** Absent in an analysis by engine version 1. */
  engineVersion: z.int().positive().optional(),
  foot: z.enum(FEET),
  /** An event can fall between two frames. */
  eventsMs: z.record(z.enum(EVENT_KEYS), z.number().nonnegative()),
  /** Degrees or percent of leg length; docs/measurement.md defines each check. */
  measured: z.record(z.enum(CHECK_KEYS), z.number()),
  /** Absent in an analysis by engine version 1. */
  evidence: z.record(z.enum(CHECK_KEYS), checkEvidenceSchema).optional(),
  /** Unscored values; null when the clip does not show what the value needs. */
  readouts: z.object({
    plantWidthPercent: z.number().nullable(),
    firstStepToContactMs: z.number().nullable(),
    /** How far the camera stood from the line of the kick, to either side. */
    cameraAngleDeg: z.number().nonnegative(),
  }),
  /** Null when the ball was not followed. Absent in an analysis by engine version 1. */
  flight: flightSchema.nullish(),
});
export type KickMeasurements = z.infer<typeof kickMeasurementsSchema>;

export const kickAnalysisSchema = kickMeasurementsSchema.extend({
  frameSize: z.object({ width: z.int().positive(), height: z.int().positive() }),
  /** One pose for each video frame, in time order. */
  frames: z.array(poseFrameSchema).min(1),
  /** Present exactly when `flight` is. */
  ballTrack: ballTrackSchema.nullish(),
});
export type KickAnalysis = z.infer<typeof kickAnalysisSchema>;
