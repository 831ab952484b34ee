import { Model } from '@nozbe/watermelondb';
import { field, json } from '@nozbe/watermelondb/decorators';
import type { Associations } from '@nozbe/watermelondb/Model';
import identity from 'lodash/identity';

import type {
  Adjustment,
  AdjustmentType,
  Instrument,
  InstrumentType,
  Mouthpiece,
  RecordFields,
  Recording,
  ReedRecord,
  RetireReason,
  Routine,
  RoutineStep,
  Session,
  Settings,
} from '@domain/records';

export class SyncedModel extends Model {
  // Not `updatedAt`: WatermelonDB overwrites a property of that name.
  @field('updated_at') modifiedAt!: number;
  @field('is_deleted') deleted!: boolean;
}

class ReedChildModel extends SyncedModel {
  static associations: Associations = {
    reeds: { type: 'belongs_to', key: 'reed_id' },
  };

  @field('reed_id') reedId!: string;
}

class ReedModel extends SyncedModel implements RecordFields<ReedRecord> {
  static table = 'reeds';
  static associations: Associations = {
    sessions: { type: 'has_many', foreignKey: 'reed_id' },
  };

  @field('label') label!: string;
  @field('instrument') instrument!: InstrumentType;
  @field('instrument_id') instrumentId!: string | null;
  @field('brand') brand!: string;
  @field('cut') cut!: string;
  @field('strength') strength!: string;
  @field('box') box!: string;
  @field('opened_on') openedOn!: string;
  @field('routine_id') routineId!: string | null;
  @field('is_break_in_skipped') isBreakInSkipped!: boolean;
  @field('retired_on') retiredOn!: string | null;
  @field('retire_reason') retireReason!: RetireReason | null;
  @field('notes') notes!: string;
  @field('created_at') createdAt!: number;
}

class RoutineModel extends SyncedModel implements RecordFields<Routine> {
  static table = 'routines';

  @field('name') name!: string;
  @json('steps', identity) steps!: RoutineStep[];
}

class InstrumentModel extends SyncedModel implements RecordFields<Instrument> {
  static table = 'instruments';

  @field('name') name!: string;
  @field('type') type!: InstrumentType;
}

class MouthpieceModel extends SyncedModel implements RecordFields<Mouthpiece> {
  static table = 'mouthpieces';

  @field('name') name!: string;
  @field('instrument_id') instrumentId!: string;
}

class SessionModel extends ReedChildModel implements RecordFields<Session> {
  static table = 'sessions';

  @field('instrument_id') instrumentId!: string;
  @field('mouthpiece_id') mouthpieceId!: string | null;
  @field('started_at') startedAt!: number;
  @field('ended_at') endedAt!: number | null;
  @field('duration_sec') durationSec!: number;
  @field('local_date') localDate!: string;
  @field('is_break_in') isBreakIn!: boolean;
  @field('routine_id') routineId!: string | null;
  @field('step_index') stepIndex!: number | null;
  @field('step_count') stepCount!: number | null;
  @field('target_duration_sec') targetDurationSec!: number | null;
  @field('rating') rating!: number | null;
  @field('notes') notes!: string;
}

class RecordingModel extends ReedChildModel implements RecordFields<Recording> {
  static table = 'recordings';
  static associations: Associations = {
    ...ReedChildModel.associations,
    sessions: { type: 'belongs_to', key: 'session_id' },
  };

  @field('session_id') sessionId!: string;
  @field('recorded_at') recordedAt!: number;
  @field('duration_sec') durationSec!: number;
  @field('size_bytes') sizeBytes!: number;
  @json('waveform', identity) waveform!: number[];
  @field('loudness_db') loudnessDb!: number;
  @field('remote_path') remotePath!: string | null;
}

class AdjustmentModel
  extends ReedChildModel
  implements RecordFields<Adjustment>
{
  static table = 'adjustments';

  @field('type') type!: AdjustmentType;
  @field('adjusted_at') adjustedAt!: number;
  @field('local_date') localDate!: string;
  @field('notes') notes!: string;
}

class SettingsModel extends SyncedModel implements Settings {
  static table = 'settings';

  @field('theme') theme!: Settings['theme'];
  @field('accent') accent!: Settings['accent'];
  @field('timer_style') timerStyle!: Settings['timerStyle'];
  @field('retire_min_rating') retireMinRating!: number;
  @field('retire_window') retireWindow!: number;
  @field('retire_max_hours') retireMaxHours!: number | null;
}

export const modelClasses = [
  ReedModel,
  RoutineModel,
  InstrumentModel,
  MouthpieceModel,
  SessionModel,
  RecordingModel,
  AdjustmentModel,
  SettingsModel,
];
