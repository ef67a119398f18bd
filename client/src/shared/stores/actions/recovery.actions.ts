import { getCircleVertices } from "@/shared/domain/geo/shapes";
import { findById } from "@/shared/domain/records/records";
import { getSearchRadiiM } from "@/shared/domain/recovery/search-rings";
import {
  createTrail,
  findTrailOfShot,
  isRecoveryTrail,
  pauseOtherRecovery,
} from "@/shared/domain/trails/trails";
import type { Recovery, RecoveryTrail } from "@/shared/interfaces/trail";
import type { Waypoint } from "@/shared/interfaces/waypoint";
import type { AppContext } from "../app-context";
import { confirmLoss } from "./dialog.actions";
import { focusMap } from "./map.actions";
import { commitRecords } from "./records.actions";
import { activateTrail, findTrailToExtend, focusTrail } from "./trail.actions";

/** The outer ring may run under the map's buttons, which keeps the inner rings large. */
const FITTED_RING_FRACTION = 0.7;

export async function startRecovery(app: AppContext, shot: Waypoint): Promise<void> {
  await commitRecords(app, ({ trails, waypoints }) => {
    if (findTrailOfShot(trails, shot.id)) return {};
    // Blood that was marked since the shot is already on a trail of its own.
    const current = findTrailToExtend(app, shot);
    const isSinceShot = current && !current.recovery && current.createdAt > shot.createdAt;
    const trail: RecoveryTrail = {
      ...(isSinceShot ? current : createTrail(trails, app.services.clock.now())),
      recovery: {
        status: "tracking",
        shotWaypointId: shot.id,
        shotAt: (findById(waypoints, shot.id) ?? shot).createdAt,
        flightBearingDeg: null,
        wait: null,
        found: null,
      },
    };
    return { trails: [trail, ...pauseOtherRecovery(trails, trail.id)] };
  });

  const trail = findTrailOfShot(app.stores.records.getState().trails, shot.id);
  if (!trail) return;
  app.stores.preferences.setState({ activeTrailId: trail.id });
  app.stores.sheet.getState().openSheet({ name: "flight", trailId: trail.id });
}

/** Moves a shot's time, never into the future, on the waypoint and on its recovery. */
export async function shiftShotTime(
  app: AppContext,
  shotWaypointId: string,
  offsetMs: number,
): Promise<void> {
  const nowMs = app.services.clock.now();
  function shiftTime(time: string): string {
    const latestMs = Math.max(nowMs, Date.parse(time));
    return new Date(Math.min(latestMs, Date.parse(time) + offsetMs)).toISOString();
  }

  await commitRecords(app, ({ waypoints, trails }) => {
    const shot = findById(waypoints, shotWaypointId);
    const trail = findTrailOfShot(trails, shotWaypointId);
    const updatedAt = new Date(nowMs).toISOString();
    return {
      waypoints: shot ? [{ ...shot, createdAt: shiftTime(shot.createdAt), updatedAt }] : [],
      trails: trail
        ? [{ ...trail, recovery: { ...trail.recovery, shotAt: shiftTime(trail.recovery.shotAt) } }]
        : [],
    };
  });
}

export async function updateRecovery(
  app: AppContext,
  trailId: string,
  fields: Partial<Recovery>,
): Promise<boolean> {
  const change = await commitRecords(app, ({ trails }) => {
    const trail = findById(trails, trailId);
    if (!isRecoveryTrail(trail)) return {};
    return { trails: [{ ...trail, recovery: { ...trail.recovery, ...fields } }] };
  });
  return change !== null;
}

export function showLostBlood(app: AppContext, lastPoint: Waypoint): void {
  const [, , outerRadiusM] = getSearchRadiiM(app.stores.preferences.getState().units);
  app.stores.mapView.setState({ lostBloodWaypointId: lastPoint.id });
  app.stores.preferences.setState({ isWeatherCardExpanded: false });
  focusMap(app, getCircleVertices(lastPoint, outerRadiusM * FITTED_RING_FRACTION));
}

export async function pauseRecovery(app: AppContext, trailId: string): Promise<void> {
  app.stores.preferences.setState({ activeTrailId: trailId });
  if (await updateRecovery(app, trailId, { status: "paused" })) {
    app.stores.sheet.getState().closeSheet();
  }
}

/** Records the present position on the trail itself, so it takes no waypoint slot. */
export async function markFound(app: AppContext, trailId: string): Promise<void> {
  const { stores, services } = app;
  const fix = await stores.fixRequest.getState().requestFix();
  if (!fix) return;
  const foundAt = new Date(services.clock.now()).toISOString();
  const found = { lat: fix.lat, lon: fix.lon, accuracyM: fix.accuracyM, foundAt };
  if (!(await updateRecovery(app, trailId, { status: "found", found }))) return;
  services.system.playHaptic("success");
  stores.preferences.setState({ activeTrailId: null });
  stores.sheet.getState().openSheet({ name: "found", trailId });
  focusTrail(app, trailId);
}

/** Takes back a mistaken "Found it". */
export async function reopenRecovery(app: AppContext, trailId: string): Promise<void> {
  const isConfirmed = await confirmLoss(app, {
    title: "Not found after all?",
    message: "The found spot is erased, and this recovery starts again.",
    confirmLabel: "Erase the spot",
  });
  if (!isConfirmed) return;
  const isReopened = await updateRecovery(app, trailId, { status: "paused", found: null });
  if (isReopened && (await activateTrail(app, trailId))) app.stores.sheet.getState().closeSheet();
}
