import type { ReactElement } from 'react';

import Archive from 'lucide-react-native/icons/archive';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import PackageOpen from 'lucide-react-native/icons/package-open';

import { IconCircle } from '@components/IconCircle';
import { ListRow } from '@components/ListRow';
import { SessionRow } from '@components/session/SessionRow';
import type { Equipment } from '@database/equipment';
import { RETIRE_REASON_LABELS } from '@domain/labels';
import type { LocalDate } from '@domain/records';
import type { HistoryEvent } from '@domain/reedHistory';
import { formatDay } from '@utils/formatDate';
import { joinDetails } from '@utils/joinDetails';

import { AdjustmentRow } from './AdjustmentRow';

type HistoryRowProps = {
  event: HistoryEvent;
  equipment: Equipment;
  today: LocalDate;
};

export const HistoryRow = ({
  event,
  equipment,
  today,
}: HistoryRowProps): ReactElement => {
  switch (event.type) {
    case 'opened':
      return (
        <ListRow
          leading={<IconCircle icon={PackageOpen} />}
          title="Opened"
          subtitle={formatDay(event.date, today)}
        />
      );
    case 'session':
      return (
        <SessionRow
          session={event.session}
          equipmentName={equipment.namesById.get(event.session.mouthpieceId)}
          today={today}
        />
      );
    case 'adjustment':
      return (
        <AdjustmentRow
          adjustment={event.adjustment}
          effect={event.effect}
          today={today}
        />
      );
    case 'breakInCompleted':
      return (
        <ListRow
          leading={<IconCircle icon={CircleCheck} variant="soft" />}
          title="Broken in"
          subtitle={joinDetails(
            formatDay(event.lastSession.localDate, today),
            event.routine.name,
          )}
        />
      );
    case 'retired':
      return (
        <ListRow
          leading={<IconCircle icon={Archive} />}
          title="Retired"
          subtitle={joinDetails(
            formatDay(event.date, today),
            event.reason && RETIRE_REASON_LABELS[event.reason],
          )}
        />
      );
  }
};
