/**
 * Synced tables have no foreign keys, because a pull can deliver a child before its parent.
 * A `_key` column holds `createGroupingKey` of its text: SQLite's lower() knows only ASCII.
 */
const SYNCED_TABLES = `
  CREATE TABLE spots (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL,
    lat REAL NOT NULL,
    lon REAL NOT NULL,
    sectors TEXT NOT NULL,
    created_at INTEGER NOT NULL,
    deleted INTEGER NOT NULL
  );

  CREATE TABLE sessions (
    id TEXT PRIMARY KEY,
    spot_id TEXT NOT NULL,
    sector TEXT,
    sector_key TEXT NOT NULL,
    fishing_type TEXT NOT NULL,
    title TEXT,
    overnight INTEGER NOT NULL,
    started_at INTEGER NOT NULL,
    ended_at INTEGER,
    utc_offset_minutes INTEGER NOT NULL,
    state TEXT NOT NULL,
    rating INTEGER,
    cloned_from_id TEXT
  );
  CREATE INDEX sessions_by_start ON sessions (started_at, id);
  CREATE INDEX sessions_by_spot ON sessions (spot_id, started_at, id);
  CREATE INDEX sessions_by_duration ON sessions (ended_at - started_at);
  CREATE INDEX running_sessions ON sessions (started_at, id) WHERE state = 'running';
  CREATE INDEX ended_sessions ON sessions (started_at, id) WHERE state = 'ended';

  CREATE TABLE rods (
    id TEXT PRIMARY KEY,
    session_id TEXT NOT NULL,
    slot_index INTEGER NOT NULL,
    name TEXT NOT NULL,
    colour TEXT NOT NULL,
    marker_id TEXT,
    timer_minutes INTEGER NOT NULL,
    distance REAL NOT NULL,
    distance_unit TEXT NOT NULL,
    rig TEXT NOT NULL,
    hook_bait TEXT NOT NULL,
    stick_mix TEXT,
    groundbait TEXT,
    timer_state TEXT NOT NULL,
    timer_ends_at INTEGER,
    remaining_sec INTEGER NOT NULL,
    timer_changed_at INTEGER
  );
  CREATE INDEX rods_by_session ON rods (session_id, slot_index);

  CREATE TABLE markers (
    id TEXT PRIMARY KEY,
    session_id TEXT NOT NULL,
    label TEXT NOT NULL,
    distance REAL NOT NULL,
    distance_unit TEXT NOT NULL,
    depth_m REAL,
    feature TEXT
  );
  CREATE INDEX markers_by_session ON markers (session_id);

  CREATE TABLE casts (
    id TEXT PRIMARY KEY,
    session_id TEXT NOT NULL,
    rod_id TEXT NOT NULL,
    started_at INTEGER NOT NULL,
    ended_at INTEGER,
    utc_offset_minutes INTEGER NOT NULL,
    timer_minutes INTEGER NOT NULL,
    distance REAL NOT NULL,
    distance_unit TEXT NOT NULL,
    rig TEXT NOT NULL,
    rig_key TEXT NOT NULL,
    hook_bait TEXT NOT NULL,
    hook_bait_key TEXT NOT NULL,
    stick_mix TEXT,
    stick_mix_key TEXT NOT NULL,
    groundbait TEXT,
    groundbait_key TEXT NOT NULL
  );
  CREATE INDEX casts_by_session ON casts (session_id, started_at);
  CREATE INDEX casts_by_rod ON casts (rod_id, started_at);

  CREATE TABLE bites (
    id TEXT PRIMARY KEY,
    session_id TEXT NOT NULL,
    rod_id TEXT NOT NULL,
    cast_id TEXT,
    at INTEGER NOT NULL,
    utc_offset_minutes INTEGER NOT NULL,
    outcome TEXT
  );
  CREATE INDEX bites_by_session ON bites (session_id, at);

  CREATE TABLE catches (
    id TEXT PRIMARY KEY,
    session_id TEXT NOT NULL,
    rod_id TEXT NOT NULL,
    cast_id TEXT,
    bite_id TEXT,
    at INTEGER NOT NULL,
    utc_offset_minutes INTEGER NOT NULL,
    species TEXT NOT NULL,
    species_key TEXT NOT NULL,
    weight_kg REAL NOT NULL,
    length_cm REAL,
    note TEXT,
    weather_snapshot_id TEXT NOT NULL
  );
  CREATE INDEX catches_by_session ON catches (session_id, weight_kg);
  CREATE INDEX catches_by_cast ON catches (cast_id);
  CREATE INDEX catches_by_time ON catches (at);
  CREATE INDEX catches_by_species ON catches (species_key, weight_kg);

  CREATE TABLE photos (
    id TEXT PRIMARY KEY,
    session_id TEXT NOT NULL,
    catch_id TEXT NOT NULL,
    sort_index INTEGER NOT NULL,
    remote_key TEXT
  );
  CREATE INDEX photos_by_session ON photos (session_id);
  CREATE INDEX photos_by_catch ON photos (catch_id, sort_index);

  CREATE TABLE weather_snapshots (
    id TEXT PRIMARY KEY,
    session_id TEXT NOT NULL,
    catch_id TEXT NOT NULL,
    at INTEGER NOT NULL,
    temp_c REAL,
    wind_kph REAL,
    wind_dir_deg REAL,
    cloud_pct REAL,
    precip_mm REAL,
    pressure_hpa REAL,
    credit TEXT
  );
  CREATE INDEX weather_snapshots_by_session ON weather_snapshots (session_id);
  CREATE INDEX weather_snapshots_by_catch ON weather_snapshots (catch_id);

  CREATE TABLE setup_templates (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL,
    rods TEXT NOT NULL,
    markers TEXT NOT NULL
  );

  CREATE TABLE settings (
    id TEXT PRIMARY KEY,
    locale TEXT,
    unit_weight TEXT NOT NULL,
    unit_distance TEXT NOT NULL,
    default_setup_id TEXT
  );
`;

