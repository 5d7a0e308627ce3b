-- Up Migration

CREATE TABLE accounts (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  email text NOT NULL UNIQUE,
  display_name text NOT NULL,
  role text NOT NULL DEFAULT 'farmer',
  language text NOT NULL,
  disclaimer_accepted_at timestamptz NOT NULL
);

CREATE TABLE sessions (
  token_hash text PRIMARY KEY,
  account_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
  last_used_at timestamptz NOT NULL DEFAULT now()
);
CREATE INDEX ON sessions (account_id);

-- All that remains of a deleted account. It tells the account's other phones to erase their data.
CREATE TABLE deleted_account_tokens (
  token_hash text PRIMARY KEY,
  deletion_requested_at timestamptz NOT NULL DEFAULT now()
);

CREATE TABLE email_codes (
  email_hash text,
  purpose text,
  code_hash text NOT NULL,
  attempt_count integer NOT NULL DEFAULT 0,
  is_used boolean NOT NULL DEFAULT false,
  expires_at timestamptz NOT NULL,
  PRIMARY KEY (email_hash, purpose)
);

-- Analysing and deleting a reading both lock its row. A deleted reading stays as a tombstone.
CREATE TABLE readings (
  account_id uuid REFERENCES accounts ON DELETE CASCADE,
  id uuid,
  is_deleted boolean NOT NULL DEFAULT false,
  PRIMARY KEY (account_id, id)
);

CREATE TABLE analyses (
  account_id uuid,
  request_id uuid,
  reading_id uuid NOT NULL,
  sequence_number bigint GENERATED ALWAYS AS IDENTITY,
  request json NOT NULL,
  result json NOT NULL,
  PRIMARY KEY (account_id, request_id),
  FOREIGN KEY (account_id, reading_id) REFERENCES readings ON DELETE CASCADE
);
CREATE INDEX ON analyses (account_id, reading_id);
CREATE INDEX ON analyses (account_id, sequence_number);

CREATE TABLE weather_summaries (
  lat numeric(3, 1),
  lon numeric(4, 1),
  capture_hour timestamptz,
  summary json NOT NULL,
  expires_at timestamptz NOT NULL,
  PRIMARY KEY (lat, lon, capture_hour)
);

-- No instance calls the weather provider while a row is unexpired.
CREATE TABLE weather_pauses (
  expires_at timestamptz NOT NULL
);

-- rate-limiter-flexible defines these columns; expire is in Unix milliseconds.
-- UNLOGGED saves a disk flush per request, and a database crash only resets the counters.
CREATE UNLOGGED TABLE rate_limits (
  key varchar(255) PRIMARY KEY,
  points integer NOT NULL DEFAULT 0,
  expire bigint
);
