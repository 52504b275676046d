-- Up Migration

CREATE TABLE users (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  email text NOT NULL UNIQUE,
  -- The upper bound of records.change_sequence for this user.
  change_sequence bigint NOT NULL DEFAULT 0,
  created_at timestamptz NOT NULL DEFAULT now()
);

CREATE TABLE sign_in_codes (
  email text PRIMARY KEY,
  code_hash bytea NOT NULL,
  attempt_count integer NOT NULL DEFAULT 0,
  expires_at timestamptz NOT NULL
);

CREATE TABLE auth_tokens (
  token_hash bytea PRIMARY KEY,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  created_at timestamptz NOT NULL DEFAULT now()
);

CREATE INDEX auth_tokens_by_user ON auth_tokens (user_id);

-- rate-limiter-flexible fixes these columns and their order.
CREATE TABLE rate_limits (
  key text PRIMARY KEY,
  points integer NOT NULL DEFAULT 0,
  expire bigint
);

CREATE TABLE sync_state (
  is_singleton boolean PRIMARY KEY DEFAULT true CHECK (is_singleton),
  sync_epoch uuid NOT NULL DEFAULT gen_random_uuid()
);

INSERT INTO sync_state DEFAULT VALUES;

CREATE TABLE records (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  type text COLLATE "C" NOT NULL,
  id uuid NOT NULL,
  version integer NOT NULL,
  updated_at timestamptz(3) NOT NULL,
  -- NULL in a tombstone. No query reads inside the value, so json avoids the conversion to jsonb.
  data json,
  -- Copies of data.sessionId and data.catchId, for the deletion cascades.
  session_id uuid,
  catch_id uuid,
  change_sequence bigint NOT NULL,
  PRIMARY KEY (user_id, type, id)
);

CREATE INDEX records_by_change_sequence ON records (user_id, change_sequence);
CREATE INDEX records_by_session ON records (session_id) WHERE session_id IS NOT NULL;
CREATE INDEX records_by_catch ON records (catch_id) WHERE catch_id IS NOT NULL;

-- Paths under PHOTO_DIRECTORY. A row commits with the deletion that causes it, and stays until
-- the file is gone.
CREATE TABLE pending_file_deletions (
  path text PRIMARY KEY
);

CREATE TABLE weather_cache (
  lat numeric(4, 2) NOT NULL,
  lon numeric(5, 2) NOT NULL,
  start_time timestamptz NOT NULL,
  end_time timestamptz NOT NULL,
  series json NOT NULL,
  expires_at timestamptz NOT NULL,
  PRIMARY KEY (lat, lon, start_time, end_time)
);

-- Down Migration

DROP TABLE weather_cache, pending_file_deletions, records, sync_state, rate_limits, auth_tokens,
  sign_in_codes, users;
