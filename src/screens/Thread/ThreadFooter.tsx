import type { ReactElement } from 'react';

import { useNavigation } from '@react-navigation/native';
import EyeOff from 'lucide-react-native/icons/eye-off';

import type { Post, Thread } from '@api/generated/types.gen';
import { Button } from '@components/Button';
import { Notice } from '@components/Notice';
import { useAppSelector } from '@hooks/useAppSelector';
import { useIsOffline } from '@hooks/useIsOffline';
import { selectIsSignedIn } from '@store/accountSlice';

import { ReplyBar } from './ReplyBar';

type ThreadFooterProps = { thread: Thread; onPosted: (post: Post) => void };

export const ThreadFooter = ({
  thread,
  onPosted,
}: ThreadFooterProps): ReactElement => {
  const navigation = useNavigation();
  const isSignedIn = useAppSelector(selectIsSignedIn);
  const isOffline = useIsOffline();

  if (thread.hidden) {
    return (
      <Notice
        icon={EyeOff}
        message="Only moderators can see this thread. Replies are off."
      />
    );
  }
  if (!isSignedIn) {
    return (
      <Button
        label="Sign in to reply"
        isDisabled={isOffline}
        onPress={() => navigation.navigate('SignInEmail')}
      />
    );
  }
  return <ReplyBar threadId={thread.id} onPosted={onPosted} />;
};
