import difference from 'lodash/difference';

import { fetchRecordingIds } from '@database/recordings';
import { loadDrafts } from '@services/audio/draftStorage';
import type { CoreRuntime } from '@services/runtime';
import { mediaChanged } from '@store/mediaSlice';

/** Deletes each file without a recording or a draft, and lists the others. */
export const reconcileLocalFiles = async ({
  services,
  database,
  store,
}: CoreRuntime): Promise<void> => {
  const { mediaFiles } = services.audio;
  // A save writes the file, then the record, then removes the draft. Reading
  // in this order therefore never mistakes a new file for an orphan.
  const fileIds = await mediaFiles.listRecordingIds();
  const drafts = await loadDrafts(services.keyValueStorage);
  const recordingIds = await fetchRecordingIds(database);

  const draftIds = drafts.map(draft => draft.id);
  const orphanIds = difference(fileIds, draftIds, recordingIds);
  store.dispatch(mediaChanged({ localIds: difference(fileIds, orphanIds) }));
  for (const orphanId of orphanIds) {
    await mediaFiles.deleteFile(orphanId);
  }
};
