import type { OfflineArea } from "@/shared/interfaces/offline-area";
import { createRepository } from "./create-repository";

export const offlineAreaRepository = createRepository<OfflineArea>({
  name: "offline_areas",
  key: "id",
  columns: {
    id: "value",
    name: "value",
    north: "value",
    south: "value",
    east: "value",
    west: "value",
    minZoom: "value",
    maxZoom: "value",
    mapType: "value",
    tileCount: "value",
    bytes: "value",
    status: "value",
    progress: "value",
    createdAt: "value",
    stopReason: "value",
  },
});
