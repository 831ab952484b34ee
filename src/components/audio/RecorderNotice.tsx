import type { ReactElement } from 'react';

import MicOff from 'lucide-react-native/icons/mic-off';

import type { ButtonAction } from '@components/Button';
import { Notice } from '@components/Notice';
import { useAnnounce } from '@hooks/useAnnounce';
import { useAppSelector } from '@hooks/useAppSelector';
import { useRuntime } from '@hooks/useRuntime';
import type { RecordingNotice } from '@store/recordingSlice';

import { RECORDING_NOTICE_MESSAGES } from './messages';

/** These no longer matter once the session has ended. */
const START_FAILURES: RecordingNotice[] = [
  'permissionDenied',
  'insufficientStorage',
  'startFailed',
];

type RecorderNoticeProps = { sessionId: string };

/** Says why the session's recording did not start, stopped or was not saved. */
export const RecorderNotice = ({
  sessionId,
}: RecorderNoticeProps): ReactElement | null => {
  const { audio, services } = useRuntime();
  const notice = useAppSelector(({ recording, runningSession }) => {
    if (recording.sessionId !== sessionId || !recording.notice) {
      return null;
    }
    const isObsolete =
      runningSession?.id !== sessionId &&
      START_FAILURES.includes(recording.notice);
    return isObsolete ? null : recording.notice;
  });
  const tone = notice === 'saveFailed' ? 'danger' : 'info';
  const message = notice && RECORDING_NOTICE_MESSAGES[notice];
  useAnnounce(tone === 'info' ? message : null);

  const actions: Partial<Record<RecordingNotice, ButtonAction>> = {
    permissionDenied: {
      label: 'Open settings',
      onPress: services.system.openAppSettings,
    },
    saveFailed: { label: 'Try again', onPress: audio.recoverRecordings },
  };

  return message ? (
    <Notice
      message={message}
      tone={tone}
      icon={START_FAILURES.includes(notice) ? MicOff : undefined}
      action={actions[notice]}
    />
  ) : null;
};
