import { schemaMigrations } from '@nozbe/watermelondb/Schema/migrations';

/**
 * One entry for each schema version after the first. Never remove an entry:
 * WatermelonDB erases a database that it has no migration path for.
 */
export const migrations = schemaMigrations({ migrations: [] });
