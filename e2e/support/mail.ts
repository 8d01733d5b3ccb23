import { readdirSync, readFileSync, renameSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { expect } from '@playwright/test';

import type { ReceivedMail } from '../../dev/runner/smtpSink';
import { getTestEnvironment } from './testEnvironment';

export function storeMail(mailDirectory: string, mail: ReceivedMail): void {
  const index = String(readdirSync(mailDirectory).length).padStart(6, '0');
  // The rename keeps a test worker from reading a partly written file.
  const temporaryPath = `${mailDirectory}.partial`;
  writeFileSync(temporaryPath, JSON.stringify(mail));
  renameSync(temporaryPath, path.join(mailDirectory, `${index}.json`));
}

function listMail(recipient: string): ReceivedMail[] {
  const { mailDirectory } = getTestEnvironment();
  return readdirSync(mailDirectory)
    .sort()
    .map(fileName => readFileSync(path.join(mailDirectory, fileName), 'utf8'))
    .map((content): ReceivedMail => JSON.parse(content))
    .filter(mail => mail.recipients.includes(recipient));
}

/** Waits for the message at `index` among those sent to `recipient`, in order of arrival. */
export async function waitForMail(
  recipient: string,
  index = 0,
): Promise<ReceivedMail> {
  await expect
    .poll(() => listMail(recipient).length, `mail to ${recipient}`)
    .toBeGreaterThan(index);
  return listMail(recipient)[index]!;
}
