/** MIGRATIONS[n] takes the database from user_version n to n + 1. Only ever append to this list. */
export const MIGRATIONS: readonly string[] = [
  `CREATE TABLE qsos (
     id INTEGER PRIMARY KEY AUTOINCREMENT,
     call TEXT NOT NULL,
     startAt INTEGER NOT NULL,
     endAt INTEGER NOT NULL,
     freqHz INTEGER,
     band TEXT NOT NULL,
     mode TEXT NOT NULL,
     submode TEXT,
     rstSent TEXT,
     rstRcvd TEXT,
     name TEXT,
     grid TEXT,
     state TEXT,
     country TEXT,
     dxccId INTEGER,
     comment TEXT,
     stationCallsign TEXT,
     stationLocator TEXT,
     confirmUploadStatus TEXT NOT NULL,
     dbLogUploadStatus TEXT NOT NULL,
     udpForwarded INTEGER NOT NULL,
     extraFields TEXT NOT NULL,
     modeName TEXT AS (iif(mode = 'SSB', mode, coalesce(submode, mode))),
     wavelengthMm INTEGER AS (
       CAST(band AS REAL) * CASE WHEN band LIKE '%mm' THEN 1 WHEN band LIKE '%cm' THEN 10 ELSE 1000 END
     ),
     rstSentValue INTEGER AS (CAST(rstSent AS INTEGER)),
     confirmUploadRank INTEGER AS (instr('notSent rejected sent accepted', confirmUploadStatus)),
     dbLogUploadRank INTEGER AS (instr('notSent rejected sent accepted', dbLogUploadStatus)),
     searchBytes BLOB AS (CAST(upper(concat_ws(' ', call, name, grid, state, country, comment)) AS BLOB))
   );
   -- Holds every column that the list filters or sorts by, so any combination scans only this index.
   CREATE INDEX qsosForList ON qsos (
     startAt DESC, id DESC, searchBytes, band, modeName, confirmUploadRank, dbLogUploadRank,
     call, wavelengthMm, rstSentValue, state
   );
   CREATE INDEX qsosByCall ON qsos (call, startAt);

   CREATE TABLE uploads (
     qsoId INTEGER NOT NULL REFERENCES qsos ON DELETE CASCADE,
     service TEXT NOT NULL,
     isQueued INTEGER NOT NULL DEFAULT FALSE,
     isReupload INTEGER NOT NULL DEFAULT FALSE,
     reason TEXT,
     PRIMARY KEY (qsoId, service)
   ) WITHOUT ROWID;
   CREATE INDEX queuedUploads ON uploads (service, qsoId) WHERE isQueued;
   CREATE TRIGGER markQrzReupload AFTER UPDATE OF dbLogUploadStatus ON qsos
   WHEN old.dbLogUploadStatus IN ('sent', 'accepted') AND new.dbLogUploadStatus = 'notSent'
   BEGIN
     REPLACE INTO uploads (qsoId, service, isReupload) VALUES (new.id, 'qrz', TRUE);
   END;`,
];
