import { fetchEquipment } from '@database/equipment';

import { createTestDatabase } from '../support/database';
import { buildInstrument, buildMouthpiece } from '../support/records';

const instrument = buildInstrument({ deleted: true });

const fetchAfterDeletion = async () =>
  fetchEquipment(
    await createTestDatabase({
      instruments: [instrument],
      mouthpieces: [buildMouthpiece({ instrumentId: instrument.id })],
    }),
  );

it('offers neither a deleted instrument nor its mouthpieces', async () => {
  expect(await fetchAfterDeletion()).toMatchObject({
    instruments: [],
    mouthpieces: [],
  });
});

it('keeps the name of a deleted instrument for past sessions', async () => {
  const { namesById } = await fetchAfterDeletion();

  expect(namesById.get(instrument.id)).toBe(instrument.name);
});
