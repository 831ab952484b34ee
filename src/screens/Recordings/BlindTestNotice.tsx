import type { ReactElement } from 'react';

import { formatRecordingTitle } from '@components/audio/messages';
import { Notice } from '@components/Notice';
import type { Recording } from '@domain/records';
import { useAnnounce } from '@hooks/useAnnounce';
import { useToday } from '@hooks/useToday';
import { joinDetails } from '@utils/joinDetails';

import { BLIND_NAMES, TRACK_NAMES } from './trackNames';
import type { BlindTestResult } from './useBlindTest';
import { useReedLabel } from './useReedLabel';

type BlindTestNoticeProps = { result: BlindTestResult; recording: Recording };

export const BlindTestNotice = ({
  result: { shuffledIndex, trackIndex },
  recording,
}: BlindTestNoticeProps): ReactElement => {
  const today = useToday();
  const reedLabel = useReedLabel(recording.reedId);
  const title = `You preferred ${reedLabel}`;
  useAnnounce(reedLabel && title);

  return (
    <Notice
      tone="success"
      title={title}
      message={joinDetails(
        `${BLIND_NAMES[shuffledIndex]} was ${TRACK_NAMES[trackIndex]}`,
        formatRecordingTitle(recording, today),
      )}
    />
  );
};
