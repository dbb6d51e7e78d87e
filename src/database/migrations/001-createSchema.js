export default [
  `CREATE TABLE installation (
    device_id TEXT NOT NULL,
    dataset_id TEXT NOT NULL
  ) STRICT`,

  `CREATE TABLE activity_groups (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL,
    color TEXT NOT NULL,
    icon TEXT NOT NULL,
    sort_order INTEGER NOT NULL,
    created_at INTEGER NOT NULL,
    archived_at INTEGER
  ) STRICT`,

  `CREATE TABLE activities (
    id TEXT PRIMARY KEY,
    group_id TEXT NOT NULL REFERENCES activity_groups ON DELETE CASCADE,
    name TEXT NOT NULL,
    mode TEXT NOT NULL CHECK (mode IN ('moment', 'timed')),
    auto_stop_minutes INTEGER CHECK (auto_stop_minutes BETWEEN 1 AND 1440),
    calendar_event_id TEXT,
    sort_order INTEGER NOT NULL,
    archived_at INTEGER
  ) STRICT`,

  `CREATE TABLE fields (
    id TEXT PRIMARY KEY,
    group_id TEXT NOT NULL REFERENCES activity_groups ON DELETE CASCADE,
    kind TEXT NOT NULL CHECK (kind IN ('number', 'choice', 'text', 'photo')),
    label TEXT NOT NULL,
    unit TEXT NOT NULL,
    min REAL,
    max REAL,
    options TEXT NOT NULL,
    required INTEGER NOT NULL,
    sort_order INTEGER NOT NULL,
    archived_at INTEGER
  ) STRICT`,

  `CREATE TABLE quick_actions (
    id TEXT PRIMARY KEY,
    group_id TEXT NOT NULL REFERENCES activity_groups ON DELETE CASCADE,
    activity_id TEXT NOT NULL REFERENCES activities ON DELETE CASCADE,
    label TEXT NOT NULL,
    preset_values TEXT NOT NULL,
    slot INTEGER NOT NULL CHECK (slot IN (1, 2)),
    UNIQUE (group_id, slot)
  ) STRICT`,

  `CREATE TABLE entries (
    id TEXT PRIMARY KEY,
    activity_id TEXT NOT NULL REFERENCES activities ON DELETE CASCADE,
    kind TEXT NOT NULL CHECK (kind IN ('moment', 'timed')),
    state TEXT NOT NULL
      CHECK (state IN ('running', 'paused', 'stopped', 'autoStopped')),
    start_at INTEGER NOT NULL,
    end_at INTEGER,
    pauses TEXT NOT NULL,
    time_zone TEXT NOT NULL,
    auto_stop_minutes INTEGER,
    "values" TEXT NOT NULL,
    note TEXT NOT NULL,
    photo_ids TEXT NOT NULL,
    source TEXT NOT NULL CHECK (source IN ('phone', 'watch', 'calendar')),
    calendar_event_id TEXT,
    calendar_event_start_at INTEGER,
    updated_at INTEGER NOT NULL,
    device_id TEXT NOT NULL,
    search_text TEXT NOT NULL,
    CHECK ((end_at IS NULL) = (state IN ('running', 'paused'))),
    CHECK (iif(kind = 'moment', end_at IS start_at, end_at > start_at))
  ) STRICT`,
  'CREATE INDEX entries_by_time ON entries (start_at, end_at, time_zone)',
  `CREATE INDEX long_entries ON entries (end_at)
    WHERE end_at - start_at > 86400000`,
  `CREATE UNIQUE INDEX open_entries ON entries (activity_id)
    WHERE end_at IS NULL`,
  'CREATE INDEX entries_by_activity ON entries (activity_id, start_at)',
  `CREATE INDEX searchable_entries ON entries (start_at, search_text)
    WHERE search_text <> ''`,
  `CREATE UNIQUE INDEX tracked_events
    ON entries (calendar_event_start_at, calendar_event_id)
    WHERE calendar_event_id IS NOT NULL`,

  `CREATE TABLE entry_tombstones (
    id TEXT PRIMARY KEY,
    deleted_at INTEGER NOT NULL
  ) STRICT`,

  `CREATE TABLE focus_sessions (
    id TEXT PRIMARY KEY,
    phase TEXT NOT NULL CHECK (phase IN ('focus', 'shortBreak', 'longBreak')),
    state TEXT NOT NULL
      CHECK (state IN ('running', 'paused', 'completed', 'ended')),
    planned_sec INTEGER NOT NULL,
    start_at INTEGER NOT NULL,
    end_at INTEGER CHECK (end_at > start_at),
    pauses TEXT NOT NULL,
    time_zone TEXT NOT NULL,
    linked_activity_id TEXT REFERENCES activities ON DELETE SET NULL,
    CHECK ((end_at IS NULL) = (state IN ('running', 'paused')))
  ) STRICT`,
  `CREATE INDEX focus_sessions_by_time
    ON focus_sessions (start_at, end_at, time_zone)`,
  `CREATE INDEX long_focus_sessions ON focus_sessions (end_at)
    WHERE end_at - start_at > 86400000`,
  `CREATE UNIQUE INDEX open_focus_sessions ON focus_sessions (end_at IS NULL)
    WHERE end_at IS NULL`,
  `CREATE INDEX focus_sessions_by_activity
    ON focus_sessions (linked_activity_id)`,

  `CREATE TABLE reflections (
    id TEXT PRIMARY KEY,
    date TEXT NOT NULL,
    text TEXT NOT NULL,
    photo_ids TEXT NOT NULL,
    created_at INTEGER NOT NULL,
    time_zone TEXT NOT NULL,
    search_text TEXT NOT NULL
  ) STRICT`,
  'CREATE INDEX reflections_by_date ON reflections (date, created_at)',

  // A photo without an owner belongs to a form that has not been saved.
  `CREATE TABLE photos (
    id TEXT PRIMARY KEY,
    entry_id TEXT REFERENCES entries ON DELETE CASCADE,
    reflection_id TEXT REFERENCES reflections ON DELETE CASCADE,
    file_name TEXT NOT NULL UNIQUE,
    width INTEGER NOT NULL,
    height INTEGER NOT NULL,
    byte_count INTEGER NOT NULL,
    crc32 INTEGER NOT NULL,
    CHECK (entry_id IS NULL OR reflection_id IS NULL)
  ) STRICT`,
  'CREATE INDEX photos_by_entry ON photos (entry_id)',
  'CREATE INDEX photos_by_reflection ON photos (reflection_id)',

  // Files cannot be deleted inside a transaction, so their names are queued.
  'CREATE TABLE deleted_photo_files (file_name TEXT NOT NULL) STRICT',
  `CREATE TRIGGER queue_photo_file_deletion AFTER DELETE ON photos BEGIN
    INSERT INTO deleted_photo_files VALUES (old.file_name);
  END`,

  // One row for each day on which the calendar was read. Both JSON arrays have
  // 24 numbers, indexed by local hour.
  `CREATE TABLE calendar_days (
    date TEXT PRIMARY KEY,
    event_counts TEXT NOT NULL,
    scheduled_minutes TEXT NOT NULL
  ) STRICT`,
];
