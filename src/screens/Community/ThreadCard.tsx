import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useNavigation } from '@react-navigation/native';
import MessageCircle from 'lucide-react-native/icons/message-circle';

import type { Theme } from '@/theme/theme';
import type { Thread } from '@api/generated/types.gen';
import { Badge } from '@components/Badge';
import { Card } from '@components/Card';
import { Avatar } from '@components/community/Avatar';
import { useTimeAgo } from '@components/community/useTimeAgo';
import { Icon } from '@components/Icon';
import { Typography } from '@components/Typography';
import { useThemedStyles } from '@hooks/useTheme';
import { formatCount, formatInteger } from '@utils/formatNumber';
import { joinDetails } from '@utils/joinDetails';

type ThreadCardProps = { thread: Thread };

export const ThreadCard = ({ thread }: ThreadCardProps): ReactElement => {
  const styles = useThemedStyles(createStyles);
  const navigation = useNavigation();
  const timeAgo = useTimeAgo(thread.lastActivityAt);
  const preview = thread.preview.replace(/\s+/g, ' ');

  return (
    <Card
      accessibilityLabel={joinDetails(
        thread.title,
        thread.hidden && 'Hidden',
        thread.authorDisplay,
        timeAgo,
        formatCount(thread.replyCount, 'reply', 'replies'),
        preview,
      )}
      onPress={() => navigation.navigate('Thread', { threadId: thread.id })}
      style={styles.card}
    >
      <Typography
        variant="rowTitle"
        color={thread.hidden ? 'textSecondary' : 'text'}
        numberOfLines={3}
      >
        {thread.title}
      </Typography>
      <Typography color="textSecondary" numberOfLines={2}>
        {preview}
      </Typography>
      <View style={styles.footer}>
        <Avatar
          size="compact"
          authorId={thread.authorId}
          displayName={thread.authorDisplay}
        />
        <View style={styles.byline}>
          <Typography
            variant="caption"
            color="textSecondary"
            numberOfLines={1}
            style={styles.author}
          >
            {thread.authorDisplay}
          </Typography>
          <Typography variant="caption" color="textSecondary">
            {`· ${timeAgo}`}
          </Typography>
        </View>
        {thread.hidden && <Badge label="Hidden" tone="danger" />}
        <View style={styles.replyCount}>
          <Icon icon={MessageCircle} color="textSecondary" size={16} />
          <Typography variant="caption" color="textSecondary">
            {formatInteger(thread.replyCount)}
          </Typography>
        </View>
      </View>
    </Card>
  );
};

const createStyles = ({ spacing }: Theme) =>
  StyleSheet.create({
    card: { gap: spacing.xs, marginBottom: spacing.md },
    footer: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.sm,
      marginTop: spacing.sm,
    },
    byline: { flex: 1, flexDirection: 'row', gap: spacing.xs },
    author: { flexShrink: 1 },
    replyCount: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  });
