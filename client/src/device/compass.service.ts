import * as Location from "expo-location";
import { Accelerometer, Magnetometer } from "expo-sensors";
import { Platform } from "react-native";
import type { CompassService, Vector3 } from "@/shared/interfaces/services/compass";

/** Exactly -1 means no true heading. Android sends other negative values, which are valid. */
const NO_TRUE_HEADING = -1;
const SENSOR_INTERVAL_MS = 200;

export const compassService: CompassService = {
  async watchHeading(onReading) {
    const subscription = await Location.watchHeadingAsync(
      ({ trueHeading, accuracy }) =>
        onReading({
          trueHeadingDeg: trueHeading === NO_TRUE_HEADING ? null : trueHeading,
          accuracyGrade: accuracy,
        }),
      // Any error ends iOS's stream for good, so the raw sensors have to take over.
      () => onReading({ trueHeadingDeg: null, accuracyGrade: 0 }),
    );
    return () => subscription.remove();
  },

  async watchMotion(onReading) {
    if (!(await Magnetometer.isAvailableAsync())) throw new Error("Magnetometer is unavailable");
    // At rest, iOS reports gravity and Android the reaction to it.
    const upSign = Platform.OS === "ios" ? -1 : 1;
    let up: Vector3 | null = null;

    Accelerometer.setUpdateInterval(SENSOR_INTERVAL_MS);
    Magnetometer.setUpdateInterval(SENSOR_INTERVAL_MS);
    const subscriptions = [
      Accelerometer.addListener(({ x, y, z }) => {
        up = { x: x * upSign, y: y * upSign, z: z * upSign };
      }),
      Magnetometer.addListener(({ x, y, z }) => {
        if (up) onReading({ up, magneticField: { x, y, z } });
      }),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  },
};
