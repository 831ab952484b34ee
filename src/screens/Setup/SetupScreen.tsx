import { useState, type ReactElement } from 'react';

import Music from 'lucide-react-native/icons/music';
import Plus from 'lucide-react-native/icons/plus';

import type { RootScreenProps } from '@/types/navigation';
import { Button } from '@components/Button';
import { EmptyState } from '@components/EmptyState';
import { InstrumentSheet } from '@components/equipment/InstrumentSheet';
import { QueryContent } from '@components/QueryContent';
import { Screen } from '@components/Screen';
import { useEquipment } from '@hooks/useEquipment';

import { InstrumentGroup } from './InstrumentGroup';

export const SetupScreen = ({
  navigation,
}: RootScreenProps<'Setup'>): ReactElement => {
  const equipmentQuery = useEquipment();
  const [isAdding, setIsAdding] = useState(false);

  return (
    <Screen
      title="Instruments & mouthpieces"
      onBack={navigation.goBack}
      footer={
        <Button
          icon={Plus}
          label="Add instrument"
          onPress={() => setIsAdding(true)}
        />
      }
    >
      <QueryContent query={equipmentQuery}>
        {({ instruments, mouthpieces }) =>
          instruments.length === 0 ? (
            <EmptyState
              icon={Music}
              title="No instruments yet"
              message="Add what you play, and see which reeds suit each instrument and mouthpiece."
            />
          ) : (
            instruments.map(instrument => (
              <InstrumentGroup
                key={instrument.id}
                instrument={instrument}
                mouthpieces={mouthpieces.filter(
                  ({ instrumentId }) => instrumentId === instrument.id,
                )}
              />
            ))
          )
        }
      </QueryContent>
      <InstrumentSheet
        isVisible={isAdding}
        onClose={() => setIsAdding(false)}
      />
    </Screen>
  );
};
