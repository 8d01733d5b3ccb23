import { rmSync } from 'node:fs';

import { getTestEnvironment } from '../../../e2e/support/testEnvironment';
import { buildServerEnvironment, PYTHON_PATH } from '../../runner/environment';
import { runProgram } from '../../runner/programs';
import { DEMO_FILES_DIRECTORY } from './paths';

/** Loads the demo data into the run's empty database. */
export default function seedDemoData(): void {
  rmSync(DEMO_FILES_DIRECTORY, { recursive: true, force: true });
  runProgram(
    PYTHON_PATH,
    ['-m', 'dev.backend.prepare_database', DEMO_FILES_DIRECTORY],
    buildServerEnvironment(getTestEnvironment()),
  );
}
