import { z } from 'zod';

import type { Profile, ProfileUpdate } from './generated/types.gen';
import { zProfile } from './generated/zod.gen';
import type { RequestSender } from './sendRequest';

export type AccountApi = {
  getProfile: () => Promise<Profile>;
  updateProfile: (body: ProfileUpdate) => Promise<Profile>;
  deleteAccount: () => Promise<void>;
};

export const createAccountApi = (send: RequestSender): AccountApi => ({
  getProfile: () =>
    send({ method: 'GET', path: '/profile', responseSchema: zProfile }),
  updateProfile: body =>
    send({ method: 'PATCH', path: '/profile', body, responseSchema: zProfile }),
  deleteAccount: () =>
    send({ method: 'DELETE', path: '/account', responseSchema: z.void() }),
});
