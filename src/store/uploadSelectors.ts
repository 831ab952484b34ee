import {
  findUploadBlocker,
  getUploadState,
  type UploadBlocker,
  type UploadState,
} from '@domain/audio/upload';
import type { Recording } from '@domain/records';

import { selectIsSignedIn } from './accountSlice';
import type { RootState } from './store';

export const selectUploadBlocker = (state: RootState): UploadBlocker | null =>
  findUploadBlocker({
    ...state.connection,
    isSignedIn: selectIsSignedIn(state),
    isWifiOnly: state.preferences.isUploadWifiOnly,
  });

export const selectUploadState = (
  state: RootState,
  { id, remotePath }: Recording,
): UploadState =>
  getUploadState({
    isUploaded: remotePath !== null || state.media.uploadedIds.includes(id),
    isLocal: state.media.localIds.includes(id),
    isPending: state.media.pendingIds.includes(id),
    isUploading: state.media.uploadingId === id,
    failure: state.media.uploadFailures[id],
    blocker: selectUploadBlocker(state),
  });
