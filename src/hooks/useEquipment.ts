import {
  EQUIPMENT_TABLES,
  fetchEquipment,
  type Equipment,
} from '@database/equipment';

import { useLiveQuery, type QueryState } from './useLiveQuery';

export const useEquipment = (): QueryState<Equipment> =>
  useLiveQuery(EQUIPMENT_TABLES, fetchEquipment);
