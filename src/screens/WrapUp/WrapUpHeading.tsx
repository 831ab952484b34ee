import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import Pencil from 'lucide-react-native/icons/pencil';

import type { Theme } from '@/theme/theme';
import { Icon } from '@components/Icon';
import { PressableOpacity } from '@components/PressableOpacity';
import { Typography } from '@components/Typography';
import type { SessionWithReed } from '@database/sessionContext';
import { useThemedStyles } from '@hooks/useTheme';
import { formatExactDuration } from '@utils/formatDuration';
import { joinDetails } from '@utils/joinDetails';

import { DurationSheet } from './DurationSheet';

/** Names the session, and offers to correct its duration. */
export const WrapUpHeading = ({
  session,
  reed,
}: SessionWithReed): ReactElement => {
  const styles = useThemedStyles(createStyles);
  const [isEditing, setIsEditing] = useState(false);
  const summary = joinDetails(
    reed.label,
    formatExactDuration(session.durationSec),
  );

  return (
    <View style={styles.heading}>
      <Typography role="heading" variant="title" align="center">
        How did it play?
      </Typography>
      <PressableOpacity
        aria-label={`${summary}. Correct duration`}
        onPress={() => setIsEditing(true)}
        style={styles.summary}
      >
        <Typography color="textSecondary" align="center" style={styles.text}>
          {summary}
        </Typography>
        <Icon icon={Pencil} color="accent" size={16} />
      </PressableOpacity>
      <DurationSheet
        isVisible={isEditing}
        session={session}
        onClose={() => setIsEditing(false)}
      />
    </View>
  );
};

const createStyles = ({ spacing }: Theme) =>
  StyleSheet.create({
    heading: { marginTop: spacing.md, marginBottom: -spacing.md },
    summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
    text: { flexShrink: 1 },
  });
