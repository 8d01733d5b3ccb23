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
import { publishTestEnvironment } from './testEnvironment';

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

async function startServers(cleanups: Cleanup[]): Promise<void> {
  const directory = await mkdtemp(path.join(tmpdir(), 'tieout-e2e-'));
  cleanups.push(() => rm(directory, { recursive: true }));
  const bundleDirectory = path.join(directory, 'bundle');
  await buildPreviewBundle(bundleDirectory);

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
    apiUrl,
    mailDirectory,
  });
}

/** Starts the servers of one test run and returns the teardown, which leaves nothing running or stored. */
export default async function setUpTestRun(): Promise<Cleanup> {
  assertServerInstalled();
  const cleanups: Cleanup[] = [];
  async function tearDownTestRun(): Promise<void> {
    for (const cleanup of cleanups.reverse()) {
      await cleanup();
    }
  }
  try {
    await startServers(cleanups);
  } catch (error) {
    await tearDownTestRun();
    throw error;
  }
  return tearDownTestRun;
}
