import type { Gravity } from '../../domain/clips/tilt';
import type { GravitySensor } from '../../services/gravity/GravitySensor';
import { DEGREES_PER_RADIAN } from '../../utils/geometry';

const HELD_READING_COUNT = 50;

/** Starts level. A new listener gets one reading: enough for the level, and too few to measure. */
export class FakeGravitySensor implements GravitySensor {
  private gravity: Gravity = { x: 0, y: -1, z: 0 };
  private readonly listeners = new Set<(gravity: Gravity) => void>();

  /** Reports the angle as if it were held for 5 s. `angleDeg` is clockwise from portrait. */
  setAngle(angleDeg: number, pitchDeg = 0): void {
    const [angle, pitch] = [angleDeg / DEGREES_PER_RADIAN, pitchDeg / DEGREES_PER_RADIAN];
    this.gravity = { x: Math.sin(angle), y: -Math.cos(angle), z: Math.tan(pitch) };
    for (let count = 0; count < HELD_READING_COUNT; count += 1) {
      this.listeners.forEach((listener) => listener(this.gravity));
    }
  }

  subscribe(listener: (gravity: Gravity) => void): () => void {
    this.listeners.add(listener);
    listener(this.gravity);
    return () => this.listeners.delete(listener);
  }
}
