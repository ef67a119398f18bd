import { callCatalogSchema } from "@spoorlight/common/call-reference";
import { SECOND_MS } from "@spoorlight/common/durations";
import { roundPosition } from "@spoorlight/common/position";
import { weatherSnapshotSchema } from "@spoorlight/common/weather-snapshot";
import axios from "axios";
import type { Backend } from "@/shared/interfaces/services/backend";

const REQUEST_TIMEOUT_MS = 10 * SECOND_MS;

export function createBackend(baseUrl: string): Backend {
  const http = axios.create({ baseURL: baseUrl, timeout: REQUEST_TIMEOUT_MS });

  return {
    async fetchWeather(position) {
      const response = await http.get("/weather", { params: roundPosition(position) });
      return weatherSnapshotSchema.parse(response.data);
    },
    async fetchCallCatalog() {
      const response = await http.get("/calls/catalog");
      return callCatalogSchema.parse(response.data);
    },
    // The version keeps HTTP caches from serving a replaced clip.
    getAudioUrl: (call) => http.getUri({ url: call.audioPath, params: { version: call.version } }),
  };
}
