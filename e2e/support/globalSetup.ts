import { spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { mkdir, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createInterface } from 'node:readline';
import express from 'express';

import {
  assertServerInstalled,
  buildServerEnvironment,
  DATABASE_URL,
  LOOPBACK_HOST,
  PROJECT_DIRECTORY,
  PYTHON_PATH,
  REACT_NATIVE_PATH,
  TIEOUT_PATH,
} from '../../dev/runner/environment';
import {
  buildLoopbackUrl,
  probePort,
  waitUntilHealthy,
} from '../../dev/runner/network';
import { startPreviewServer } from '../../dev/runner/previewServer';
import { runProgram } from '../../dev/runner/programs';
import { startSmtpSink } from '../../dev/runner/smtpSink';
import { storeMail } from './mail';
import { getTestEnvironment, publishTestEnvironment } from './testEnvironment';

type Cleanup = () => unknown;

function buildTestDatabaseUrl(): string {
  const url = new URL(DATABASE_URL);
  url.pathname = `/tieout_e2e_${randomUUID().replaceAll('-', '')}`;
  return url.href;
}

async function buildPreviewBundle(outputDirectory: string): Promise<void> {
  const bundlePath = path.join(outputDirectory, 'dev/preview/index.bundle');
  await mkdir(path.dirname(bundlePath), { recursive: true });
  runProgram(REACT_NATIVE_PATH, [
    'bundle',
    '--config=dev/metro.config.js',
    '--platform=web',
    '--entry-file=dev/preview/index.tsx',
    '--dev=false',
    '--minify=false',
    `--bundle-output=${bundlePath}`,
    `--assets-dest=${outputDirectory}`,
  ]);
}

/** Starts a long-running `tieout` command, prints its warnings and errors, and returns the function that stops it. */
function startServerProcess(args: string[], env: NodeJS.ProcessEnv): Cleanup {
  const child = spawn(TIEOUT_PATH, args, {
    cwd: PROJECT_DIRECTORY,
    env,
    stdio: ['ignore', 'ignore', 'pipe'],
  });
  createInterface(child.stderr).on('line', line => {
    if (!line.startsWith('INFO:')) {
      console.error(line);
    }
  });
  const exit = once(child, 'exit');
  return () => {
    child.kill();
    return exit;
  };
}

async function createTemporaryDirectory(cleanups: Cleanup[]): Promise<string> {
  const directory = await mkdtemp(path.join(tmpdir(), 'tieout-e2e-'));
  cleanups.push(() => rm(directory, { recursive: true }));
  return directory;
}

async function startServers(
  cleanups: Cleanup[],
  bundleDirectory: string,
): Promise<void> {
  const directory = await createTemporaryDirectory(cleanups);
  const mailDirectory = path.join(directory, 'mail');
  await mkdir(mailDirectory);
  const smtpPort = await probePort(0);
  const smtpSink = await startSmtpSink(smtpPort, mail =>
    storeMail(mailDirectory, mail),
  );
  cleanups.push(() => smtpSink.close());

  const serverOptions = {
    databaseUrl: buildTestDatabaseUrl(),
    storageDirectory: path.join(directory, 'storage'),
    smtpPort,
  };
  const env = buildServerEnvironment(serverOptions);
  runProgram(PYTHON_PATH, ['-m', 'dev.backend.databases', 'create'], env);
  cleanups.push(() =>
    runProgram(PYTHON_PATH, ['-m', 'dev.backend.databases', 'drop'], env),
  );
  runProgram(TIEOUT_PATH, ['migrate'], env);

  const apiPort = await probePort(0);
  const apiUrl = buildLoopbackUrl(apiPort);
  cleanups.push(
    startServerProcess(
      ['serve', `--host=${LOOPBACK_HOST}`, `--port=${apiPort}`],
      env,
    ),
    startServerProcess(['run-worker'], env),
  );
  await waitUntilHealthy(`${apiUrl}/health`);

  const previewPort = await probePort(0);
  const previewServer = await startPreviewServer({
    port: previewPort,
    apiUrl,
    bundleHandler: express.static(bundleDirectory),
  });
  cleanups.push(() => previewServer.close());

  const previewUrl = buildLoopbackUrl(previewPort);
  publishTestEnvironment({
    ...serverOptions,
    previewUrl,
    bundleDirectory,
    apiUrl,
    mailDirectory,
  });
}

/** Runs `setUp` and returns its teardown, which leaves nothing running or stored. */
async function runSetup(
  setUp: (cleanups: Cleanup[]) => Promise<void>,
): Promise<Cleanup> {
  const cleanups: Cleanup[] = [];
  async function tearDown(): Promise<void> {
    for (const cleanup of cleanups.reverse()) {
      await cleanup();
    }
  }
  try {
    await setUp(cleanups);
  } catch (error) {
    await tearDown();
    throw error;
  }
  return tearDown;
}

/** Points this test worker at new servers with an empty database, until the returned teardown runs. */
export function setUpEmptyServers(): Promise<Cleanup> {
  const sharedEnvironment = getTestEnvironment();
  return runSetup(cleanups => {
    cleanups.push(() => publishTestEnvironment(sharedEnvironment));
    return startServers(cleanups, sharedEnvironment.bundleDirectory);
  });
}

/** Starts the servers that the tests of one run share. */
export default function setUpTestRun(): Promise<Cleanup> {
  assertServerInstalled();
  return runSetup(async cleanups => {
    const bundleDirectory = await createTemporaryDirectory(cleanups);
    await buildPreviewBundle(bundleDirectory);
    await startServers(cleanups, bundleDirectory);
  });
}
