import { useState, type ReactElement } from 'react';

import Trash from 'lucide-react-native/icons/trash';

import { BottomSheet } from '@components/BottomSheet';
import { Button } from '@components/Button';
import { CheckboxRow } from '@components/CheckboxRow';
import { ListGroup } from '@components/ListGroup';
import { ListRow } from '@components/ListRow';
import { useAction } from '@hooks/useAction';
import { useRuntime } from '@hooks/useRuntime';
import { useToast } from '@hooks/useToast';

/** For a signed-in player. */
export const DeleteAccountRow = (): ReactElement => {
  const { account } = useRuntime();
  const showToast = useToast();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const [isAcknowledged, setIsAcknowledged] = useState(false);

  const closeSheet = (): void => {
    setIsSheetVisible(false);
    setIsAcknowledged(false);
  };

  const deletion = useAction(async () => {
    await account.deleteAccount().finally(closeSheet);
    showToast('Your account has been deleted.');
  }, 'Couldn’t delete your account. Check your connection and try again.');

  return (
    <>
      <ListRow
        icon={Trash}
        tone="danger"
        title="Delete account"
        onPress={() => setIsSheetVisible(true)}
      />
      <BottomSheet
        isVisible={isSheetVisible}
        title="Delete your account?"
        message="Your journal and recordings will be deleted from your backup and this phone. Your posts will stay, under “Deleted player”."
        onClose={closeSheet}
        footer={
          <>
            <Button
              variant="danger"
              label="Delete my account"
              isDisabled={!isAcknowledged}
              isBusy={deletion.isRunning}
              onPress={deletion.run}
            />
            <Button
              variant="secondary"
              label="Cancel"
              isDisabled={deletion.isRunning}
              onPress={closeSheet}
            />
          </>
        }
      >
        <ListGroup>
          <CheckboxRow
            title="I understand this can’t be undone"
            value={isAcknowledged}
            onChange={setIsAcknowledged}
          />
        </ListGroup>
      </BottomSheet>
    </>
  );
};
