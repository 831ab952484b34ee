import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useNavigation } from '@react-navigation/native';

import type { Theme } from '@/theme/theme';
import { ChipRow } from '@components/ChipRow';
import { Screen } from '@components/Screen';
import { SetupPicker } from '@components/session/SetupPicker';
import type { SessionWithReed } from '@database/sessionContext';
import { updateRecord } from '@database/writes';
import type { Session } from '@domain/records';
import { isSessionStale } from '@domain/session';
import { useAction } from '@hooks/useAction';
import { useRuntime } from '@hooks/useRuntime';
import { useSessionClock } from '@hooks/useSessionClock';
import { useThemedStyles } from '@hooks/useTheme';

import { CurrentStepCard } from './CurrentStepCard';
import { EndTimePrompt } from './EndTimePrompt';
import { LastNoteCard } from './LastNoteCard';
import { RecordingControl } from './RecordingControl';
import { SessionTimer } from './SessionTimer';
import { StopButton } from './StopButton';

export const RunningSession = ({
  session,
  reed,
}: SessionWithReed): ReactElement => {
  const styles = useThemedStyles(createStyles);
  const { database } = useRuntime();
  const navigation = useNavigation();
  const isStale = useSessionClock(session.startedAt, isSessionStale);
  const updateSession = useAction((changes: Partial<Session>) =>
    updateRecord(database, 'sessions', session.id, changes),
  );

  if (isStale) {
    return <EndTimePrompt session={session} reed={reed} />;
  }
  return (
    <Screen
      title={reed.label}
      backIcon="collapse"
      onBack={navigation.goBack}
      footer={<StopButton />}
    >
      <ChipRow style={styles.chips}>
        <SetupPicker
          variant="chips"
          reedInstrumentType={reed.instrument}
          instrumentId={session.instrumentId}
          mouthpieceId={session.mouthpieceId}
          onChange={updateSession.run}
        />
      </ChipRow>
      <SessionTimer session={session} reed={reed} />
      {reed.breakIn ? (
        <CurrentStepCard
          session={session}
          reed={reed}
          progress={reed.breakIn}
          onChange={updateSession.run}
        />
      ) : (
        <LastNoteCard sessions={reed.sessions} />
      )}
      <RecordingControl />
    </Screen>
  );
};

const createStyles = ({ sizes }: Theme) =>
  StyleSheet.create({
    chips: { justifyContent: 'center', minHeight: sizes.touchTarget },
  });
