import { useState, type ReactElement } from 'react';

import NotebookPen from 'lucide-react-native/icons/notebook-pen';

import { Button } from '@components/Button';
import { Card } from '@components/Card';
import { EmptyState } from '@components/EmptyState';
import { Typography } from '@components/Typography';
import type { ReedRecord } from '@domain/records';

import { NotesSheet } from './NotesSheet';

type NotesTabProps = { reed: ReedRecord };

export const NotesTab = ({ reed }: NotesTabProps): ReactElement => {
  const [isEditing, setIsEditing] = useState(false);
  const openSheet = (): void => setIsEditing(true);

  return (
    <>
      {reed.notes === '' ? (
        <EmptyState
          size="compact"
          icon={NotebookPen}
          title="No notes yet"
          message="Jot down how the cane looks, or what you’re saving it for."
          action={{ label: 'Add notes', onPress: openSheet }}
        />
      ) : (
        <>
          <Card>
            <Typography selectable>{reed.notes}</Typography>
          </Card>
          <Button
            variant="text"
            size="compact"
            label="Edit notes"
            onPress={openSheet}
          />
        </>
      )}
      <NotesSheet
        reed={reed}
        isVisible={isEditing}
        onClose={() => setIsEditing(false)}
      />
    </>
  );
};
