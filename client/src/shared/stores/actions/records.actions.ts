import type { Records } from "@/shared/domain/records/records";
import type { RecordChange } from "@/shared/interfaces/field-records";
import type { AppContext } from "../app-context";
import { WaypointLimitError } from "../records.store";
import { openPaywall } from "./subscription.actions";

/**
 * Commits a change, or tells the user why not and resolves to null. At the free limit it opens the
 * Paywall, and carries on after a purchase.
 */
export async function commitRecords<Change extends RecordChange>(
  app: AppContext,
  plan: (records: Records) => Change,
): Promise<Change | null> {
  try {
    return await app.stores.records.getState().commit(plan);
  } catch (error) {
    if (error instanceof WaypointLimitError) {
      const answer = await openPaywall(app, "waypoint_limit");
      return answer === "unlocked" ? commitRecords(app, plan) : null;
    }
    app.services.system.playHaptic("error");
    app.stores.toast.getState().showError("Not saved. Free some space on the phone and try again.");
    return null;
  }
}
