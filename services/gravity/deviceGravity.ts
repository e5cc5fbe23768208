import { DeviceMotion } from 'expo-sensors';

import { GRAVITY_INTERVAL_MS, type GravitySensor } from './GravitySensor';

/** DeviceMotion needs no permission for this, and unlike Accelerometer has one sign everywhere. */
export const deviceGravity: GravitySensor = {
  subscribe(listener) {
    DeviceMotion.setUpdateInterval(GRAVITY_INTERVAL_MS);
    const subscription = DeviceMotion.addListener(({ accelerationIncludingGravity }) => {
      // Android leaves the field out until two of its sensors have reported.
      if (accelerationIncludingGravity) listener(accelerationIncludingGravity);
    });
    return () => subscription.remove();
  },
};
