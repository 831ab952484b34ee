import { useState, type ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, TextInput, View } from 'react-native';

import ArrowUp from 'lucide-react-native/icons/arrow-up';

import type { Theme } from '@/theme/theme';
import type { Post } from '@api/generated/types.gen';
import { DisplayNameSheet } from '@components/community/DisplayNameSheet';
import { usePostForm } from '@components/community/usePostForm';
import { Divider } from '@components/Divider';
import { FieldError } from '@components/FieldError';
import { IconButton } from '@components/IconButton';
import { createInputStyles } from '@components/inputStyles';
import { Typography } from '@components/Typography';
import { MAX_BODY_LENGTH } from '@domain/community';
import { countCodePoints } from '@domain/text';
import { useIsOffline } from '@hooks/useIsOffline';
import { useTextInputProps } from '@hooks/useTextInputProps';
import { useTheme, useThemedStyles } from '@hooks/useTheme';

/** The counter shows from this many code points. */
const COUNTER_THRESHOLD = MAX_BODY_LENGTH - 500;

type ReplyBarProps = { threadId: string; onPosted: (post: Post) => void };

export const ReplyBar = ({
  threadId,
  onPosted,
}: ReplyBarProps): ReactElement => {
  const { colors, sizes } = useTheme();
  const styles = useThemedStyles(createStyles);
  const inputStyles = useThemedStyles(createInputStyles);
  const themedProps = useTextInputProps();
  const isOffline = useIsOffline();
  const form = usePostForm(threadId, onPosted);
  const [isFocused, setIsFocused] = useState(false);
  const characterCount = countCodePoints(form.text.body);

  return (
    <>
      <View style={styles.divider}>
        <Divider />
      </View>
      <FieldError message={form.fieldErrors.body?.[0] ?? form.sendError} />
      <View style={styles.bar}>
        <View
          style={[
            inputStyles.box,
            styles.box,
            isFocused && inputStyles.focused,
          ]}
        >
          <TextInput
            multiline
            aria-label="Reply"
            placeholder="Write a reply"
            value={form.text.body}
            onChangeText={body => form.editText({ body })}
            onFocus={() => setIsFocused(true)}
            onBlur={() => setIsFocused(false)}
            style={[inputStyles.input, styles.input]}
            {...themedProps}
          />
        </View>
        {form.isSending ? (
          <ActivityIndicator
            aria-label="Sending reply"
            color={colors.accent}
            style={styles.spinner}
          />
        ) : (
          <IconButton
            variant="primary"
            size={sizes.touchTarget}
            icon={ArrowUp}
            label="Send reply"
            isDisabled={isOffline || form.text.body.trim() === ''}
            onPress={form.submit}
          />
        )}
      </View>
      {characterCount >= COUNTER_THRESHOLD && (
        <Typography
          variant="caption"
          color={characterCount > MAX_BODY_LENGTH ? 'danger' : 'textSecondary'}
          align="right"
        >
          {`${characterCount}/${MAX_BODY_LENGTH}`}
        </Typography>
      )}
      <DisplayNameSheet {...form.displayNameSheetProps} />
    </>
  );
};

const createStyles = ({ radius, sizes, spacing, typography }: Theme) =>
  StyleSheet.create({
    // Spans the top edge of the screen's footer.
    divider: { position: 'absolute', top: 0, left: 0, right: 0 },
    bar: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.sm },
    box: { flex: 1, borderRadius: radius.sheet },
    input: {
      minHeight: 0,
      // Longer text scrolls, so that posts stay visible above the keyboard.
      maxHeight: 134,
      paddingHorizontal: spacing.lg,
      paddingTop: spacing.md,
      paddingBottom: spacing.md,
      lineHeight: typography.bodyLarge.lineHeight,
    },
    spinner: { width: sizes.touchTarget, height: sizes.touchTarget },
  });
