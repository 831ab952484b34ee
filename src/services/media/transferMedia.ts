import type { Authorizer } from '@api/apiClient';
import { createResponseError } from '@api/errors';
import type { TransferRequest, TransferResponse } from '@services/audio/types';

/** Runs an upload or a download. Any status but 200 rejects as an `ApiError`. */
export type TransferMedia = (
  recordingId: string,
  runTransfer: (request: TransferRequest) => Promise<TransferResponse>,
) => Promise<void>;

export const createMediaTransfer =
  (apiUrl: string, runAuthorized: Authorizer['runAuthorized']): TransferMedia =>
  (recordingId, runTransfer) =>
    runAuthorized(async token => {
      const { status, body } = await runTransfer({
        recordingId,
        url: `${apiUrl}/media/${recordingId}`,
        headers: { Authorization: `Bearer ${token}` },
      });
      if (status !== 200) {
        throw createResponseError(status, body);
      }
    });
