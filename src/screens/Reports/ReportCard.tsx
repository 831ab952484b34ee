import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useNavigation } from '@react-navigation/native';
import Flag from 'lucide-react-native/icons/flag';

import type { Theme } from '@/theme/theme';
import type { ReportedPost } from '@api/generated/types.gen';
import { Button } from '@components/Button';
import { Card } from '@components/Card';
import { REPORT_REASON_LABELS } from '@components/community/messages';
import { PostContent } from '@components/community/PostContent';
import { getPostNoun } from '@components/community/posts';
import { useModeration } from '@components/community/useModeration';
import { Divider } from '@components/Divider';
import { IconCircle } from '@components/IconCircle';
import { ListRow } from '@components/ListRow';
import { useIsOffline } from '@hooks/useIsOffline';
import { useThemedStyles } from '@hooks/useTheme';
import { formatCount } from '@utils/formatNumber';
import { joinDetails } from '@utils/joinDetails';

type ReportCardProps = { report: ReportedPost };

export const ReportCard = ({ report }: ReportCardProps): ReactElement => {
  const { post, reasons, reportCount, threadTitle } = report;
  const styles = useThemedStyles(createStyles);
  const navigation = useNavigation();
  const isOffline = useIsOffline();
  const { hidePost, dismissReports } = useModeration();

  return (
    <Card isPadded={false} style={styles.card}>
      <ListRow
        leading={<IconCircle icon={Flag} variant="danger" size={36} />}
        title={joinDetails(
          ...reasons.map(reason => REPORT_REASON_LABELS[reason]),
        )}
        subtitle={`${formatCount(reportCount, 'report')} in “${threadTitle}”`}
        subtitleLineCount={2}
        hasChevron
        onPress={() =>
          navigation.navigate('Thread', { threadId: post.threadId })
        }
      />
      <Divider />
      <PostContent post={post} />
      <View style={styles.actions}>
        <Button
          variant="secondary"
          size="compact"
          label="Dismiss"
          isDisabled={isOffline}
          onPress={() => dismissReports(post.id)}
          style={styles.action}
        />
        <Button
          variant="danger"
          size="compact"
          label={`Hide ${getPostNoun(post)}`}
          isDisabled={isOffline}
          onPress={() => hidePost(post.id)}
          style={styles.action}
        />
      </View>
    </Card>
  );
};

const createStyles = ({ spacing }: Theme) =>
  StyleSheet.create({
    card: { marginBottom: spacing.md },
    actions: {
      flexDirection: 'row',
      gap: spacing.sm,
      paddingHorizontal: spacing.lg,
      paddingBottom: spacing.md,
    },
    action: { flex: 1 },
  });
