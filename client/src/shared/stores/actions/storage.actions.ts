import { formatCount } from "@/shared/domain/format/numbers";
import type { AppContext } from "../app-context";
import { confirmLoss } from "./dialog.actions";

async function deleteEverything({ stores, database }: AppContext): Promise<void> {
  stores.player.getState().selectCall(null);
  await stores.records.getState().commit(({ waypoints, trails }) => ({
    deletedWaypointIds: waypoints.map((waypoint) => waypoint.id),
    deletedTrailIds: trails.map((trail) => trail.id),
  }));
  stores.weather.getState().clearData();
  stores.lensSettings.reset();
  stores.preferences.reset();
  stores.mapView.setState({ isFollowingUser: true, scentHourTime: null });
  await stores.offlineAreas.getState().clearData();
  await stores.callDownloads.getState().clearData();
  await stores.callCatalog.getState().clearData();
  await database.vacuum();
}

/** Leaves a fresh install, except for the subscription. */
export async function clearAllData(app: AppContext): Promise<void> {
  const { records, offlineAreas, callDownloads, toast } = app.stores;
  const countsByNoun = {
    waypoint: records.getState().waypoints.length,
    trail: records.getState().trails.length,
    "offline area": offlineAreas.getState().areas.length,
    "downloaded call": callDownloads.getState().cachedCalls.length,
  };
  const losses = Object.entries(countsByNoun)
    .filter(([, count]) => count > 0)
    .map(([noun, count]) => formatCount(count, noun))
    .concat("saved weather");
  const isConfirmed = await confirmLoss(app, {
    title: "Clear all data?",
    message: `This deletes ${losses.join(", ")} and your settings for good. Your subscription stays.`,
    confirmLabel: "Clear everything",
  });
  if (!isConfirmed) return;
  try {
    await deleteEverything(app);
    toast.getState().showSuccess("All data cleared");
  } catch {
    toast.getState().showError("Some data couldn’t be cleared. Try again.");
  }
}
