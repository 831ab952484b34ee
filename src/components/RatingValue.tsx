import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import Star from 'lucide-react-native/icons/star';

import { Icon } from '@components/Icon';
import { Typography } from '@components/Typography';
import { formatRating } from '@utils/formatNumber';

type RatingValueProps = {
  rating: number | null;
  /** Shows one session's rating as "4", where an average is "4.0". */
  isInteger?: boolean;
};

export const RatingValue = ({
  rating,
  isInteger = false,
}: RatingValueProps): ReactElement => {
  const isRated = rating !== null;
  const text = isRated && isInteger ? String(rating) : formatRating(rating);

  return (
    <View
      accessible
      role="img"
      aria-label={isRated ? `Rated ${text} out of 5` : 'Not rated'}
      style={styles.rating}
    >
      {isRated && <Icon icon={Star} color="highlight" size={14} isFilled />}
      <Typography variant="value" color={isRated ? 'text' : 'textSecondary'}>
        {text}
      </Typography>
    </View>
  );
};

const styles = StyleSheet.create({
  rating: { flexDirection: 'row', alignItems: 'center', gap: 3 },
});
