import type { ReactElement } from 'react';

import Ellipsis from 'lucide-react-native/icons/ellipsis';

import type { Post } from '@api/generated/types.gen';
import { PostContent } from '@components/community/PostContent';
import { IconButton } from '@components/IconButton';
import { ListGroupItem } from '@components/ListGroupItem';
import { useIsOffline } from '@hooks/useIsOffline';

type PostRowProps = {
  post: Post;
  isFirst: boolean;
  isLast: boolean;
  onOpenMenu: () => void;
};

export const PostRow = ({
  post,
  onOpenMenu,
  ...groupProps
}: PostRowProps): ReactElement => {
  const isOffline = useIsOffline();

  return (
    <ListGroupItem {...groupProps}>
      <PostContent
        post={post}
        action={
          <IconButton
            variant="plain"
            icon={Ellipsis}
            label={`Options for post by ${post.authorDisplay}`}
            isDisabled={isOffline}
            onPress={onOpenMenu}
          />
        }
      />
    </ListGroupItem>
  );
};
