const GRAVITY_MPS2 = 9.81;
const LIFT_REFERENCE_MPS = 20;
/** Steps of this length err by centimetres over a whole flight. */
const MAX_STEP_S = 0.45;

/** `x` is right, `y` up and `z` away from the camera. */
export interface Vector3 {
  x: number;
  y: number;
  z: number;
}

export interface BallState {
  position: Vector3;
  velocity: Vector3;
}

export interface Aerodynamics {
  /** Deceleration over the square of the air speed. */
  dragPerM: number;
  /** The same for the acceleration that backspin gives across the path, at `LIFT_REFERENCE_MPS`. */
  liftPerM: number;
  tailwindMps: number;
  /** A hook or a crosswind, which one view cannot tell apart. */
  sideAccelerationMps2: number;
}

function computeAcceleration({ x, y, z }: Vector3, air: Aerodynamics): Vector3 {
  const airZ = z - air.tailwindMps;
  const airSpeed = Math.sqrt(x * x + y * y + airZ * airZ);
  const dragPerS = air.dragPerM * airSpeed;
  // The spin lasts while the ball slows, so lift falls less steeply with speed than drag does.
  const liftPerS = air.liftPerM * Math.sqrt(airSpeed * LIFT_REFERENCE_MPS);
  return {
    x: air.sideAccelerationMps2 - dragPerS * x,
    y: liftPerS * airZ - dragPerS * y - GRAVITY_MPS2,
    z: -liftPerS * y - dragPerS * airZ,
  };
}

function addScaled(base: Vector3, step: Vector3, factor: number): Vector3 {
  return { x: base.x + step.x * factor, y: base.y + step.y * factor, z: base.z + step.z * factor };
}

/** One step of the midpoint method. */
function stepBall({ position, velocity }: BallState, air: Aerodynamics, stepS: number): BallState {
  const middleVelocity = addScaled(velocity, computeAcceleration(velocity, air), stepS / 2);
  return {
    position: addScaled(position, middleVelocity, stepS),
    velocity: addScaled(velocity, computeAcceleration(middleVelocity, air), stepS),
  };
}

export function advanceBall(start: BallState, air: Aerodynamics, durationS: number): BallState {
  const stepCount = Math.ceil(Math.abs(durationS) / MAX_STEP_S);
  let state = start;
  for (let count = 0; count < stepCount; count++)
    state = stepBall(state, air, durationS / stepCount);
  return state;
}
