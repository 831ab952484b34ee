import { useState, type ReactElement } from 'react';

import { useNavigation } from '@react-navigation/native';
import compact from 'lodash/compact';
import Ban from 'lucide-react-native/icons/ban';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Flag from 'lucide-react-native/icons/flag';
import LogIn from 'lucide-react-native/icons/log-in';
import Trash from 'lucide-react-native/icons/trash';

import type { Post } from '@api/generated/types.gen';
import { zReportReason } from '@api/generated/zod.gen';
import { ActionSheet, type MenuAction } from '@components/ActionSheet';
import { REPORT_REASON_LABELS } from '@components/community/messages';
import { getPostNoun } from '@components/community/posts';
import { useModeration } from '@components/community/useModeration';
import { useAppSelector } from '@hooks/useAppSelector';
import { selectProfile } from '@store/accountSlice';

import { usePostCommands } from './usePostCommands';

type PostMenuProps = {
  /** Null while the menu is closed. */
  post: Post | null;
  onClose: () => void;
};

export const PostMenu = ({
  post: menuPost,
  onClose,
}: PostMenuProps): ReactElement => {
  const navigation = useNavigation();
  const profile = useAppSelector(selectProfile);
  const { deletePost, reportPost, blockAuthor } = usePostCommands();
  const { hidePost, unhidePost } = useModeration();
  const [reportedPost, setReportedPost] = useState<Post | null>(null);

  const listActions = (post: Post): MenuAction[] => {
    const { id, authorId, authorDisplay, hidden } = post;
    const noun = getPostNoun(post);
    const isAuthor = profile?.id === authorId;
    const canReport = profile !== null && !isAuthor;

    return compact([
      !profile && {
        label: 'Sign in to report or block',
        icon: LogIn,
        onPress: () => navigation.navigate('SignInEmail'),
      },
      profile?.isModerator && {
        label: hidden ? `Unhide ${noun}` : `Hide ${noun}`,
        icon: hidden ? Eye : EyeOff,
        onPress: () => (hidden ? unhidePost(id) : hidePost(id)),
      },
      isAuthor && {
        label: `Delete ${noun}`,
        icon: Trash,
        isDestructive: true,
        onPress: () => deletePost(post),
      },
      canReport &&
        !hidden && {
          label: `Report ${noun}`,
          icon: Flag,
          onPress: () => setReportedPost(post),
        },
      canReport &&
        authorId !== null && {
          label: `Block ${authorDisplay}`,
          icon: Ban,
          isDestructive: true,
          onPress: () => blockAuthor(post, authorId),
        },
    ]);
  };

  const listReasons = (post: Post): MenuAction[] =>
    zReportReason.options.map(reason => ({
      label: REPORT_REASON_LABELS[reason],
      onPress: () => reportPost(post, reason),
    }));

  return (
    <>
      <ActionSheet
        isVisible={menuPost !== null}
        title={menuPost ? `Post by ${menuPost.authorDisplay}` : ''}
        actions={menuPost ? listActions(menuPost) : []}
        onClose={onClose}
      />
      <ActionSheet
        isVisible={reportedPost !== null}
        title="What’s wrong with it?"
        message="Your report goes to the moderators. The author won’t be told."
        actions={reportedPost ? listReasons(reportedPost) : []}
        onClose={() => setReportedPost(null)}
      />
    </>
  );
};
