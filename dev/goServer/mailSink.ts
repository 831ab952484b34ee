import { existsSync } from 'node:fs';
import { mkdir, readFile, rename, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import type { Readable } from 'node:stream';

import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

import { bindPort } from '../utils/ports';
import { waitUntil } from '../utils/waitUntil';

export type MailSink = { port: number; close: () => Promise<void> };

const getCodePath = (codeDirectory: string, email: string): string =>
  path.join(codeDirectory, encodeURIComponent(email.trim().toLowerCase()));

export const clearLoginCodes = async (codeDirectory: string): Promise<void> => {
  await rm(codeDirectory, { recursive: true, force: true });
  await mkdir(codeDirectory, { recursive: true });
};

/**
 * Starts an SMTP server on a free loopback port. It relays nothing, and writes
 * each address's latest login code to `codeDirectory` for other processes.
 */
export const startMailSink = async (
  codeDirectory: string,
  onLoginCode?: (email: string, code: string) => void,
): Promise<MailSink> => {
  await clearLoginCodes(codeDirectory);

  const storeLoginCode = async (
    email: string,
    message: Readable,
  ): Promise<void> => {
    const { text } = await simpleParser(message);
    const code = text?.match(/\b\d{6}\b/)?.[0];
    if (!code) {
      throw new Error(`The message to ${email} has no 6-digit code.`);
    }
    const codePath = getCodePath(codeDirectory, email);
    // The rename is atomic, so a reader never sees an empty file.
    await writeFile(`${codePath}.${code}`, code);
    await rename(`${codePath}.${code}`, codePath);
    onLoginCode?.(email, code);
  };

  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onData: (message, { envelope }, callback) => {
      storeLoginCode(envelope.rcptTo[0].address, message).then(
        () => callback(),
        callback,
      );
    },
  });
  // A server that is killed while it sends resets its connection.
  smtpServer.on('error', error => console.warn(`Mail sink: ${error.message}`));

  return {
    port: await bindPort(smtpServer.server),
    close: () => new Promise(resolve => smtpServer.close(resolve)),
  };
};

/** Waits for a code for `email`, and removes it from `codeDirectory`. */
export const takeLoginCode = async (
  codeDirectory: string,
  email: string,
): Promise<string> => {
  const codePath = getCodePath(codeDirectory, email);
  await waitUntil(`a login code for ${email}`, () => existsSync(codePath));
  const code = await readFile(codePath, 'utf8');
  await rm(codePath);
  return code;
};
