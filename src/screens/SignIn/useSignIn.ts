import { useNavigation } from '@react-navigation/native';
import { firstValueFrom, race, timer } from 'rxjs';

import type { RootNavigation } from '@/types/navigation';
import { useRuntime } from '@hooks/useRuntime';
import { preferencesChanged } from '@store/preferencesSlice';

import { useOwnerConflict } from './useOwnerConflict';

const SIGN_IN_ROUTES: string[] = ['SignInEmail', 'SignInCode'];

/** A restore that takes longer gets its own screen. */
const RESTORE_SCREEN_DELAY_MS = 700;

/** Returns a function that verifies a code, then leaves the sign-in screens. */
export const useSignIn = (email: string): ((code: string) => Promise<void>) => {
  const { account, store, sync } = useRuntime();
  const navigation = useNavigation<RootNavigation>();
  const resolveConflict = useOwnerConflict(email);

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
    if (result.status === 'ownerConflict' && !(await resolveConflict(result))) {
      result.cancelSignIn();
      navigation.goBack();
      return;
    }
    await firstValueFrom(
      race(sync.requestSync(), timer(RESTORE_SCREEN_DELAY_MS)),
    );
    closeSignInScreens();
  };
};
