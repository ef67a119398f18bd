import type { AudioService } from "./audio";
import type { Backend } from "./backend";
import type { Billing } from "./billing";
import type { CameraService } from "./camera";
import type { CompassService } from "./compass";
import type { DatabaseService } from "./database";
import type { ClipFileService, DocumentService } from "./files";
import type { LocationService } from "./location";
import type { MapEngine } from "./map";
import type { OfflineMapEngine } from "./offline-maps";
import type { Clock, KeyValueStore, NetworkService, SystemService } from "./system";

/** Everything outside the JavaScript runtime. An entry point builds it and passes it to App. */
export interface Services {
  clock: Clock;
  system: SystemService;
  network: NetworkService;
  location: LocationService;
  compass: CompassService;
  camera: CameraService;
  audio: AudioService;
  database: DatabaseService;
  preferences: KeyValueStore;
  secureStore: KeyValueStore;
  clipFiles: ClipFileService;
  documents: DocumentService;
  backend: Backend;
  /** Null in a build with no store billing. */
  billing: Billing | null;
  /** Both are null in a build with no Mapbox token. */
  map: MapEngine | null;
  offlineMaps: OfflineMapEngine | null;
}
