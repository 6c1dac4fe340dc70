/**
 * Entry n takes the schema from version n to n + 1. Append only: an entry that has been released
 * is never edited, and a new entry keeps every row.
 */
export const MIGRATIONS: readonly string[] = [
  `
  CREATE TABLE enrollments (
    id TEXT PRIMARY KEY NOT NULL,
    program_id TEXT NOT NULL,
    started_at INTEGER NOT NULL,
    next_day_index INTEGER NOT NULL CHECK (next_day_index >= 1),
    last_completed_date TEXT,
    status TEXT NOT NULL CHECK (status IN ('active', 'completed', 'abandoned'))
  ) STRICT;
  CREATE UNIQUE INDEX enrollments_single_active ON enrollments (status) WHERE status = 'active';

  CREATE TABLE sessions (
    id TEXT PRIMARY KEY NOT NULL,
    started_at INTEGER NOT NULL,
    local_date TEXT NOT NULL CHECK (local_date IS date(local_date)),
    source TEXT NOT NULL CHECK (source IN ('free', 'program', 'custom')),
    ref_id TEXT CHECK ((ref_id IS NULL) = (source = 'free')),
    program_day_index INTEGER CHECK ((program_day_index IS NOT NULL) = (source = 'program')),
    workout_name TEXT CHECK ((workout_name IS NOT NULL) = (source = 'custom')),
    status TEXT NOT NULL CHECK (status IN ('completed', 'partial')),
    planned_set_count INTEGER NOT NULL CHECK (planned_set_count >= 1),
    total_hold_ms INTEGER NOT NULL CHECK (total_hold_ms >= 0),
    effort INTEGER CHECK (effort BETWEEN 1 AND 5),
    note TEXT CHECK (length(note) <= 200),
    UNIQUE (id, local_date)
  ) STRICT;
  CREATE INDEX sessions_by_date ON sessions (local_date, started_at, id);
  CREATE INDEX sessions_by_source ON sessions (source, local_date, started_at, id);
  CREATE INDEX sessions_completed ON sessions (status, local_date, program_day_index, ref_id);

  CREATE TABLE set_results (
    id TEXT PRIMARY KEY NOT NULL,
    session_id TEXT NOT NULL,
    -- The session's date, so that charts and filters read one index. The foreign key keeps it equal.
    local_date TEXT NOT NULL,
    set_order INTEGER NOT NULL CHECK (set_order >= 0),
    variant_id TEXT NOT NULL,
    side TEXT CHECK (side IN ('left', 'right')),
    target_ms INTEGER CHECK (target_ms > 0),
    actual_ms INTEGER NOT NULL CHECK (actual_ms >= 0 AND actual_ms <= target_ms),
    UNIQUE (session_id, set_order),
    FOREIGN KEY (session_id, local_date) REFERENCES sessions (id, local_date) ON DELETE CASCADE
  ) STRICT;
  CREATE INDEX set_results_by_date ON set_results (variant_id, local_date, session_id, actual_ms);
  CREATE INDEX set_results_by_length ON set_results (variant_id, actual_ms DESC);

  CREATE TABLE records (
    variant_id TEXT PRIMARY KEY NOT NULL,
    best_ms INTEGER NOT NULL CHECK (best_ms >= 5000),
    session_id TEXT NOT NULL REFERENCES sessions (id) ON DELETE CASCADE,
    achieved_at INTEGER NOT NULL
  ) STRICT;

  CREATE TABLE custom_workouts (
    id TEXT PRIMARY KEY NOT NULL,
    name TEXT NOT NULL CHECK (length(name) BETWEEN 1 AND 40),
    rounds INTEGER NOT NULL CHECK (rounds BETWEEN 1 AND 10),
    steps TEXT NOT NULL CHECK (json_array_length(steps) BETWEEN 1 AND 20),
    created_at INTEGER NOT NULL,
    updated_at INTEGER NOT NULL
  ) STRICT;

  CREATE TABLE reminders (
    id TEXT PRIMARY KEY NOT NULL,
    hour INTEGER NOT NULL CHECK (hour BETWEEN 0 AND 23),
    minute INTEGER NOT NULL CHECK (minute BETWEEN 0 AND 59),
    weekdays TEXT NOT NULL CHECK (json_array_length(weekdays) BETWEEN 1 AND 7),
    enabled INTEGER NOT NULL CHECK (enabled IN (0, 1)),
    notification_ids TEXT NOT NULL CHECK (json_valid(notification_ids))
  ) STRICT;

  CREATE TABLE settings (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    sound_on INTEGER NOT NULL CHECK (sound_on IN (0, 1)),
    volume REAL NOT NULL CHECK (volume BETWEEN 0 AND 1),
    vibration_on INTEGER NOT NULL CHECK (vibration_on IN (0, 1)),
    prep_sec INTEGER NOT NULL CHECK (prep_sec IN (0, 3, 5, 10)),
    longest_streak INTEGER NOT NULL CHECK (longest_streak >= 0)
  ) STRICT;
  INSERT INTO settings (id, sound_on, volume, vibration_on, prep_sec, longest_streak)
  VALUES (1, 1, 0.8, 1, 5, 0);

  CREATE TABLE checkpoint (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    content TEXT NOT NULL CHECK (json_valid(content))
  ) STRICT;
  `,
];
