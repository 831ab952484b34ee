import type { ReactElement } from 'react';

import MessageCircle from 'lucide-react-native/icons/message-circle';

import type { Thread } from '@api/generated/types.gen';
import { EmptyState } from '@components/EmptyState';
import { SectionHeader } from '@components/SectionHeader';
import { formatInteger } from '@utils/formatNumber';

type RepliesHeaderProps = {
  thread: Thread;
  /** Unlike `thread.replyCount`, this includes a moderator's hidden replies. */
  hasReplies: boolean;
};

export const RepliesHeader = ({
  thread,
  hasReplies,
}: RepliesHeaderProps): ReactElement | null => {
  if (hasReplies) {
    return (
      <SectionHeader
        title="Replies"
        detail={formatInteger(thread.replyCount)}
      />
    );
  }
  if (thread.hidden) {
    return null;
  }
  return (
    <EmptyState
      size="compact"
      icon={MessageCircle}
      title="No replies yet"
      message="They’ll appear here as they arrive."
    />
  );
};
