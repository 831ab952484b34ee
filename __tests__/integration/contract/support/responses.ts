import type { z } from 'zod';

import { zApiError } from '@api/generated/zod.gen';

/** Asserts `status`, and a body with exactly the fields of `schema`. */
export const parseResponse = async <Schema extends z.ZodType>(
  response: Response,
  schema: Schema,
  status = 200,
) => {
  const body = await response.json();
  // `body` is included so that a wrong status prints the server's error.
  expect({ status: response.status, body }).toEqual({ status, body });
  const parsedBody = schema.parse(body);
  expect(body).toEqual(parsedBody);
  return parsedBody;
};

/** Resolves to the status and error code, such as `404 not_found`. */
export const parseError = async (response: Response) => {
  if (response.ok) {
    return String(response.status);
  }
  const { code } = await parseResponse(response, zApiError, response.status);
  return `${response.status} ${code}`;
};
