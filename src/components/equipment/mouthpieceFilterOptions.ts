import type { Option } from '@components/option';
import type { Equipment } from '@database/equipment';

export const buildMouthpieceFilterOptions = ({
  mouthpieces,
  namesById,
}: Pick<Equipment, 'mouthpieces' | 'namesById'>): Option<string | null>[] => [
  { value: null, label: 'All mouthpieces' },
  ...mouthpieces.map(({ id, name, instrumentId }) => ({
    value: id,
    label: name,
    description: namesById.get(instrumentId),
  })),
];
