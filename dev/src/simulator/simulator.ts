import { createStore } from "zustand/vanilla";
import { getDestination } from "@/shared/domain/geo/geodesy";
import type { Position } from "@/shared/interfaces/geo";
import type { LocationAccess } from "@/shared/interfaces/services/location";
import type { HapticKind } from "@/shared/interfaces/services/system";
import { storeAccount } from "../billing/store-account";
import { DEFAULT_CAMERA_SIMULATION } from "../camera/camera-simulation";
import { HOME_POSITION } from "../scenarios/home-position";
import { DEFAULT_WEATHER_SCENARIO, type WeatherScenario } from "../weather/weather-scenarios";
import { createSimulatorStore } from "./create-simulator-store";

export interface FieldSimulation {
  position: Position;
  headingDeg: number;
  isWalking: boolean;
  /** Null means no fix. */
  accuracyM: number | null;
  hasScatter: boolean;
  access: LocationAccess;
  compass: "good" | "poor" | "none";
}

export interface PhoneSimulation {
  hasSignal: boolean;
  /** False is a build without a Mapbox token. It is read at start-up. */
  hasMap: boolean;
  clockOffsetMs: number;
  isDiskFull: boolean;
  textScale: number;
  weather: WeatherScenario;
}

/** What the app has asked of the phone, which a browser can't show. */
export interface PhoneActivity {
  hapticCount: number;
  lastHaptic: HapticKind | null;
  wakeLockCount: number;
  gpsWatchCount: number;
  compassWatchCount: number;
  settingsOpenCount: number;
}

export const simulator = {
  field: createSimulatorStore<FieldSimulation>("field", {
    position: HOME_POSITION,
    headingDeg: 0,
    isWalking: false,
    accuracyM: 8,
    hasScatter: false,
    access: "granted",
    compass: "good",
  }),
  phone: createSimulatorStore<PhoneSimulation>("phone", {
    hasSignal: true,
    hasMap: true,
    clockOffsetMs: 0,
    isDiskFull: false,
    textScale: 1,
    weather: DEFAULT_WEATHER_SCENARIO,
  }),
  camera: createSimulatorStore("camera", DEFAULT_CAMERA_SIMULATION),
  account: storeAccount,
  activity: createStore<PhoneActivity>()(() => ({
    hapticCount: 0,
    lastHaptic: null,
    wakeLockCount: 0,
    gpsWatchCount: 0,
    compassWatchCount: 0,
    settingsOpenCount: 0,
  })),
};

// Browser tests and benchmarks drive the same stores as the panel.
Object.assign(globalThis, { simulator });

export function walkForward(distanceM: number): void {
  const { position, headingDeg } = simulator.field.getState();
  simulator.field.setState({ position: getDestination(position, distanceM, headingDeg) });
}

export function addToCounter(
  name: Exclude<keyof PhoneActivity, "lastHaptic">,
  amount: number,
): void {
  simulator.activity.setState((activity) => ({ [name]: activity[name] + amount }));
}

export function hasSignal(): boolean {
  return simulator.phone.getState().hasSignal && navigator.onLine;
}

export function assertSignal(): void {
  if (!hasSignal()) throw new Error("Request failed: the simulator's hasSignal is false");
}

export const simulatedClock = { now: () => Date.now() + simulator.phone.getState().clockOffsetMs };
