import type { ReactElement } from 'react';

import { useNavigation } from '@react-navigation/native';
import uniqBy from 'lodash/uniqBy';

import { ChipScroller } from '@components/ChipScroller';
import { buildMouthpieceFilterOptions } from '@components/equipment/mouthpieceFilterOptions';
import { FilterChip } from '@components/FilterChip';
import type { Option } from '@components/option';
import type { Equipment } from '@database/equipment';
import { INSTRUMENT_LABELS, REED_STATUS_LABELS } from '@domain/labels';
import {
  INSTRUMENT_TYPES,
  type InstrumentType,
  type ReedRecord,
} from '@domain/records';
import { REED_STATUSES, type ReedStatus } from '@domain/reed';
import type { ReedFilters } from '@domain/reedFilters';
import { getInstrumentKey } from '@domain/rotation';

const STATUS_OPTIONS: Option<ReedStatus | null>[] = [
  { value: null, label: 'Any status' },
  ...REED_STATUSES.map(value => ({ value, label: REED_STATUS_LABELS[value] })),
];

/** Offers `type` if the player has it, and each of its rotations if several. */
const buildInstrumentOptions = (
  type: InstrumentType,
  reeds: ReedRecord[],
  { instruments, namesById }: Equipment,
  selectedValue: string | null,
): Option<string>[] => {
  const label = INSTRUMENT_LABELS[type];
  const rotationOptions = uniqBy(
    reeds.filter(reed => reed.instrument === type),
    getInstrumentKey,
  ).map(reed => ({
    value: getInstrumentKey(reed),
    label: namesById.get(reed.instrumentId) ?? `${label}, the rest`,
    description: reed.instrumentId
      ? 'Reeds kept for this instrument'
      : 'Reeds not kept for one instrument',
  }));
  const isOffered =
    type === selectedValue ||
    rotationOptions.length > 0 ||
    instruments.some(instrument => instrument.type === type);
  return [
    ...(isOffered ? [{ value: type, label }] : []),
    ...rotationOptions.filter(
      ({ value }) => rotationOptions.length > 1 || value === selectedValue,
    ),
  ];
};

type ReedFilterBarProps = {
  reeds: ReedRecord[];
  equipment: Equipment;
  filters: ReedFilters;
  onChange: (filters: ReedFilters) => void;
};

export const ReedFilterBar = ({
  reeds,
  equipment,
  filters,
  onChange,
}: ReedFilterBarProps): ReactElement => {
  const navigation = useNavigation();
  const instrumentOptions = INSTRUMENT_TYPES.flatMap(type =>
    buildInstrumentOptions(type, reeds, equipment, filters.instrument),
  );

  return (
    <ChipScroller>
      <FilterChip
        label="Instrument"
        options={[
          { value: null, label: 'All instruments' },
          ...instrumentOptions,
        ]}
        value={filters.instrument}
        onChange={instrument => onChange({ ...filters, instrument })}
      />
      <FilterChip
        label="Mouthpiece"
        options={buildMouthpieceFilterOptions(equipment)}
        value={filters.mouthpieceId}
        addAction={
          equipment.mouthpieces.length === 0
            ? {
                label: 'Add a mouthpiece',
                onPress: () => navigation.navigate('Setup'),
              }
            : undefined
        }
        onChange={mouthpieceId => onChange({ ...filters, mouthpieceId })}
      />
      <FilterChip
        label="Status"
        options={STATUS_OPTIONS}
        value={filters.status}
        onChange={status => onChange({ ...filters, status })}
      />
    </ChipScroller>
  );
};
