import { createRecording } from '@database/recordings';
import { trimWaveform } from '@domain/audio/waveform';
import type { CoreRuntime } from '@services/runtime';

import { loadDrafts, removeDraft, type RecordingDraft } from './draftStorage';

/**
 * Turns a draft and its segments into a record and a media file. Resolves to
 * false without playable audio. After a rejection it can be called again.
 */
export const finalizeRecordingDraft = async (
  { services, database }: CoreRuntime,
  draft: RecordingDraft,
): Promise<boolean> => {
  const file = await services.audio.recorder.joinSegments(draft.id);
  if (file) {
    await createRecording(database, {
      ...draft,
      durationSec: Math.max(1, Math.round(file.durationSec)),
      sizeBytes: file.sizeBytes,
      waveform: trimWaveform(draft.waveform, {
        measuredSec: draft.durationSec,
        savedSec: file.durationSec,
      }),
    });
  }
  await removeDraft(services.keyValueStorage, draft.id);
  return file !== null;
};

export const discardDrafts = async ({
  services: { audio, keyValueStorage },
}: CoreRuntime): Promise<void> => {
  for (const draft of await loadDrafts(keyValueStorage)) {
    await audio.mediaFiles.deleteFile(draft.id);
    await removeDraft(keyValueStorage, draft.id);
  }
};
