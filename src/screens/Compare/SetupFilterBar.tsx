import type { ReactElement } from 'react';

import { ChipRow } from '@components/ChipRow';
import { buildMouthpieceFilterOptions } from '@components/equipment/mouthpieceFilterOptions';
import { FilterChip } from '@components/FilterChip';
import type { Equipment } from '@database/equipment';
import type { SetupFilters } from '@domain/comparison';
import type { Mouthpiece } from '@domain/records';

type SetupFilterBarProps = {
  equipment: Equipment;
  filters: SetupFilters;
  onChange: (filters: SetupFilters) => void;
};

export const SetupFilterBar = ({
  equipment: { instruments, mouthpieces, namesById },
  filters,
  onChange,
}: SetupFilterBarProps): ReactElement => {
  const getMouthpieces = (instrumentId: string | null): Mouthpiece[] =>
    mouthpieces.filter(
      mouthpiece =>
        instrumentId === null || mouthpiece.instrumentId === instrumentId,
    );

  const changeInstrument = (instrumentId: string | null): void => {
    const mouthpiece = getMouthpieces(instrumentId).find(
      ({ id }) => id === filters.mouthpieceId,
    );
    onChange({ instrumentId, mouthpieceId: mouthpiece?.id ?? null });
  };

  const offeredMouthpieces = getMouthpieces(filters.instrumentId);

  return (
    <ChipRow>
      <FilterChip
        label="Instrument"
        options={[
          { value: null, label: 'All instruments' },
          ...instruments.map(({ id, name }) => ({ value: id, label: name })),
        ]}
        value={filters.instrumentId}
        onChange={changeInstrument}
      />
      {offeredMouthpieces.length > 0 && (
        <FilterChip
          label="Mouthpiece"
          options={buildMouthpieceFilterOptions({
            mouthpieces: offeredMouthpieces,
            namesById,
          })}
          value={filters.mouthpieceId}
          onChange={mouthpieceId => onChange({ ...filters, mouthpieceId })}
        />
      )}
    </ChipRow>
  );
};
