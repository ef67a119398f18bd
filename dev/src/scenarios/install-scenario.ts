import { DAY_MS } from "@spoorlight/common/durations";
import { databaseService } from "@/device/database.service";
import { openDatabase } from "@/shared/db/database";
import type { Records } from "@/shared/domain/records/records";
import { createRecordsStore } from "@/shared/stores/records.store";
import { loadSimulatorStores } from "../simulator/create-simulator-store";
import { simulatedClock, simulator } from "../simulator/simulator";
import { HOME_POSITION } from "./home-position";
import { createSampleHunt } from "./sample-hunt";
import { createScatteredRecords } from "./sample-records";

interface Scenario {
  isPremium: boolean;
  createRecords(nowMs: number): Records;
}

export const SCENARIOS: Record<string, Scenario> = {
  "sample-hunt": { isPremium: true, createRecords: createSampleHunt },
  "free-limit": {
    isPremium: false,
    createRecords: (nowMs) => createScatteredRecords(10, 0, nowMs),
  },
  "ten-thousand": {
    isPremium: true,
    createRecords: (nowMs) => createScatteredRecords(10_000, 500, nowMs),
  },
};

const INSTALLED_SCENARIO_KEY = "simulator.scenario";
const REINSTALL_KEY = "simulator.reinstall";

async function deleteAppData(): Promise<void> {
  const appKeys = Object.keys(localStorage).filter((key) => !key.startsWith("simulator."));
  appKeys.forEach((key) => localStorage.removeItem(key));
  for (const name of await caches.keys()) await caches.delete(name);
  const fileSystem = await navigator.storage.getDirectory();
  for await (const name of fileSystem.keys())
    await fileSystem.removeEntry(name, { recursive: true });
}

/** Restarts with no app data. The store account keeps its subscription, for Restore to find. */
export function reinstallApp(): void {
  simulator.account.setState({ isOnDevice: false });
  localStorage.setItem(REINSTALL_KEY, "true");
  window.location.reload();
}

/** Replaces the app's data when `name` differs from the last load's, so a reload loses nothing. */
export async function installScenario(name: string | null): Promise<void> {
  await loadSimulatorStores();
  if (localStorage.getItem(REINSTALL_KEY)) await deleteAppData();
  localStorage.removeItem(REINSTALL_KEY);
  if ((name ?? "") === (localStorage.getItem(INSTALLED_SCENARIO_KEY) ?? "")) return;

  await deleteAppData();
  const scenario = SCENARIOS[name ?? ""];
  const nowMs = simulatedClock.now();
  const subscription = {
    plan: "yearly",
    inTrial: false,
    expiresAtMs: nowMs + 300 * DAY_MS,
  } as const;
  simulator.account.setState({
    subscription: scenario?.isPremium ? subscription : null,
    isOnDevice: true,
  });
  simulator.field.setState({ position: HOME_POSITION });
  if (scenario) {
    const records = createRecordsStore(await openDatabase(databaseService), () => true);
    await records.getState().commit(() => scenario.createRecords(nowMs));
  }
  localStorage.setItem(INSTALLED_SCENARIO_KEY, name ?? "");
}
