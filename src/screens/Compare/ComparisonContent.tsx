import { useState, type ReactElement } from 'react';

import SearchX from 'lucide-react-native/icons/search-x';

import { EmptyState } from '@components/EmptyState';
import type { Equipment } from '@database/equipment';
import {
  buildComparedReed,
  NO_SETUP_FILTERS,
  type SetupFilters,
} from '@domain/comparison';
import type { Reed } from '@domain/reed';

import { ComparisonChart } from './ComparisonChart';
import { ComparisonTable } from './ComparisonTable';
import { SetupFilterBar } from './SetupFilterBar';

/** Clears each filter whose instrument or mouthpiece has since been deleted. */
const resolveFilters = (
  { instrumentId, mouthpieceId }: SetupFilters,
  { instruments, mouthpieces }: Equipment,
): SetupFilters => ({
  instrumentId: instruments.find(({ id }) => id === instrumentId)?.id ?? null,
  mouthpieceId: mouthpieces.find(({ id }) => id === mouthpieceId)?.id ?? null,
});

type ComparisonContentProps = {
  reeds: Reed[];
  equipment: Equipment;
  onRemoveReed: (reedId: string) => void;
};

export const ComparisonContent = ({
  reeds,
  equipment,
  onRemoveReed,
}: ComparisonContentProps): ReactElement => {
  const [selectedFilters, setSelectedFilters] = useState(NO_SETUP_FILTERS);
  const filters = resolveFilters(selectedFilters, equipment);
  const comparedReeds = reeds.map(reed => buildComparedReed(reed, filters));
  const hasSessions = reeds.some(reed => reed.sessionCount > 0);
  const hasMatches = comparedReeds.some(reed => reed.sessionCount > 0);

  return (
    <>
      {hasSessions && (
        <SetupFilterBar
          equipment={equipment}
          filters={filters}
          onChange={setSelectedFilters}
        />
      )}
      {hasSessions && !hasMatches ? (
        <EmptyState
          icon={SearchX}
          title="No sessions match"
          message="None of these reeds has been played on that instrument or mouthpiece."
          action={{
            label: 'Clear filters',
            onPress: () => setSelectedFilters(NO_SETUP_FILTERS),
          }}
        />
      ) : (
        <>
          <ComparisonChart reeds={comparedReeds} />
          <ComparisonTable reeds={comparedReeds} onRemoveReed={onRemoveReed} />
        </>
      )}
    </>
  );
};