const DEVICE_TABLES = `
  CREATE TABLE sync_meta (
    record_type TEXT NOT NULL,
    record_id TEXT NOT NULL,
    version INTEGER NOT NULL,
    updated_at INTEGER NOT NULL,
    dirty INTEGER NOT NULL,
    rejection_reason TEXT,
    PRIMARY KEY (record_type, record_id)
  ) WITHOUT ROWID;
  CREATE INDEX dirty_sync_meta ON sync_meta (rejection_reason) WHERE dirty = 1;

  CREATE TABLE device_state (key TEXT PRIMARY KEY, value TEXT NOT NULL);

  CREATE TABLE forecasts (
    lat REAL NOT NULL,
    lon REAL NOT NULL,
    fetched_at INTEGER NOT NULL,
    data TEXT NOT NULL,
    PRIMARY KEY (lat, lon)
  );

  CREATE TABLE controlled_sessions (session_id TEXT PRIMARY KEY) WITHOUT ROWID;

  CREATE TABLE applied_commands (command_id TEXT PRIMARY KEY) WITHOUT ROWID;
`;

/** The catches whose snapshot does not exist. Triggers cover local writes and pulls alike. */
const PENDING_WEATHER_QUEUE = `
  CREATE TABLE pending_weather (
    catch_id TEXT PRIMARY KEY,
    snapshot_id TEXT NOT NULL,
    failure_count INTEGER NOT NULL DEFAULT 0
  ) WITHOUT ROWID;

  CREATE TRIGGER queue_weather_of_saved_catch AFTER INSERT ON catches BEGIN
    DELETE FROM pending_weather WHERE catch_id = NEW.id;
    INSERT INTO pending_weather (catch_id, snapshot_id)
    SELECT NEW.id, NEW.weather_snapshot_id
    WHERE NOT EXISTS (SELECT 1 FROM weather_snapshots WHERE id = NEW.weather_snapshot_id);
  END;

  CREATE TRIGGER dequeue_weather_of_deleted_catch AFTER DELETE ON catches BEGIN
    DELETE FROM pending_weather WHERE catch_id = OLD.id;
  END;

  CREATE TRIGGER dequeue_saved_weather AFTER INSERT ON weather_snapshots BEGIN
    DELETE FROM pending_weather WHERE catch_id = NEW.catch_id AND snapshot_id = NEW.id;
  END;
`;

/** The files to upload or to remove are looked up after every write, so both have an index. */
const PHOTO_FILE_QUEUES = `
  CREATE TABLE photo_files (
    photo_id TEXT PRIMARY KEY,
    upload_state TEXT NOT NULL,
    orphaned INTEGER NOT NULL DEFAULT 0
  ) WITHOUT ROWID;
  CREATE INDEX photo_files_by_upload_state ON photo_files (upload_state);
  CREATE INDEX orphaned_photo_files ON photo_files (orphaned) WHERE orphaned = 1;

  CREATE TRIGGER orphan_file_of_deleted_photo AFTER DELETE ON photos BEGIN
    UPDATE photo_files SET orphaned = 1 WHERE photo_id = OLD.id;
  END;
`;

export const INITIAL_SCHEMA =
  SYNCED_TABLES + DEVICE_TABLES + PHOTO_FILE_QUEUES + PENDING_WEATHER_QUEUE;
