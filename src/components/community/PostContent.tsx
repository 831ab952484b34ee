import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Theme } from '@/theme/theme';
import type { Post } from '@api/generated/types.gen';
import { Badge } from '@components/Badge';
import { Typography } from '@components/Typography';
import { useThemedStyles } from '@hooks/useTheme';

import { Avatar } from './Avatar';
import { useTimeAgo } from './useTimeAgo';

type PostContentProps = {
  post: Post;
  /** An icon button at the end of the author's line. */
  action?: ReactElement;
};

export const PostContent = ({
  post,
  action,
}: PostContentProps): ReactElement => {
  const styles = useThemedStyles(createStyles);
  const timeAgo = useTimeAgo(post.createdAt);
  const textColor = post.hidden ? 'textSecondary' : 'text';

  return (
    <View style={styles.post}>
      <View style={styles.header}>
        <Avatar authorId={post.authorId} displayName={post.authorDisplay} />
        <View accessible style={styles.byline}>
          <Typography variant="value" numberOfLines={1}>
            {post.authorDisplay}
          </Typography>
          <Typography variant="caption" color="textSecondary">
            {timeAgo}
          </Typography>
        </View>
        {post.hidden && <Badge label="Hidden" tone="danger" />}
        {action && <View style={styles.action}>{action}</View>}
      </View>
      {post.title !== null && (
        <Typography
          selectable
          role="heading"
          variant="heading"
          color={textColor}
        >
          {post.title}
        </Typography>
      )}
      <Typography selectable variant="bodyLarge" color={textColor}>
        {post.body}
      </Typography>
    </View>
  );
};

const createStyles = ({ spacing }: Theme) =>
  StyleSheet.create({
    post: { gap: spacing.sm, padding: spacing.lg },
    header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
    byline: { flex: 1 },
    // The touch target extends into the padding.
    action: { margin: -spacing.sm },
  });
