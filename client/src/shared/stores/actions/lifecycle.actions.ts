import type { Unsubscribe } from "@/shared/interfaces/services/system";
import type { AppContext } from "../app-context";
import { reportDownloadOutcomes, resumeDisconnectedAreas } from "./offline.actions";
import { refreshEntitlement } from "./subscription.actions";

/** Connects the stores to the device's status, and loads what the first screen doesn't need. */
export function startApp(app: AppContext): Unsubscribe {
  const { services, stores } = app;
  const subscriptions = [
    services.network.watchConnectivity((isOnline) => stores.deviceStatus.setState({ isOnline })),
    services.system.watchForeground((isForeground) =>
      stores.deviceStatus.setState({ isForeground }),
    ),
    stores.deviceStatus.subscribe(({ isOnline, isForeground }, previous) => {
      const wasReachable = previous.isOnline && previous.isForeground;
      if (isOnline && isForeground && !wasReachable) void refreshEntitlement(app);
      if (isOnline && !previous.isOnline) resumeDisconnectedAreas(app);
    }),
    reportDownloadOutcomes(app),
  ];

  void refreshEntitlement(app);
  Promise.all([
    stores.offlineAreas.getState().load(),
    stores.callCatalog.getState().load(),
    stores.callDownloads.getState().load(),
  ]).catch(() => stores.toast.getState().showError("Couldn’t read your saved maps or calls."));

  return () => subscriptions.forEach((unsubscribe) => unsubscribe());
}
