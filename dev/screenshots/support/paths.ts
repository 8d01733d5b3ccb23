import path from 'node:path';

import { PROJECT_DIRECTORY } from '../../runner/environment';

export const OUTPUT_DIRECTORY = path.join(
  PROJECT_DIRECTORY,
  'build/screenshots',
);

/** Holds the files that the seed imports, and each company's last bank statement. */
export const DEMO_FILES_DIRECTORY = path.join(
  PROJECT_DIRECTORY,
  'build/demo-files',
);
