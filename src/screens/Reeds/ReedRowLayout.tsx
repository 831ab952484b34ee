import type { ReactElement, ReactNode } from 'react';

import { useNavigation } from '@react-navigation/native';
import Pencil from 'lucide-react-native/icons/pencil';

import type { MenuAction } from '@components/ActionSheet';
import { ListRow } from '@components/ListRow';
import { RatingValue } from '@components/RatingValue';
import { ReedIllustration } from '@components/ReedIllustration';
import { SwipeableRow } from '@components/SwipeableRow';
import { INSTRUMENT_LABELS } from '@domain/labels';
import type { ReedRecord } from '@domain/records';
import type { SessionStatistics } from '@domain/statistics';
import { formatCount } from '@utils/formatNumber';
import { joinDetails } from '@utils/joinDetails';
import { preventLineBreaks } from '@utils/preventLineBreaks';

type ReedRowLayoutProps = {
  record: ReedRecord;
  /** Null while loading. */
  statistics: SessionStatistics | null;
  /** The name of the instrument that the reed is assigned to. */
  instrumentName: string | undefined;
  usageRatio: number;
  /** The swipe action that follows Edit. */
  statusAction: MenuAction;
  badge: ReactNode;
  trailing?: ReactNode;
};

export const ReedRowLayout = ({
  record,
  statistics,
  instrumentName = INSTRUMENT_LABELS[record.instrument],
  usageRatio,
  statusAction,
  ...rowProps
}: ReedRowLayoutProps): ReactElement => {
  const navigation = useNavigation();
  const reedId = record.id;
  const editAction: MenuAction = {
    label: 'Edit',
    icon: Pencil,
    onPress: () => navigation.navigate('ReedEditor', { reedId }),
  };

  return (
    <SwipeableRow itemId={reedId} actions={[editAction, statusAction]}>
      <ListRow
        title={record.label}
        subtitle={joinDetails(
          instrumentName,
          record.strength,
          statistics &&
            preventLineBreaks(formatCount(statistics.sessionCount, 'session')),
        )}
        leading={
          <ReedIllustration
            instrument={record.instrument}
            usageRatio={usageRatio}
          />
        }
        value={statistics && <RatingValue rating={statistics.averageRating} />}
        onPress={() => navigation.navigate('ReedDetail', { reedId })}
        {...rowProps}
      />
    </SwipeableRow>
  );
};
