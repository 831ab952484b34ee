import type { ReactElement } from 'react';

import MessagesSquare from 'lucide-react-native/icons/messages-square';

import type { RootScreenProps } from '@/types/navigation';
import { EmptyState } from '@components/EmptyState';
import { Screen } from '@components/Screen';
import { useAppSelector } from '@hooks/useAppSelector';
import { selectIsSignedIn } from '@store/accountSlice';

import { ThreadForm } from './ThreadForm';

export const ThreadComposerScreen = ({
  navigation,
}: RootScreenProps<'ThreadComposer'>): ReactElement => {
  const isSignedIn = useAppSelector(selectIsSignedIn);

  if (isSignedIn) {
    return <ThreadForm />;
  }
  return (
    <Screen title="New thread" backIcon="close" onBack={navigation.goBack}>
      <EmptyState
        icon={MessagesSquare}
        title="Sign in to post"
        message="To ask a question or share a tip, all you need is an email address."
        action={{
          label: 'Sign in',
          onPress: () => navigation.navigate('SignInEmail'),
        }}
      />
    </Screen>
  );
};
