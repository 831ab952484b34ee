import { Router } from 'express';

import type { Recording } from '@api/generated/types.gen';
import { zUuid } from '@api/generated/zod.gen';

import { requireAccount } from '../authentication';
import { HttpError } from '../errors';
import {
  commitChanges,
  findLiveRecording,
  getRemotePath,
  storeRecord,
} from '../records';
import type { Account, State } from '../state';

const requireRecording = (account: Account, recordingId: string): Recording => {
  const recording = findLiveRecording(account, zUuid.parse(recordingId));
  if (!recording) {
    throw new HttpError('not_found', `recording ${recordingId} not found`);
  }
  return recording;
};

export const createMediaRouter = (state: State): Router => {
  const router = Router();

  router.put('/media/:recordingId', (request, response) => {
    const account = requireAccount(state, request);
    const recording = requireRecording(account, request.params.recordingId);
    if (!request.body?.length) {
      throw new HttpError('invalid_request', 'request body is empty');
    }
    account.media.set(recording.id, request.body);
    storeRecord(account, 'recordings', recording);
    commitChanges(state, account);
    response.json({ remotePath: getRemotePath(account, recording.id) });
  });

  router.get('/media/:recordingId', (request, response) => {
    const account = requireAccount(state, request);
    const { id } = requireRecording(account, request.params.recordingId);
    const file = account.media.get(id);
    if (!file) {
      throw new HttpError('not_found', `recording ${id} has no media`);
    }

    const ranges = request.range(file.length);
    if (ranges === undefined) {
      response.send(file);
      return;
    }
    // Express reports a malformed or unsatisfiable range as a number.
    if (typeof ranges === 'number') {
      const message = `Range is malformed or outside ${file.length} bytes`;
      throw new HttpError('range_not_satisfiable', message);
    }
    const [{ start, end }] = ranges;
    response
      .status(206)
      .set('Content-Range', `bytes ${start}-${end}/${file.length}`)
      .send(file.subarray(start, end + 1));
  });

  return router;
};
