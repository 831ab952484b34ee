import type { ReactElement } from 'react';
import { View } from 'react-native';

import Archive from 'lucide-react-native/icons/archive';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Timer from 'lucide-react-native/icons/timer';

import { Badge } from '@components/Badge';
import { Icon } from '@components/Icon';
import { IconButton } from '@components/IconButton';
import { getBreakInDayStatus } from '@domain/breakIn';
import type { LocalDate } from '@domain/records';
import type { Reed } from '@domain/reed';
import { useAppSelector } from '@hooks/useAppSelector';
import { useStartSession } from '@hooks/useStartSession';

import { ReedRowLayout } from './ReedRowLayout';

type ReedRowProps = {
  reed: Reed;
  instrumentName: string | undefined;
  usageRatio: number;
  today: LocalDate;
  onRetire: (reed: Reed) => void;
};

/** A breaking-in or active reed. */
export const ReedRow = ({
  reed,
  today,
  onRetire,
  ...layoutProps
}: ReedRowProps): ReactElement => {
  const startSession = useStartSession();
  const isRunning = useAppSelector(
    state => state.runningSession?.reedId === reed.id,
  );
  const dayStatus = reed.breakIn && getBreakInDayStatus(reed.breakIn, today);

  return (
    <ReedRowLayout
      record={reed}
      statistics={reed}
      statusAction={{
        label: 'Retire',
        icon: Archive,
        isDestructive: true,
        onPress: () => onRetire(reed),
      }}
      badge={
        <>
          {isRunning && <Badge tone="success" label="Playing" />}
          {dayStatus === 'due' && !isRunning && <Badge label="Due today" />}
          {dayStatus === 'resting' && <Badge tone="neutral" label="Rest day" />}
          {dayStatus === 'done' && (
            <View accessible role="img" aria-label="Done today">
              <Icon icon={CircleCheck} color="success" size={16} />
            </View>
          )}
          {reed.retireHint && <Badge tone="danger" label="Time to retire" />}
        </>
      }
      trailing={
        <IconButton
          icon={Timer}
          variant={isRunning ? 'primary' : 'soft'}
          label={`${isRunning ? 'Open' : 'Start'} session on ${reed.label}`}
          onPress={() => startSession(reed.id)}
        />
      }
      {...layoutProps}
    />
  );
};
