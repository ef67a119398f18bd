import { SECOND_MS } from "@spoorlight/common/durations";
import { randomLcg, randomNormal } from "d3-random";
import type { CompassService } from "@/shared/interfaces/services/compass";
import type { LocationService } from "@/shared/interfaces/services/location";
import { getDestination } from "@/shared/domain/geo/geodesy";
import { addToCounter, simulatedClock, simulator, walkForward } from "../simulator/simulator";

const WALKING_SPEED_MPS = 1.4;
const ALTITUDE_M = 312;
/** Accuracy is the radius that holds 68% of fixes, which is 1.51 standard deviations. */
const SIGMA_PER_ACCURACY = 1 / 1.51;

const sampleNormal = randomNormal.source(randomLcg(0.42))(0, 1);

export const simulatedLocation: LocationService = {
  getAccess: async () => simulator.field.getState().access,
  async requestAccess() {
    simulator.field.setState(({ access }) =>
      access === "requestable" ? { access: "granted" } : {},
    );
    return simulator.field.getState().access;
  },
  async watchPosition(onReading) {
    function emitReading(): void {
      const { position, accuracyM, hasScatter, access } = simulator.field.getState();
      if (accuracyM === null || access !== "granted") return;
      const sigmaM = hasScatter ? accuracyM * SIGMA_PER_ACCURACY : 0;
      const northShifted = getDestination(position, sigmaM * sampleNormal(), 0);
      const measured = getDestination(northShifted, sigmaM * sampleNormal(), 90);
      onReading({
        ...measured,
        accuracyM,
        altitudeM: ALTITUDE_M,
        timestampMs: simulatedClock.now(),
      });
    }

    const unsubscribe = simulator.field.subscribe(emitReading);
    const timer = setInterval(() => {
      if (simulator.field.getState().isWalking) walkForward(WALKING_SPEED_MPS);
      else emitReading();
    }, SECOND_MS);
    addToCounter("gpsWatchCount", 1);
    emitReading();
    return () => {
      unsubscribe();
      clearInterval(timer);
      addToCounter("gpsWatchCount", -1);
    };
  },
};

export const simulatedCompass: CompassService = {
  async watchHeading(onReading) {
    function emitReading(): void {
      const { headingDeg, compass } = simulator.field.getState();
      if (compass === "none") return;
      onReading({ trueHeadingDeg: headingDeg, accuracyGrade: compass === "good" ? 3 : 1 });
    }

    const unsubscribe = simulator.field.subscribe(emitReading);
    addToCounter("compassWatchCount", 1);
    emitReading();
    return () => {
      unsubscribe();
      addToCounter("compassWatchCount", -1);
    };
  },
  watchMotion: () => Promise.reject(new Error("A browser has no magnetometer")),
};
