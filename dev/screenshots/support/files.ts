import { readdirSync } from 'node:fs';
import path from 'node:path';
import type { Page } from '@playwright/test';

import { getButton } from '../../../e2e/support/screens';
import { DEMO_FILES_DIRECTORY } from './paths';

export function getBankStatementPath(): string {
  const directory = path.join(DEMO_FILES_DIRECTORY, 'malabar-valve-works');
  const fileName = readdirSync(directory).find(name =>
    name.startsWith('bank-statement'),
  );
  return path.join(directory, fileName!);
}

/** Picks a file from the open sheet of file sources. */
export async function chooseFile(page: Page, filePath: string): Promise<void> {
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, /^Choose a file/).click();
  await (await fileChooser).setFiles(filePath);
}
