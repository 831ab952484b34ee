import type { AdjustmentType, InstrumentType, RetireReason } from './records';
import type { ReedStatus } from './reed';

export const INSTRUMENT_LABELS: Record<InstrumentType, string> = {
  clarinet: 'Clarinet',
  soprano_sax: 'Soprano sax',
  alto_sax: 'Alto sax',
  tenor_sax: 'Tenor sax',
  baritone_sax: 'Baritone sax',
  oboe: 'Oboe',
  bassoon: 'Bassoon',
  other: 'Other',
};

export const REED_STATUS_LABELS: Record<ReedStatus, string> = {
  breaking_in: 'Breaking in',
  active: 'Active',
  retired: 'Retired',
};

export const RETIRE_REASON_LABELS: Record<RetireReason, string> = {
  worn_out: 'Worn out',
  chipped: 'Chipped',
  warped: 'Warped',
  never_good: 'Never good',
  lost: 'Lost',
};

export const ADJUSTMENT_LABELS: Record<AdjustmentType, string> = {
  sanding: 'Sanding',
  scraping: 'Scraping',
  clipping: 'Clipping',
  wire: 'Wire work',
  other: 'Other',
};

export const getMouthpieceLabel = (type: InstrumentType): string =>
  type === 'bassoon' ? 'Bocal' : 'Mouthpiece';
