import type { ReactElement } from 'react';

import { useNavigation } from '@react-navigation/native';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';

import { Button } from '@components/Button';
import { Card } from '@components/Card';
import { EmptyState } from '@components/EmptyState';
import { Typography } from '@components/Typography';
import type { ReedRecord } from '@domain/records';

type NotesTabProps = { reed: ReedRecord };

export const NotesTab = ({ reed }: NotesTabProps): ReactElement => {
  const navigation = useNavigation();
  const openEditor = (): void =>
    navigation.navigate('ReedEditor', { reedId: reed.id });

  if (reed.notes === '') {
    return (
      <EmptyState
        size="compact"
        icon={NotebookPen}
        title="No notes yet"
        message="Jot down how the cane looks, or what you’re saving it for."
        action={{ label: 'Add notes', onPress: openEditor }}
      />
    );
  }

  return (
    <>
      <Card>
        <Typography selectable>{reed.notes}</Typography>
      </Card>
      <Button
        variant="text"
        size="compact"
        label="Edit notes"
        onPress={openEditor}
      />
    </>
  );
};
