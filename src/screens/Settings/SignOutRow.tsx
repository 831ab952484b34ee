import { useState, type ReactElement } from 'react';

import LogOut from 'lucide-react-native/icons/log-out';

import { BottomSheet } from '@components/BottomSheet';
import { Button } from '@components/Button';
import { ListRow } from '@components/ListRow';
import {
  describePendingBackup,
  hasPendingUploads,
  type PendingBackup,
} from '@domain/backup';
import { useAppSelector } from '@hooks/useAppSelector';

import { useSignOut } from './useSignOut';

const SIGNED_IN_MESSAGE =
  'Your journal and recordings are backed up first, then removed from this phone. Sign in again to get them back.';
const SIGN_IN_REQUIRED_MESSAGE =
  'Your journal and recordings will be removed from this phone. Reedwell can’t check your backup unless you sign in again first.';

const describeSignOutLoss = (pending: PendingBackup): string => {
  const warning = `If you sign out now, you lose ${describePendingBackup(pending)} for good.`;
  return pending.hasRunningSession
    ? `${warning} Stop the session first to keep it.`
    : warning;
};

/** For a journal that belongs to an account. */
export const SignOutRow = (): ReactElement => {
  const { owner, profile } = useAppSelector(state => state.account);
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const { pending, signOut, forceSignOut, cancelSignOut } = useSignOut();

  const closeSheet = (): void => {
    cancelSignOut();
    setIsSheetVisible(false);
  };

  const sheetContent = pending
    ? {
        title: 'Not everything is backed up',
        message: describeSignOutLoss(pending),
        footer: (
          <>
            <Button
              variant="dangerText"
              label="Sign out anyway"
              isBusy={forceSignOut.isRunning}
              onPress={forceSignOut.run}
            />
            {/* A late or double tap on the previous buttons hits these two. */}
            <Button
              variant="secondary"
              label="Try again"
              isBusy={signOut.isRunning}
              isDisabled={!profile || !hasPendingUploads(pending)}
              onPress={signOut.run}
            />
            <Button
              label={profile ? 'Stay signed in' : 'Keep my journal'}
              onPress={closeSheet}
            />
          </>
        ),
      }
    : {
        title: 'Sign out?',
        message: profile ? SIGNED_IN_MESSAGE : SIGN_IN_REQUIRED_MESSAGE,
        footer: (
          <>
            <Button
              label={profile ? 'Back up and sign out' : 'Remove and sign out'}
              isBusy={signOut.isRunning}
              onPress={signOut.run}
            />
            <Button variant="secondary" label="Cancel" onPress={closeSheet} />
          </>
        ),
      };

  return (
    <>
      <ListRow
        icon={LogOut}
        title="Sign out"
        subtitle={owner?.email}
        isTitleBold={false}
        onPress={() => setIsSheetVisible(true)}
      />
      <BottomSheet
        isVisible={isSheetVisible}
        onClose={closeSheet}
        {...sheetContent}
      />
    </>
  );
};
