const VERSION_1 = `
  CREATE TABLE accounts (
    id TEXT PRIMARY KEY,
    profile_json TEXT, -- NULL while signed out
    last_device_id TEXT
  ) STRICT;

  CREATE TABLE pending_sign_in (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    email TEXT NOT NULL,
    disclaimer_accepted_at TEXT NOT NULL,
    expires_at_ms INTEGER NOT NULL
  ) STRICT;

  CREATE TABLE devices (
    owner_id TEXT NOT NULL REFERENCES accounts ON DELETE CASCADE,
    id TEXT PRIMARY KEY,
    bt_address TEXT NOT NULL,
    name TEXT NOT NULL,
    last_connected_at TEXT NOT NULL,
    firmware TEXT,
    UNIQUE (owner_id, bt_address)
  ) STRICT;

  CREATE TABLE fields (
    owner_id TEXT NOT NULL REFERENCES accounts ON DELETE CASCADE,
    id TEXT NOT NULL,
    name TEXT NOT NULL,
    crop TEXT,
    area_acres REAL,
    lat REAL,
    lon REAL,
    client_name TEXT,
    soil_type TEXT,
    state_id TEXT,
    soil_test_json TEXT,
    created_at TEXT NOT NULL,
    updated_at TEXT NOT NULL,
    PRIMARY KEY (owner_id, id)
  ) STRICT;

  CREATE TABLE readings (
    owner_id TEXT NOT NULL,
    id TEXT NOT NULL,
    field_id TEXT NOT NULL,
    device_id TEXT, -- Not a foreign key: a missing device row must not fail a capture.
    moisture_pct REAL NOT NULL,
    ec_ds_m REAL NOT NULL,
    temp_c REAL NOT NULL,
    sample_count INTEGER NOT NULL,
    lat REAL,
    lon REAL,
    note TEXT,
    captured_at TEXT NOT NULL,
    -- Copied from the newest diagnosis, so that lists do not read the large diagnosis rows.
    diagnosis_id TEXT,
    highest_risk_score INTEGER,
    risk_scores_json TEXT,
    PRIMARY KEY (owner_id, id),
    FOREIGN KEY (owner_id, field_id) REFERENCES fields ON DELETE CASCADE
  ) STRICT;
  CREATE INDEX readings_by_time ON readings (owner_id, captured_at, id);
  CREATE INDEX readings_by_field ON readings (owner_id, field_id, captured_at, id);
  CREATE INDEX diagnosed_readings_by_field
    ON readings (owner_id, field_id, captured_at, id, highest_risk_score)
    WHERE highest_risk_score IS NOT NULL;
  CREATE INDEX undiagnosed_readings ON readings (owner_id) WHERE diagnosis_id IS NULL;
  -- A trend finds the minimum and maximum of each series through these.
  CREATE INDEX readings_by_moisture ON readings (owner_id, field_id, moisture_pct);
  CREATE INDEX readings_by_ec ON readings (owner_id, field_id, ec_ds_m);
  CREATE INDEX readings_by_temperature ON readings (owner_id, field_id, temp_c);
  CREATE INDEX readings_by_root_rot ON readings (owner_id, field_id, risk_scores_json ->> 'rootRot');
  CREATE INDEX readings_by_wilt ON readings (owner_id, field_id, risk_scores_json ->> 'bacterialWilt');
  CREATE INDEX readings_by_nematode ON readings (owner_id, field_id, risk_scores_json ->> 'nematode');

  CREATE TABLE diagnoses (
    owner_id TEXT NOT NULL,
    id TEXT NOT NULL,
    reading_id TEXT NOT NULL,
    language TEXT NOT NULL,
    created_at TEXT NOT NULL,
    highest_risk_score INTEGER NOT NULL,
    risk_scores_json TEXT NOT NULL,
    result_json TEXT NOT NULL,
    PRIMARY KEY (owner_id, id),
    FOREIGN KEY (owner_id, reading_id) REFERENCES readings ON DELETE CASCADE
  ) STRICT;
  CREATE INDEX diagnoses_by_reading ON diagnoses (owner_id, reading_id, created_at);

  -- A row exists from Analyse until its diagnosis is stored.
  CREATE TABLE analysis_requests (
    priority INTEGER PRIMARY KEY, -- SQLite gives the newest row the highest value.
    owner_id TEXT NOT NULL,
    reading_id TEXT NOT NULL,
    request_id TEXT NOT NULL,
    language TEXT NOT NULL,
    status TEXT NOT NULL DEFAULT 'pending' CHECK (status IN ('pending', 'sending', 'failed')),
    error_code TEXT,
    retry_count INTEGER NOT NULL DEFAULT 0,
    due_at_ms INTEGER DEFAULT 0, -- 0: at once. NULL: not scheduled.
    UNIQUE (owner_id, reading_id),
    FOREIGN KEY (owner_id, reading_id) REFERENCES readings ON DELETE CASCADE
  ) STRICT;
  CREATE INDEX analysis_requests_by_due_time
    ON analysis_requests (owner_id, due_at_ms, priority DESC, status);

  -- A row exists until the server confirms the deletion.
  CREATE TABLE deletion_requests (
    owner_id TEXT NOT NULL REFERENCES accounts ON DELETE CASCADE,
    reading_id TEXT NOT NULL,
    retry_count INTEGER NOT NULL DEFAULT 0,
    due_at_ms INTEGER DEFAULT 0,
    PRIMARY KEY (owner_id, reading_id)
  ) STRICT;
  CREATE INDEX deletion_requests_by_due_time ON deletion_requests (owner_id, due_at_ms);

  -- The ids of deleted fields and readings, which a restore must not insert again.
  CREATE TABLE tombstones (
    owner_id TEXT NOT NULL REFERENCES accounts ON DELETE CASCADE,
    record_id TEXT NOT NULL,
    deleted_at_ms INTEGER NOT NULL,
    PRIMARY KEY (owner_id, record_id)
  ) STRICT;

  -- A row exists from sign-in until the last page is stored.
  CREATE TABLE restores (
    owner_id TEXT PRIMARY KEY REFERENCES accounts ON DELETE CASCADE,
    cursor TEXT,
    restored_count INTEGER NOT NULL DEFAULT 0,
    total_count INTEGER
  ) STRICT;
`;

/** Append a migration to change the schema. Never edit one that has been released. */
export const MIGRATIONS = [VERSION_1];
