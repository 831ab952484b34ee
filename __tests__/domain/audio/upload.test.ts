import {
  addFailedAttempt,
  getUploadDelayMs,
  getUploadState,
  type UploadFailure,
} from '@domain/audio/upload';

test('an upload is retried five times with growing delays', () => {
  let failure: UploadFailure | undefined;
  const delaysSec = Array.from({ length: 6 }, () => {
    failure = addFailedAttempt(failure, { isQuotaExceeded: false, now: 0 });
    return getUploadDelayMs(failure, 0) / 1000;
  });

  expect(delaysSec).toEqual([10, 30, 90, 270, 810, Infinity]);
});

const FINAL_FAILURE = {
  attemptCount: 6,
  retryAt: null,
  isQuotaExceeded: false,
};

test.each([
  ['pending', {}],
  ['pending', { failure: { ...FINAL_FAILURE, retryAt: 1 } }],
  ['uploading', { isUploading: true }],
  ['uploaded', { isUploaded: true, isLocal: false }],
  ['onOtherDevice', { isLocal: false, blocker: 'offline' }],
  ['offline', { blocker: 'offline' }],
  ['failed', { failure: FINAL_FAILURE, blocker: 'offline' }],
  ['localOnly', { isPending: false, blocker: 'offline' }],
  ['quotaExceeded', { failure: { ...FINAL_FAILURE, isQuotaExceeded: true } }],
] as const)('the state is %s for %j', (expected, overrides) => {
  const state = getUploadState({
    isUploaded: false,
    isLocal: true,
    isPending: true,
    isUploading: false,
    failure: undefined,
    blocker: null,
    ...overrides,
  });

  expect(state).toBe(expected);
});
