/**
 * `MIGRATIONS[n]` takes the schema from version n to version n + 1. Append only: a released
 * migration has already run on users' phones.
 *
 * References to stops are deferred, so a save can write its tables in any order.
 */
export const MIGRATIONS: readonly string[] = [
  `
  CREATE TABLE projects (
    id TEXT NOT NULL PRIMARY KEY,
    title TEXT NOT NULL,
    isTitleSetByUser INTEGER NOT NULL,
    createdAt INTEGER NOT NULL,
    updatedAt INTEGER NOT NULL,
    markerStyle TEXT NOT NULL,
    emoji TEXT,
    mapTheme TEXT NOT NULL,
    defaultVehicle TEXT NOT NULL,
    lastExportOrientation TEXT,
    keepsOfflineMaps INTEGER NOT NULL,
    dismissedSuggestionIds TEXT NOT NULL,
    groupingLevel TEXT NOT NULL,
    stopCount INTEGER NOT NULL,
    startLocalTime INTEGER,
    endLocalTime INTEGER,
    coverAssetUri TEXT,
    hasPendingLookups INTEGER NOT NULL
  );

  CREATE TABLE stops (
    projectId TEXT NOT NULL REFERENCES projects (id) ON DELETE CASCADE,
    id TEXT NOT NULL,
    stopIndex INTEGER NOT NULL,
    lat REAL NOT NULL,
    lon REAL NOT NULL,
    placeName TEXT NOT NULL,
    nameSource TEXT NOT NULL,
    city TEXT,
    area TEXT,
    spot TEXT,
    caption TEXT NOT NULL,
    arrivedAt INTEGER,
    departedAt INTEGER,
    markerStyle TEXT,
    markerEmoji TEXT,
    source TEXT NOT NULL,
    isPinnedByUser INTEGER NOT NULL,
    PRIMARY KEY (projectId, id)
  );
  CREATE INDEX stopsByLat ON stops (lat);

  CREATE TABLE photos (
    projectId TEXT NOT NULL REFERENCES projects (id) ON DELETE CASCADE,
    id TEXT NOT NULL,
    photoIndex INTEGER NOT NULL,
    assetUri TEXT NOT NULL,
    takenAt INTEGER,
    lat REAL,
    lon REAL,
    stopId TEXT,
    orderInStop INTEGER NOT NULL,
    importOrder INTEGER NOT NULL,
    isMissing INTEGER NOT NULL,
    isMovedByUser INTEGER NOT NULL,
    PRIMARY KEY (projectId, id),
    FOREIGN KEY (projectId, stopId) REFERENCES stops (projectId, id) DEFERRABLE INITIALLY DEFERRED
  );
  CREATE INDEX photosByStop ON photos (projectId, stopId);

  CREATE TABLE legs (
    projectId TEXT NOT NULL REFERENCES projects (id) ON DELETE CASCADE,
    id TEXT NOT NULL,
    fromStopId TEXT NOT NULL,
    toStopId TEXT NOT NULL,
    vehicle TEXT NOT NULL,
    isChosenByUser INTEGER NOT NULL,
    drawMode TEXT NOT NULL,
    distanceM REAL NOT NULL,
    routeStatus TEXT NOT NULL,
    routeFailure TEXT,
    geometry TEXT NOT NULL,
    PRIMARY KEY (projectId, id),
    FOREIGN KEY (projectId, fromStopId) REFERENCES stops (projectId, id) DEFERRABLE INITIALLY DEFERRED,
    FOREIGN KEY (projectId, toStopId) REFERENCES stops (projectId, id) DEFERRABLE INITIALLY DEFERRED
  );
  CREATE INDEX legsByFromStop ON legs (projectId, fromStopId);
  CREATE INDEX legsByToStop ON legs (projectId, toStopId);

  CREATE TABLE exportJobs (
    id TEXT NOT NULL PRIMARY KEY,
    projectId TEXT NOT NULL REFERENCES projects (id) ON DELETE CASCADE,
    orientation TEXT NOT NULL,
    fps INTEGER NOT NULL,
    status TEXT NOT NULL,
    progress REAL NOT NULL,
    outputUri TEXT,
    error TEXT
  );

  CREATE TABLE geocodeCache (
    language TEXT NOT NULL,
    lat REAL NOT NULL,
    lon REAL NOT NULL,
    placeName TEXT,
    city TEXT,
    area TEXT,
    fetchedAt INTEGER NOT NULL,
    PRIMARY KEY (language, lat, lon)
  );
  `,
];
