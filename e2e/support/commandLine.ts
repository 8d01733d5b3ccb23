import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';

import {
  buildServerEnvironment,
  PROJECT_DIRECTORY,
  PYTHON_PATH,
} from '../../dev/runner/environment';
import { getTestEnvironment } from './testEnvironment';

export interface CommandLine {
  /** Runs `tieout <args>` on the test database and returns its output. Rejects on a non-zero exit code. */
  runCommand(args: string[], input?: string): Promise<string>;
  close(): Promise<void>;
}

export function openCommandLine(): CommandLine {
  const child = spawn(PYTHON_PATH, ['-m', 'dev.backend.command_loop'], {
    cwd: PROJECT_DIRECTORY,
    env: buildServerEnvironment(getTestEnvironment()),
    stdio: ['pipe', 'pipe', 'inherit'],
  });
  const exit = once(child, 'exit');
  const responseLines = createInterface(child.stdout)[Symbol.asyncIterator]();

  return {
    async runCommand(args, input = '') {
      child.stdin.write(`${JSON.stringify({ args, input })}\n`);
      const responseLine = await responseLines.next();
      if (responseLine.done) {
        throw new Error(`tieout ${args.join(' ')} raised an exception.`);
      }
      const { exitCode, output } = JSON.parse(responseLine.value);
      if (exitCode !== 0) {
        throw new Error(
          `tieout ${args.join(' ')} exited with code ${exitCode}:\n${output}`,
        );
      }
      return output;
    },
    async close() {
      child.stdin.end();
      await exit;
    },
  };
}
