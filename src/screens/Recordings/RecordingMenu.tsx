import type { ReactElement } from 'react';

import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import Share from 'lucide-react-native/icons/share';
import Trash from 'lucide-react-native/icons/trash';
import moment from 'moment';

import { ActionSheet, type MenuAction } from '@components/ActionSheet';
import {
  formatRecordingTitle,
  LOAD_FAILURE_MESSAGES,
} from '@components/audio/messages';
import { deleteRecording } from '@database/recordings';
import type { Recording } from '@domain/records';
import { useAction } from '@hooks/useAction';
import { useConfirm } from '@hooks/useConfirm';
import { useRuntime } from '@hooks/useRuntime';
import { useToast } from '@hooks/useToast';
import { useToday } from '@hooks/useToday';

type RecordingMenuProps = {
  /** Null while the menu is closed. */
  recording: Recording | null;
  reedLabel: string;
  onCompare: (recording: Recording) => void;
  onClose: () => void;
};

export const RecordingMenu = ({
  recording: selectedRecording,
  reedLabel,
  onCompare,
  onClose,
}: RecordingMenuProps): ReactElement => {
  const { audio, database, services } = useRuntime();
  const confirm = useConfirm();
  const showToast = useToast();
  const today = useToday();

  const sharing = useAction(async (recording: Recording) => {
    const file = await audio.loadFile(recording);
    if ('failure' in file) {
      return showToast(LOAD_FAILURE_MESSAGES[file.failure]);
    }
    const { extension, mimeType } = services.audio.mediaFiles.format;
    const time = moment(recording.recordedAt).format('YYYY-MM-DD HH.mm');
    const fileName = `${reedLabel} ${time}.${extension}`;
    await services.sharing.shareFile({ uri: file.uri, fileName, mimeType });
  }, 'Couldn’t share this recording. Please try again.');

  const deletion = useAction(async (recording: Recording) => {
    const isConfirmed = await confirm({
      title: 'Delete this recording?',
      message: 'It goes from your phones and your backup. The session stays.',
      confirmLabel: 'Delete recording',
      isDestructive: true,
    });
    if (isConfirmed) {
      await deleteRecording(database, recording.id);
    }
  }, 'Couldn’t delete this recording. Please try again.');

  const createActions = (recording: Recording): MenuAction[] => [
    {
      label: 'Compare with another',
      icon: ArrowLeftRight,
      onPress: () => onCompare(recording),
    },
    {
      label: 'Share audio',
      icon: Share,
      onPress: () => sharing.run(recording),
    },
    {
      label: 'Delete',
      icon: Trash,
      isDestructive: true,
      onPress: () => deletion.run(recording),
    },
  ];

  return (
    <ActionSheet
      isVisible={selectedRecording !== null}
      title={
        selectedRecording ? formatRecordingTitle(selectedRecording, today) : ''
      }
      actions={selectedRecording ? createActions(selectedRecording) : []}
      onClose={onClose}
    />
  );
};
