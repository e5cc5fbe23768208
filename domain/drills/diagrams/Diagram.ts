/** Coordinates are in this canvas, with y downward. The side and rear views stand on `groundY`. */
export const DIAGRAM_CANVAS = { width: 320, height: 190, groundY: 158 } as const;

export type DiagramPoint = readonly [x: number, y: number];

/** `headingDeg` is clockwise from the top of the canvas. */
export type Footprint = readonly [x: number, y: number, headingDeg: number];

export interface DiagramArrow {
  from: DiagramPoint;
  /** The control point of a quadratic curve; the arrow is straight without one. */
  control?: DiagramPoint;
  to: DiagramPoint;
}

export type FigurePose =
  | 'landing'
  | 'backswing'
  | 'compactBackswing'
  | 'kneeDrive'
  | 'instepContact'
  | 'toeContact'
  | 'forwardSwing'
  | 'levelFinish'
  | 'highFinish'
  | 'leaningFromBehind'
  | 'uprightFromBehind';

/** Drawn for a right-footed kicker, whose target is at the top (above) or the right (side). */
export interface Diagram {
  view: 'above' | 'side' | 'behind';
  /** The text alternative. It names the plant and kicking sides, so it holds for either foot. */
  description: string;
  /** SVG path data for dashed reference lines. */
  guidePath?: string;
  /** SVG path data for tape, paint, nets and other equipment. */
  equipmentPath?: string;
  /** The base of the goal posts. */
  goalPosts?: DiagramPoint;
  /** `x` is that of the plant ankle. */
  figure?: { pose: FigurePose; x: number };
  markers?: readonly DiagramPoint[];
  cones?: readonly DiagramPoint[];
  balls?: readonly DiagramPoint[];
  plantFootprints?: readonly Footprint[];
  kickingFootprints?: readonly Footprint[];
  arrows?: readonly DiagramArrow[];
  /** The text, with the center of its baseline. */
  labels: readonly (readonly [text: string, x: number, y: number])[];
}
