import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import Mic from 'lucide-react-native/icons/mic';

import type { Theme } from '@/theme/theme';
import { RecorderNotice } from '@components/audio/RecorderNotice';
import { Card } from '@components/Card';
import { Icon } from '@components/Icon';
import { ListRow } from '@components/ListRow';
import { SwitchIndicator } from '@components/SwitchIndicator';
import { useAppSelector } from '@hooks/useAppSelector';
import { useRuntime } from '@hooks/useRuntime';
import { useThemedStyles } from '@hooks/useTheme';
import { selectIsRecording, type RecordingStatus } from '@store/recordingSlice';

import { LiveLevels } from './LiveLevels';
import { RecordingClock } from './RecordingClock';
import { SavedCountBadge } from './SavedCountBadge';

const TITLES: Record<RecordingStatus, string> = {
  idle: 'Record audio',
  starting: 'Record audio',
  recording: 'Recording',
  paused: 'Paused',
  saving: 'Saving recording…',
};

/** The running session's record toggle, with its level meter and notices. */
export const RecordingControl = (): ReactElement => {
  const { audio, services } = useRuntime();
  const styles = useThemedStyles(createStyles);
  const sessionId = useAppSelector(state => state.runningSession?.id);
  const status = useAppSelector(state => state.recording.status);
  const isRecording = useAppSelector(selectIsRecording);
  const isOn = isRecording || status === 'starting';

  const toggleRecording = (): void => {
    services.haptics.triggerFeedback('selection');
    if (isOn) {
      audio.stopRecording();
    } else {
      audio.startRecording();
    }
  };

  return (
    <View style={styles.control}>
      {/* Below the toggle, a small phone would have to scroll to it. */}
      {sessionId ? <RecorderNotice sessionId={sessionId} /> : null}
      <Card isPadded={false}>
        <ListRow
          role="switch"
          accessibilityLabel={TITLES.idle}
          isChecked={isOn}
          isDisabled={status === 'saving'}
          title={TITLES[status]}
          isTitleBold={isRecording}
          leading={
            <Icon icon={Mic} color={isOn ? 'danger' : 'textSecondary'} />
          }
          badge={
            isRecording ? (
              <RecordingClock />
            ) : (
              sessionId && <SavedCountBadge sessionId={sessionId} />
            )
          }
          value={<SwitchIndicator isOn={isOn} />}
          onPress={toggleRecording}
        />
        {isRecording && (
          <View style={styles.levels}>
            <LiveLevels />
          </View>
        )}
      </Card>
    </View>
  );
};

const createStyles = ({ spacing }: Theme) =>
  StyleSheet.create({
    control: { gap: spacing.md },
    levels: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
  });
