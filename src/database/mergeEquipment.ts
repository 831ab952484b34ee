import { Q, type Database } from '@nozbe/watermelondb';

import { matchEquipment, type EquipmentSet } from '@domain/equipmentMerge';

import { fetchRecords } from './queries';
import { markDeleted, saveRecords } from './writes';

const fetchEquipmentSet = async (
  database: Database,
  syncStatus: 'created' | 'synced',
): Promise<EquipmentSet> => {
  const hasStatus = Q.where('_status', syncStatus);
  return {
    instruments: await fetchRecords(database, 'instruments', hasStatus),
    mouthpieces: await fetchRecords(database, 'mouthpieces', hasStatus),
  };
};

/**
 * Replaces equipment created on this device with the account's equivalent, so
 * that two "Clarinet" records do not split the statistics. Call it before the
 * device's first push, while no other device can refer to the replaced records.
 */
export const mergeEquipment = (database: Database): Promise<void> =>
  database.write(async () => {
    const local = await fetchEquipmentSet(database, 'created');
    const matchedIds = matchEquipment(
      local,
      await fetchEquipmentSet(database, 'synced'),
    );
    if (matchedIds.size === 0) {
      return;
    }

    const replaceId = <Id extends string | null>(id: Id): Id | string =>
      matchedIds.get(id) ?? id;
    const duplicates = local.instruments.filter(({ id }) => matchedIds.has(id));
    const usesDuplicate = Q.where(
      'instrument_id',
      Q.oneOf(duplicates.map(({ id }) => id)),
    );
    const [mouthpieces, reeds, sessions] = await Promise.all([
      fetchRecords(database, 'mouthpieces', usesDuplicate),
      fetchRecords(database, 'reeds', usesDuplicate),
      fetchRecords(database, 'sessions', usesDuplicate),
    ]);

    await saveRecords(database, {
      instruments: duplicates.map(markDeleted),
      mouthpieces: mouthpieces.map(mouthpiece => ({
        ...mouthpiece,
        instrumentId: replaceId(mouthpiece.instrumentId),
        deleted: matchedIds.has(mouthpiece.id),
      })),
      reeds: reeds.map(reed => ({
        ...reed,
        instrumentId: replaceId(reed.instrumentId),
      })),
      sessions: sessions.map(session => ({
        ...session,
        instrumentId: replaceId(session.instrumentId),
        mouthpieceId: replaceId(session.mouthpieceId),
      })),
    });
  });
