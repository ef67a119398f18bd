import type { Waypoint } from "@/shared/interfaces/waypoint";
import { createRepository } from "./create-repository";

export const waypointRepository = createRepository<Waypoint>({
  name: "waypoints",
  key: "id",
  columns: {
    id: "value",
    kind: "value",
    lat: "value",
    lon: "value",
    accuracyM: "value",
    altitudeM: "value",
    createdAt: "value",
    updatedAt: "value",
    note: "value",
    trailId: "value",
    goodWinds: "json",
  },
});
