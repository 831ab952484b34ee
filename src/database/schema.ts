import { appSchema, tableSchema, type ColumnSchema } from '@nozbe/watermelondb';

// A deletion is an ordinary column, not `markAsDeleted`, so that it has a time.
const SYNC_COLUMNS: ColumnSchema[] = [
  { name: 'updated_at', type: 'number' },
  { name: 'is_deleted', type: 'boolean' },
];

/** A change here needs a new `version` and a step in `migrations.ts`. */
export const schema = appSchema({
  version: 1,
  tables: [
    tableSchema({
      name: 'reeds',
      columns: [
        { name: 'label', type: 'string' },
        { name: 'instrument', type: 'string' },
        { name: 'instrument_id', type: 'string', isOptional: true },
        { name: 'brand', type: 'string' },
        { name: 'cut', type: 'string' },
        { name: 'strength', type: 'string' },
        { name: 'box', type: 'string' },
        { name: 'opened_on', type: 'string' },
        { name: 'routine_id', type: 'string', isOptional: true },
        { name: 'is_break_in_skipped', type: 'boolean' },
        {
          name: 'retired_on',
          type: 'string',
          isOptional: true,
          isIndexed: true,
        },
        { name: 'retire_reason', type: 'string', isOptional: true },
        { name: 'notes', type: 'string' },
        { name: 'created_at', type: 'number' },
        ...SYNC_COLUMNS,
      ],
    }),
    tableSchema({
      name: 'routines',
      columns: [
        { name: 'name', type: 'string' },
        { name: 'steps', type: 'string' },
        ...SYNC_COLUMNS,
      ],
    }),
    tableSchema({
      name: 'instruments',
      columns: [
        { name: 'name', type: 'string' },
        { name: 'type', type: 'string' },
        ...SYNC_COLUMNS,
      ],
    }),
    tableSchema({
      name: 'mouthpieces',
      columns: [
        { name: 'name', type: 'string' },
        { name: 'instrument_id', type: 'string' },
        ...SYNC_COLUMNS,
      ],
    }),
    tableSchema({
      name: 'sessions',
      columns: [
        { name: 'reed_id', type: 'string', isIndexed: true },
        { name: 'instrument_id', type: 'string' },
        { name: 'mouthpiece_id', type: 'string', isOptional: true },
        { name: 'started_at', type: 'number', isIndexed: true },
        { name: 'ended_at', type: 'number', isOptional: true, isIndexed: true },
        { name: 'duration_sec', type: 'number' },
        { name: 'local_date', type: 'string', isIndexed: true },
        { name: 'is_break_in', type: 'boolean' },
        { name: 'routine_id', type: 'string', isOptional: true },
        { name: 'step_index', type: 'number', isOptional: true },
        { name: 'step_count', type: 'number', isOptional: true },
        { name: 'target_duration_sec', type: 'number', isOptional: true },
        { name: 'rating', type: 'number', isOptional: true },
        { name: 'notes', type: 'string' },
        ...SYNC_COLUMNS,
      ],
    }),
    tableSchema({
      name: 'recordings',
      columns: [
        { name: 'session_id', type: 'string', isIndexed: true },
        { name: 'reed_id', type: 'string', isIndexed: true },
        { name: 'recorded_at', type: 'number' },
        { name: 'duration_sec', type: 'number' },
        { name: 'size_bytes', type: 'number' },
        { name: 'waveform', type: 'string' },
        { name: 'loudness_db', type: 'number' },
        {
          name: 'remote_path',
          type: 'string',
          isOptional: true,
          isIndexed: true,
        },
        ...SYNC_COLUMNS,
      ],
    }),
    tableSchema({
      name: 'adjustments',
      columns: [
        { name: 'reed_id', type: 'string', isIndexed: true },
        { name: 'type', type: 'string' },
        { name: 'adjusted_at', type: 'number' },
        { name: 'local_date', type: 'string' },
        { name: 'notes', type: 'string' },
        ...SYNC_COLUMNS,
      ],
    }),
    tableSchema({
      name: 'settings',
      columns: [
        { name: 'theme', type: 'string' },
        { name: 'accent', type: 'string' },
        { name: 'timer_style', type: 'string' },
        { name: 'retire_min_rating', type: 'number' },
        { name: 'retire_window', type: 'number' },
        { name: 'retire_max_hours', type: 'number', isOptional: true },
        ...SYNC_COLUMNS,
      ],
    }),
  ],
});
