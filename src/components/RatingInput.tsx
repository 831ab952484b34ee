import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import Star from 'lucide-react-native/icons/star';

import type { Theme } from '@/theme/theme';
import { FieldError } from '@components/FieldError';
import { Icon } from '@components/Icon';
import { PressableOpacity } from '@components/PressableOpacity';
import { Typography } from '@components/Typography';
import { useRuntime } from '@hooks/useRuntime';
import { useThemedStyles } from '@hooks/useTheme';

const RATING_WORDS = ['Unplayable', 'Poor', 'Fair', 'Good', 'Excellent'];

type RatingInputProps = {
  /** A whole number from 1 to 5, or null before a star is chosen. */
  value: number | null;
  onChange: (rating: number) => void;
  error?: string | null;
};

export const RatingInput = ({
  value,
  onChange,
  error,
}: RatingInputProps): ReactElement => {
  const styles = useThemedStyles(createStyles);
  const { haptics } = useRuntime().services;

  const selectRating = (rating: number): void => {
    haptics.triggerFeedback('selection');
    onChange(rating);
  };

  return (
    <View style={styles.input}>
      <View role="radiogroup" aria-label="Rating" style={styles.stars}>
        {RATING_WORDS.map((word, index) => {
          const rating = index + 1;
          return (
            <PressableOpacity
              key={rating}
              role="radio"
              aria-label={rating === 1 ? '1 star' : `${rating} stars`}
              accessibilityHint={word}
              aria-checked={rating === value}
              onPress={() => selectRating(rating)}
              style={styles.star}
            >
              <Icon
                icon={Star}
                color={rating <= (value ?? 0) ? 'highlight' : 'inactive'}
                size={46}
                isFilled
              />
            </PressableOpacity>
          );
        })}
      </View>
      {error ? (
        <FieldError message={error} />
      ) : (
        <Typography
          variant={value ? 'rowTitle' : 'body'}
          color={value ? 'text' : 'textSecondary'}
        >
          {value ? RATING_WORDS[value - 1] : 'Tap a star'}
        </Typography>
      )}
    </View>
  );
};

const createStyles = ({ spacing }: Theme) =>
  StyleSheet.create({
    input: { alignItems: 'center', gap: spacing.xs },
    stars: { flexDirection: 'row', maxWidth: '100%' },
    star: { width: 56, height: 56, flexShrink: 1, alignItems: 'center' },
  });
