import type { Database } from '@nozbe/watermelondb';

import type { Instrument, Mouthpiece, TableName } from '@domain/records';
import { compareLabels } from '@domain/text';

import { fetchRecordsIncludingDeleted } from './queries';

export const EQUIPMENT_TABLES: TableName[] = ['instruments', 'mouthpieces'];

export type Equipment = {
  /** What pickers offer, in name order. */
  instruments: Instrument[];
  mouthpieces: Mouthpiece[];
  /** Includes deleted equipment, which past sessions still show. */
  namesById: Map<string | null, string>;
};

const selectAvailable = <T extends Instrument | Mouthpiece>(items: T[]): T[] =>
  items
    .filter(item => !item.deleted)
    .sort((first, second) => compareLabels(first.name, second.name));

export const fetchEquipment = async (
  database: Database,
): Promise<Equipment> => {
  const [allInstruments, allMouthpieces] = await Promise.all([
    fetchRecordsIncludingDeleted(database, 'instruments'),
    fetchRecordsIncludingDeleted(database, 'mouthpieces'),
  ]);
  const instruments = selectAvailable(allInstruments);
  return {
    instruments,
    mouthpieces: selectAvailable(allMouthpieces).filter(({ instrumentId }) =>
      instruments.some(instrument => instrument.id === instrumentId),
    ),
    namesById: new Map(
      [...allInstruments, ...allMouthpieces].map(item => [item.id, item.name]),
    ),
  };
};
