import { spawnSync } from 'node:child_process';

import { PROJECT_DIRECTORY } from './environment';

/** Runs a program to its end in the project's directory. Throws with its output if it fails. */
export function runProgram(
  executablePath: string,
  args: string[],
  env: NodeJS.ProcessEnv = process.env,
): void {
  const { error, status, stdout, stderr } = spawnSync(executablePath, args, {
    cwd: PROJECT_DIRECTORY,
    env,
    encoding: 'utf8',
    maxBuffer: Infinity,
  });
  if (error !== undefined) {
    throw error;
  }
  if (status !== 0) {
    throw new Error(
      `${executablePath} ${args.join(' ')} exited with status ${status}:\n${stdout}${stderr}`,
    );
  }
}
