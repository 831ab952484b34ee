import type { Equipment } from '@database/equipment';
import { useEquipment } from '@hooks/useEquipment';

/** Undefined until the instruments and mouthpieces have loaded. */
export const useEquipmentNames = (): Equipment['namesById'] | undefined => {
  const query = useEquipment();
  return query.status === 'ready' ? query.data.namesById : undefined;
};
