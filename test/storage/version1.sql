-- A database as version 1 of the schema wrote it. Never edit it: later migrations must open it.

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

INSERT INTO projects VALUES ('project-1', 'Portugal ''26', 1, 1781168400000, 1781168400001, 'emoji', '🚋', 'dark', 'tram', 'horizontal', 1, '["suggestion-1"]', 'spot', 3, 1781172000000, 1781258400000, 'asset://photo-c', 1);
INSERT INTO stops VALUES ('project-1', 'stop-0', 0, 38.7223, -9.1393, 'Belém', 'lookup', 'Lisbon', 'Belém', 'Torre de Belém', 'Pastéis 🥧 "it''s" 東京 مرحبا', 1781168400000, 1781172000000, 'emoji', '🏰', 'auto', 0);
INSERT INTO stops VALUES ('project-1', 'stop-1', 1, 41.1579, -8.6291, '41.158, −8.629', 'pending', NULL, NULL, NULL, '', 1781254800000, 1781254800000, NULL, NULL, 'auto', 0);
INSERT INTO stops VALUES ('project-1', 'stop-2', 2, -17.7134, 178.065, 'Home', 'user', 'Home', NULL, NULL, '', NULL, NULL, 'icons', NULL, 'manual', 1);
INSERT INTO photos VALUES ('project-1', 'photo-c', 0, 'asset://photo-c', 1781168400000, 38.7223, -9.1393, 'stop-0', 1, 2, 0, 0);
INSERT INTO photos VALUES ('project-1', 'photo-a', 1, 'asset://photo-a', 1781168400000, 38.7223, -9.1393, 'stop-0', 0, 0, 1, 1);
INSERT INTO photos VALUES ('project-1', 'photo-b', 2, 'asset://photo-b', NULL, NULL, NULL, NULL, 0, 1, 0, 0);
INSERT INTO legs VALUES ('project-1', 'leg-0', 'stop-0', 'stop-1', 'car', 0, 'road', 313042.7, 'ok', NULL, '[[-9.1393,38.7223],[-8.41955,40.20564],[-8.6291,41.1579]]');
INSERT INTO legs VALUES ('project-1', 'leg-1', 'stop-1', 'stop-2', 'bus', 1, 'road', 17300000, 'fallback', 'noRoute', '[[-8.6291,41.1579],[178.065,-17.7134]]');
INSERT INTO exportJobs VALUES ('job-1', 'project-1', 'vertical', 30, 'failed', 0.25, NULL, 'storageFull');
INSERT INTO exportJobs VALUES ('job-2', 'project-1', 'horizontal', 60, 'done', 1, 'file:///cache/exports/Portugal%2026.mp4', NULL);
INSERT INTO geocodeCache VALUES ('en', -17.713, 178.065, NULL, NULL, NULL, 1781168400000);
INSERT INTO geocodeCache VALUES ('en', 38.722, -9.139, 'Torre de Belém', 'Lisbon', 'Belém', 1781168400000);

PRAGMA user_version = 1;
