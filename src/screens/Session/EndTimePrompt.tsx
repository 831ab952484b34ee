import { useState, type ReactElement } from 'react';

import { useNavigation } from '@react-navigation/native';
import ClockAlert from 'lucide-react-native/icons/clock-alert';

import { Button } from '@components/Button';
import { DateField } from '@components/DateField';
import { EmptyState } from '@components/EmptyState';
import { Screen } from '@components/Screen';
import type { SessionWithReed } from '@database/sessionContext';
import type { Timestamp } from '@domain/records';
import {
  getElapsedSec,
  getTimingError,
  STALE_SESSION_HOURS,
  suggestEndTime,
} from '@domain/session';
import { useAppSelector } from '@hooks/useAppSelector';
import { useStopSession } from '@hooks/useStopSession';
import { useToday } from '@hooks/useToday';
import { selectIsRecording } from '@store/recordingSlice';
import { formatDateTime } from '@utils/formatDate';
import { formatDuration } from '@utils/formatDuration';

import { RecordingControl } from './RecordingControl';

/** Replaces the timer of a stale session, and asks when it really ended. */
export const EndTimePrompt = ({
  session,
  reed,
}: SessionWithReed): ReactElement => {
  const { startedAt } = session;
  const navigation = useNavigation();
  const today = useToday();
  const stopSession = useStopSession();
  const isRecording = useAppSelector(selectIsRecording);
  const [endedAt, setEndedAt] = useState(() => suggestEndTime(session));
  const startText = formatDateTime(startedAt, today);

  const validateEndTime = (endTime: Timestamp): string | null =>
    getTimingError(startedAt, getElapsedSec(startedAt, endTime), Date.now());

  const stopAt = (endTime: Timestamp): void => {
    setEndedAt(endTime);
    if (!validateEndTime(endTime)) {
      stopSession(endTime);
    }
  };

  return (
    <Screen
      title={reed.label}
      backIcon="collapse"
      onBack={navigation.goBack}
      footer={
        <>
          <Button label="Stop at this time" onPress={() => stopAt(endedAt)} />
          <Button
            variant="secondary"
            label="I’ve only just finished"
            onPress={() => stopAt(Date.now())}
          />
        </>
      }
    >
      <EmptyState
        icon={ClockAlert}
        title="When did you stop?"
        message={`The timer has run for over ${STALE_SESSION_HOURS} hours.\nStarted: ${startText}`}
      />
      <DateField
        label="End time"
        mode="datetime"
        value={new Date(endedAt)}
        minimumDate={new Date(startedAt)}
        hint={`You played for ${formatDuration(getElapsedSec(startedAt, endedAt))}.`}
        error={validateEndTime(endedAt)}
        onChange={date => setEndedAt(date.getTime())}
      />
      {isRecording && <RecordingControl />}
    </Screen>
  );
};
