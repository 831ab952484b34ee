import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useNavigation } from '@react-navigation/native';
import Slice from 'lucide-react-native/icons/slice';

import { IconCircle } from '@components/IconCircle';
import { ListRow } from '@components/ListRow';
import { Typography } from '@components/Typography';
import type { AdjustmentEffect } from '@domain/adjustment';
import { ADJUSTMENT_LABELS } from '@domain/labels';
import type { Adjustment, LocalDate } from '@domain/records';
import { formatDay } from '@utils/formatDate';
import { formatRating } from '@utils/formatNumber';
import { joinDetails } from '@utils/joinDetails';

type AdjustmentRowProps = {
  adjustment: Adjustment;
  effect: AdjustmentEffect;
  today: LocalDate;
};

export const AdjustmentRow = ({
  adjustment: { id, reedId, type, localDate, notes },
  effect: { ratingBefore, ratingAfter },
  today,
}: AdjustmentRowProps): ReactElement => {
  const navigation = useNavigation();

  const renderRating = (rating: number | null, label: string): ReactElement => (
    <Typography variant="caption" color="textSecondary" align="right">
      {label} <Typography variant="value">{formatRating(rating)}</Typography>
    </Typography>
  );

  return (
    <ListRow
      leading={<IconCircle icon={Slice} variant="soft" />}
      title={type === 'other' ? 'Adjustment' : ADJUSTMENT_LABELS[type]}
      subtitle={joinDetails(formatDay(localDate, today), notes)}
      subtitleLineCount={2}
      value={
        (ratingBefore !== null || ratingAfter !== null) && (
          <View>
            {renderRating(ratingBefore, 'before')}
            {renderRating(ratingAfter, 'after')}
          </View>
        )
      }
      onPress={() =>
        navigation.navigate('AdjustmentEditor', { reedId, adjustmentId: id })
      }
    />
  );
};
