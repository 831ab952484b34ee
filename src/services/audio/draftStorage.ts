import type { NewRecording } from '@database/recordings';
import type { KeyValueStorage } from '@services/types';

const DRAFTS_KEY = 'recordingDrafts';

/** What is known of a recording from its start until its record is saved. */
export type RecordingDraft = Omit<NewRecording, 'sizeBytes'>;

export const loadDrafts = async (
  storage: KeyValueStorage,
): Promise<RecordingDraft[]> =>
  JSON.parse((await storage.getItem(DRAFTS_KEY)) ?? '[]');

const loadOtherDrafts = async (
  storage: KeyValueStorage,
  recordingId: string,
): Promise<RecordingDraft[]> =>
  (await loadDrafts(storage)).filter(draft => draft.id !== recordingId);

export const storeDraft = async (
  storage: KeyValueStorage,
  draft: RecordingDraft,
): Promise<void> => {
  const otherDrafts = await loadOtherDrafts(storage, draft.id);
  await storage.setItem(DRAFTS_KEY, JSON.stringify([...otherDrafts, draft]));
};

export const removeDraft = async (
  storage: KeyValueStorage,
  recordingId: string,
): Promise<void> => {
  const otherDrafts = await loadOtherDrafts(storage, recordingId);
  await storage.setItem(DRAFTS_KEY, JSON.stringify(otherDrafts));
};
