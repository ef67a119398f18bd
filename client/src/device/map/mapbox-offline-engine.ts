import { clearData, offlineManager } from "@rnmapbox/maps";
import { Paths } from "expo-file-system";
import type {
  OfflineMapEngine,
  PackDefinition,
  PackProgress,
} from "@/shared/interfaces/services/offline-maps";
import { downloadRegion, type RegionOptions, toPackProgress } from "./mapbox-region";
import { STYLE_URLS } from "./mapbox-styles";

const NO_PROGRESS: PackProgress = { progress: 0, bytes: 0 };

const ZOOM_BANDS = [
  { minZoom: 6, maxZoom: 10 },
  { minZoom: 11, maxZoom: 14 },
  { minZoom: 15, maxZoom: 16 },
];

interface RegionMetadata {
  packId: string;
  regionCount: number;
}

/** Mapbox joins the corners without wrapping, so a pack across the antimeridian is two regions. */
function toRegions(pack: PackDefinition): RegionOptions[] {
  const { id, north, south, minZoom, maxZoom } = pack;
  const spans =
    pack.west <= pack.east
      ? [pack]
      : [
          { west: pack.west, east: 180 },
          { west: -180, east: pack.east },
        ];

  return spans.map(({ west, east }, index) => ({
    name: `${id}-${index}`,
    styleURL: STYLE_URLS[pack.mapType],
    bounds: [
      [east, north],
      [west, south],
    ],
    minZoom,
    maxZoom,
    metadata: { packId: id, regionCount: spans.length } satisfies RegionMetadata,
  }));
}

function addProgress(total: PackProgress, region: PackProgress, regionCount: number): PackProgress {
  return {
    progress: total.progress + region.progress / regionCount,
    bytes: total.bytes + region.bytes,
  };
}

/** `initialization` resolves when the access token is set. Every Mapbox call waits for it. */
export function createMapboxOfflineEngine(initialization: Promise<void>): OfflineMapEngine {
  return {
    zoomBands: ZOOM_BANDS,
    // Assumed sizes for rural tiles. Mapbox reports a size only once a download runs.
    averageTileBytes: { standard: 8_000, satellite: 50_000, terrain: 20_000 },
    getFreeBytes: async () => Paths.availableDiskSpace,

    async downloadPack(pack, { signal, onProgress }) {
      await initialization;
      const regions = toRegions(pack);
      let total = NO_PROGRESS;
      for (const region of regions) {
        const previousTotal = total;
        const result = await downloadRegion(region, {
          signal,
          onProgress(regionProgress) {
            total = addProgress(previousTotal, regionProgress, regions.length);
            onProgress(total);
          },
        });
        if (result !== "complete") return result;
      }
      return "complete";
    },

    async listPacks() {
      await initialization;
      const totals = new Map<string, PackProgress>();
      for (const region of await offlineManager.getPacks()) {
        const { packId, regionCount }: RegionMetadata = region.metadata;
        const regionProgress = toPackProgress(await region.status());
        const total = totals.get(packId) ?? NO_PROGRESS;
        totals.set(packId, addProgress(total, regionProgress, regionCount));
      }
      return [...totals].map(([id, total]) => ({ id, ...total, isComplete: total.progress === 1 }));
    },

    async deletePack(id) {
      await initialization;
      for (const region of await offlineManager.getPacks()) {
        if (region.metadata.packId === id) await offlineManager.deletePack(region.name);
      }
    },

    async clearData() {
      await initialization;
      await offlineManager.resetDatabase();
      await clearData();
    },
  };
}
