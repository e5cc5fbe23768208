import { z } from 'zod';

/** What the phone's sensors measured during a recording, for the upright frame. */
export const measuredCameraSchema = z.object({
  /** Positive when the phone is turned clockwise, as seen by the person who films. */
  rollDeg: z.number().min(-45).max(45).optional(),
  /** Positive when the lens points above the horizon. */
  pitchDeg: z.number().min(-90).max(90).optional(),
  /** From the top of the frame to its bottom, zoom included. */
  verticalFovDeg: z.number().positive().max(180).optional(),
});
export type MeasuredCamera = z.infer<typeof measuredCameraSchema>;
