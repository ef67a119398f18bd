// Column names match the record fields, so rows need no renaming.
export const INITIAL_SCHEMA = `
  CREATE TABLE trails (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL,
    createdAt TEXT NOT NULL,
    color TEXT NOT NULL,
    recovery TEXT NOT NULL
  ) STRICT;

  CREATE TABLE waypoints (
    id TEXT PRIMARY KEY,
    kind TEXT NOT NULL,
    lat REAL NOT NULL CHECK (lat BETWEEN -90 AND 90),
    lon REAL NOT NULL CHECK (lon BETWEEN -180 AND 180),
    accuracyM REAL NOT NULL,
    altitudeM REAL,
    createdAt TEXT NOT NULL,
    updatedAt TEXT NOT NULL,
    note TEXT NOT NULL,
    trailId TEXT REFERENCES trails (id),
    goodWinds TEXT NOT NULL
  ) STRICT;
  CREATE INDEX waypoints_by_trail ON waypoints (trailId) WHERE trailId IS NOT NULL;

  CREATE TABLE search_segments (
    id TEXT PRIMARY KEY,
    trailId TEXT NOT NULL REFERENCES trails (id) ON DELETE CASCADE,
    startedAt TEXT NOT NULL,
    positions TEXT NOT NULL
  ) STRICT;
  CREATE INDEX search_segments_by_trail ON search_segments (trailId);

  CREATE TABLE offline_areas (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL,
    north REAL NOT NULL,
    south REAL NOT NULL,
    east REAL NOT NULL,
    west REAL NOT NULL,
    minZoom INTEGER NOT NULL,
    maxZoom INTEGER NOT NULL,
    mapType TEXT NOT NULL,
    tileCount INTEGER NOT NULL,
    bytes INTEGER NOT NULL,
    status TEXT NOT NULL,
    progress REAL NOT NULL,
    createdAt TEXT NOT NULL,
    stopReason TEXT
  ) STRICT;

  CREATE TABLE call_catalog (
    id TEXT PRIMARY KEY,
    reference TEXT NOT NULL
  ) STRICT;

  CREATE TABLE cached_calls (
    callId TEXT PRIMARY KEY,
    localFile TEXT NOT NULL,
    bytes INTEGER NOT NULL,
    reference TEXT NOT NULL
  ) STRICT;
`;
