import type { Option } from '@components/option';
import { INSTRUMENT_LABELS } from '@domain/labels';
import { INSTRUMENT_TYPES, type InstrumentType } from '@domain/records';

export const INSTRUMENT_TYPE_OPTIONS: Option<InstrumentType>[] =
  INSTRUMENT_TYPES.map(value => ({ value, label: INSTRUMENT_LABELS[value] }));
