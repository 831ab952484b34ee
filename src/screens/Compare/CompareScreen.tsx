import { useState, type ReactElement } from 'react';

import { useNavigation } from '@react-navigation/native';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';

import { EmptyState } from '@components/EmptyState';
import { IconButton } from '@components/IconButton';
import { Notice } from '@components/Notice';
import { QueryContent } from '@components/QueryContent';
import { ReedPickerSheet } from '@components/reed/ReedPickerSheet';
import { Screen } from '@components/Screen';
import { MAX_COMPARED_REEDS, MIN_COMPARED_REEDS } from '@domain/comparison';

import { ComparisonContent } from './ComparisonContent';
import { useComparison, type ComparisonData } from './useComparison';

export const CompareScreen = (): ReactElement => {
  const navigation = useNavigation();
  const { query, selectedIds, toggleReed } = useComparison();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const openPicker = (): void => setIsPickerOpen(true);
  const isFull = selectedIds.length === MAX_COMPARED_REEDS;
  const hasComparison =
    query.status === 'ready' &&
    query.data.totalReedCount >= MIN_COMPARED_REEDS &&
    selectedIds.length > 0;

  const renderContent = ({
    reeds,
    totalReedCount,
    equipment,
  }: ComparisonData): ReactElement => {
    if (totalReedCount < MIN_COMPARED_REEDS) {
      return (
        <EmptyState
          title="It takes two reeds to compare"
          message={`Add ${totalReedCount === 0 ? 'two' : 'one more'}, rate a few sessions, and see which plays best.`}
          action={{
            label: 'Add a reed',
            icon: Plus,
            onPress: () => navigation.navigate('ReedEditor'),
          }}
        />
      );
    }
    if (reeds.length === 0) {
      return (
        <EmptyState
          title="Which reed plays best?"
          message="Choose two to four reeds to see their ratings, time and recordings side by side."
          action={{ label: 'Choose reeds', onPress: openPicker }}
        />
      );
    }
    return (
      <>
        {reeds.length < MIN_COMPARED_REEDS && (
          <Notice
            message={`Choose another reed to compare with ${reeds[0].label}.`}
            action={{ label: 'Choose reeds', onPress: openPicker }}
          />
        )}
        <ComparisonContent
          reeds={reeds}
          equipment={equipment}
          onRemoveReed={toggleReed}
        />
      </>
    );
  };

  return (
    <Screen
      variant="tab"
      title="Compare"
      actions={
        hasComparison && (
          <IconButton
            icon={isFull ? Pencil : Plus}
            label="Change reeds"
            onPress={openPicker}
          />
        )
      }
    >
      <QueryContent query={query} errorTitle="Your comparison didn’t load">
        {renderContent}
      </QueryContent>
      <ReedPickerSheet
        isVisible={isPickerOpen}
        title="Reeds to compare"
        message={
          isFull ? 'That’s four. Untick one to swap it.' : 'Choose two to four.'
        }
        selectedIds={selectedIds}
        maxSelectionCount={MAX_COMPARED_REEDS}
        onSelect={reed => toggleReed(reed.id)}
        onClose={() => setIsPickerOpen(false)}
      />
    </Screen>
  );
};
