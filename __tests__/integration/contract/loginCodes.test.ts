import { zAuthSession } from '@api/generated/zod.gen';

import { createUniqueEmail } from '../../../dev/apiClient';

import { describeContract } from './support/describeContract';
import { parseError, parseResponse } from './support/responses';

const getWrongCode = (code: string) =>
  code === '000000' ? '111111' : '000000';

describeContract('login codes', ({ createClient, getServer, signIn }) => {
  let email: string;
  beforeEach(() => {
    email = createUniqueEmail();
  });

  const requestCode = async () => {
    await createClient().requestJson('POST', '/auth/request', { email });
    return getServer().takeLoginCode(email);
  };

  const verifyCode = (code: string, typedEmail = email) =>
    createClient().sendRequest('POST', '/auth/verify', {
      email: typedEmail,
      code,
    });

  it('creates an account without a display name on the first sign-in', async () => {
    const response = await verifyCode(await requestCode());

    const { profile } = await parseResponse(response, zAuthSession);
    expect(profile).toMatchObject({
      email,
      displayName: '',
      isModerator: false,
    });
  });

  it('returns the same account on a later sign-in', async () => {
    const firstDevice = await signIn({ email });
    const secondDevice = await signIn({ email });

    expect(secondDevice.profile.id).toBe(firstDevice.profile.id);
  });

  it('ignores letter case and surrounding spaces in the address', async () => {
    const response = await verifyCode(
      await requestCode(),
      ` ${email.toUpperCase()} `,
    );

    const { profile } = await parseResponse(response, zAuthSession);
    expect(profile.email).toBe(email);
  });

  it('ignores white space in the code', async () => {
    const code = await requestCode();

    const response = await verifyCode(`${code.slice(0, 3)} ${code.slice(3)}\n`);

    expect(response.status).toBe(200);
  });

  it('refuses a malformed address', async () => {
    const response = await createClient().sendRequest('POST', '/auth/request', {
      email: 'marta.example.com',
    });

    expect(await parseError(response)).toBe('400 invalid_request');
  });

  it('refuses a wrong code', async () => {
    const response = await verifyCode(getWrongCode(await requestCode()));

    expect(await parseError(response)).toBe('401 invalid_code');
  });

  it("refuses another address's code", async () => {
    const response = await verifyCode(await requestCode(), createUniqueEmail());

    expect(await parseError(response)).toBe('401 invalid_code');
  });

  it('refuses a used code', async () => {
    const code = await requestCode();
    await verifyCode(code);

    expect(await parseError(await verifyCode(code))).toBe('401 invalid_code');
  });

  it.each([
    { attemptCount: 4, expectedStatus: 200 },
    { attemptCount: 5, expectedStatus: 401 },
  ])(
    'returns $expectedStatus for the right code after $attemptCount wrong ones',
    async ({ attemptCount, expectedStatus }) => {
      const code = await requestCode();
      for (let attempt = 0; attempt < attemptCount; attempt++) {
        await verifyCode(getWrongCode(code));
      }

      expect((await verifyCode(code)).status).toBe(expectedStatus);
    },
  );

  it('limits an address to five codes an hour', async () => {
    const sendCodeRequest = () =>
      createClient().sendRequest('POST', '/auth/request', { email });
    for (let count = 0; count < 5; count++) {
      expect((await sendCodeRequest()).status).toBe(204);
    }

    const response = await sendCodeRequest();

    expect(await parseError(response)).toBe('429 rate_limited');
    expect(Number(response.headers.get('Retry-After'))).toBeGreaterThan(3000);
  });
});
