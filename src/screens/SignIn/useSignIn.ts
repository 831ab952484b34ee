import { useNavigation } from '@react-navigation/native';
import { firstValueFrom, race, timer } from 'rxjs';

import type { RootNavigation } from '@/types/navigation';
import { describePendingBackup } from '@components/account/describePendingBackup';
import { isFullyBackedUp } from '@domain/backup';
import { useConfirm } from '@hooks/useConfirm';
import { useRuntime } from '@hooks/useRuntime';
import type { OwnerConflict } from '@services/account/accountService';
import { preferencesChanged } from '@store/preferencesSlice';

const SIGN_IN_ROUTES: string[] = ['SignInEmail', 'SignInCode'];

/** A restore that takes longer gets its own screen. */
const RESTORE_SCREEN_DELAY_MS = 700;

const EXPORT_ADVICE = 'To keep a copy, export it from Settings first.';

const describeConflict = (
  { owner, pending }: OwnerConflict,
  email: string,
): string => {
  if (owner.email === email) {
    return `The journal on this phone belongs to an earlier account that no longer exists, so it has no backup. Signing in removes it. ${EXPORT_ADVICE}`;
  }
  const removalText = `The journal on this phone belongs to ${owner.email}. Signing in as ${email} removes it from this phone.`;
  return isFullyBackedUp(pending)
    ? `${removalText} ${EXPORT_ADVICE}`
    : `${removalText} Its backup is missing ${describePendingBackup(pending)}. ${EXPORT_ADVICE}`;
};

/** Returns a function that verifies a code, then leaves the sign-in screens. */
export const useSignIn = (email: string): ((code: string) => Promise<void>) => {
  const { account, store, sync } = useRuntime();
  const navigation = useNavigation<RootNavigation>();
  const confirm = useConfirm();

  const closeSignInScreens = (): void => {
    // The player may have gone back while the request ran.
    const { routes } = navigation.getState();
    const screenCount = routes.filter(({ name }) =>
      SIGN_IN_ROUTES.includes(name),
    ).length;
    if (screenCount > 0) {
      navigation.pop(screenCount);
    }

    if (store.getState().backup.isRestored) {
      store.dispatch(preferencesChanged({ hasCompletedWelcome: true }));
    } else {
      navigation.navigate('Restore');
    }
  };

  return async code => {
    const result = await account.signIn(email, code);
    if (result.status === 'ownerConflict') {
      const isConfirmed = await confirm({
        title: 'Replace this journal?',
        message: describeConflict(result, email),
        confirmLabel: 'Replace journal',
        cancelLabel: 'Keep this journal',
        isDestructive: true,
      });
      if (!isConfirmed) {
        result.cancelSignIn();
        navigation.goBack();
        return;
      }
      await result.replaceJournal();
    }
    await firstValueFrom(
      race(sync.requestSync(), timer(RESTORE_SCREEN_DELAY_MS)),
    );
    closeSignInScreens();
  };
};
