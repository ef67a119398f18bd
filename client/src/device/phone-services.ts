import AsyncStorage from "@react-native-async-storage/async-storage";
import { createBackend } from "@/shared/api/backend.api";
import type { Billing } from "@/shared/interfaces/services/billing";
import type { Services } from "@/shared/interfaces/services/services";
import { audioService } from "./audio.service";
import { cameraService } from "./camera/camera.service";
import { clipFileService } from "./clip-files.service";
import { compassService } from "./compass.service";
import { databaseService } from "./database.service";
import { documentService } from "./documents.service";
import { locationService } from "./location.service";
import { createMapboxServices } from "./map/mapbox.service";
import { networkService } from "./network.service";
import { secureStore } from "./secure-store.service";
import { systemService } from "./system.service";

interface PhoneConfig {
  apiUrl: string;
  mapboxToken: string | undefined;
  billing: Billing | null;
}

export function createPhoneServices({ apiUrl, mapboxToken, billing }: PhoneConfig): Services {
  return {
    clock: { now: () => Date.now() },
    system: systemService,
    network: networkService,
    location: locationService,
    compass: compassService,
    camera: cameraService,
    audio: audioService,
    database: databaseService,
    preferences: AsyncStorage,
    secureStore,
    clipFiles: clipFileService,
    documents: documentService,
    backend: createBackend(apiUrl),
    billing,
    ...(mapboxToken ? createMapboxServices(mapboxToken) : { map: null, offlineMaps: null }),
  };
}
