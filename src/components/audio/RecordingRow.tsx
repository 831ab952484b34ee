import { memo, type Dispatch, type ReactElement } from 'react';

import type { LucideIcon } from 'lucide-react-native';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Smartphone from 'lucide-react-native/icons/smartphone';

import { Icon } from '@components/Icon';
import { IconButton } from '@components/IconButton';
import { ListRow } from '@components/ListRow';
import type { PlaybackAction } from '@domain/audio/playback';
import type { UploadState } from '@domain/audio/upload';
import type { LocalDate, Recording } from '@domain/records';
import { useAppSelector } from '@hooks/useAppSelector';
import { selectUploadState } from '@store/uploadSelectors';
import { formatClock } from '@utils/formatDuration';
import { joinDetails } from '@utils/joinDetails';

import { formatRecordingTitle, UPLOAD_STATE_LABELS } from './messages';
import { PlayIndicator } from './PlayIndicator';
import { UploadFailureBar } from './UploadFailureBar';

const UPLOAD_STATE_ICONS: Record<UploadState, LucideIcon> = {
  uploaded: CloudCheck,
  uploading: CloudUpload,
  pending: CloudUpload,
  offline: CloudUpload,
  wifiRequired: CloudUpload,
  signedOut: CloudOff,
  failed: CloudAlert,
  quotaExceeded: CloudAlert,
  localOnly: CloudOff,
  onOtherDevice: Smartphone,
};

type RecordingRowProps = {
  recording: Recording;
  today: LocalDate;
  isPlaying: boolean;
  dispatch: Dispatch<PlaybackAction>;
  /** Adds a menu button, in place of the upload state's icon. */
  onOpenMenu?: (recording: Recording) => void;
};

/** Memoised, because its list renders whenever the playback position moves. */
export const RecordingRow = memo(
  ({
    recording,
    today,
    isPlaying,
    dispatch,
    onOpenMenu,
  }: RecordingRowProps): ReactElement => {
    const uploadState = useAppSelector(state =>
      selectUploadState(state, recording),
    );
    const downloadProgress = useAppSelector(
      state => state.media.downloadProgress[recording.id],
    );

    const hasFailed =
      uploadState === 'failed' || uploadState === 'quotaExceeded';
    const title = formatRecordingTitle(recording, today);
    const subtitle = joinDetails(
      formatClock(recording.durationSec),
      downloadProgress === undefined
        ? UPLOAD_STATE_LABELS[uploadState]
        : `Downloading ${Math.floor(downloadProgress * 100)}%`,
    );

    return (
      <>
        <ListRow
          title={title}
          subtitle={subtitle}
          accessibilityLabel={`${isPlaying ? 'Pause' : 'Play'} ${title}, ${subtitle}`}
          leading={
            <PlayIndicator
              isPlaying={isPlaying}
              downloadProgress={downloadProgress}
            />
          }
          value={
            !onOpenMenu && (
              <Icon
                icon={UPLOAD_STATE_ICONS[uploadState]}
                color={hasFailed ? 'danger' : 'textSecondary'}
              />
            )
          }
          trailing={
            onOpenMenu && (
              <IconButton
                icon={Ellipsis}
                variant="plain"
                label={`Options for ${title}`}
                onPress={() => onOpenMenu(recording)}
              />
            )
          }
          onPress={() => dispatch({ type: 'toggle', recording })}
        />
        {hasFailed && (
          <UploadFailureBar
            recordingId={recording.id}
            isQuotaExceeded={uploadState === 'quotaExceeded'}
          />
        )}
      </>
    );
  },
);
