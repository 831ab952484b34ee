import { useState, type ReactElement } from 'react';

import Music from 'lucide-react-native/icons/music';
import Plus from 'lucide-react-native/icons/plus';

import { InstrumentSheet } from '@components/equipment/InstrumentSheet';
import { MouthpieceSheet } from '@components/equipment/MouthpieceSheet';
import { IconCircle } from '@components/IconCircle';
import { ListGroup } from '@components/ListGroup';
import { ListRow } from '@components/ListRow';
import { getMouthpieceLabel, INSTRUMENT_LABELS } from '@domain/labels';
import type { Instrument, Mouthpiece } from '@domain/records';

type InstrumentGroupProps = {
  instrument: Instrument;
  mouthpieces: Mouthpiece[];
};

type OpenSheet = { name: 'instrument' | 'mouthpiece'; mouthpiece?: Mouthpiece };

export const InstrumentGroup = ({
  instrument,
  mouthpieces,
}: InstrumentGroupProps): ReactElement => {
  const [openSheet, setOpenSheet] = useState<OpenSheet | null>(null);
  const closeSheet = (): void => setOpenSheet(null);
  const typeLabel = INSTRUMENT_LABELS[instrument.type];
  const addLabel = `Add ${getMouthpieceLabel(instrument.type).toLowerCase()}`;

  return (
    <>
      <ListGroup>
        <ListRow
          leading={<IconCircle icon={Music} variant="soft" />}
          title={instrument.name}
          subtitle={instrument.name === typeLabel ? undefined : typeLabel}
          hasChevron
          onPress={() => setOpenSheet({ name: 'instrument' })}
        />
        {mouthpieces.map(mouthpiece => (
          <ListRow
            key={mouthpiece.id}
            title={mouthpiece.name}
            hasChevron
            onPress={() => setOpenSheet({ name: 'mouthpiece', mouthpiece })}
          />
        ))}
        <ListRow
          icon={Plus}
          tone="accent"
          title={addLabel}
          accessibilityLabel={`${addLabel} to ${instrument.name}`}
          onPress={() => setOpenSheet({ name: 'mouthpiece' })}
        />
      </ListGroup>
      <InstrumentSheet
        isVisible={openSheet?.name === 'instrument'}
        instrument={instrument}
        onClose={closeSheet}
      />
      <MouthpieceSheet
        isVisible={openSheet?.name === 'mouthpiece'}
        instrument={instrument}
        mouthpiece={openSheet?.mouthpiece}
        onClose={closeSheet}
      />
    </>
  );
};
