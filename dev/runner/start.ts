// `npm run dev`: prepares the demo database, then runs every process until one exits or Ctrl-C.
import { spawnSync } from 'node:child_process';
import path from 'node:path';
import { concurrently } from 'concurrently';
import { createProxyMiddleware } from 'http-proxy-middleware';
import demoLogins from '../demo-logins.json';
import {
  assertServerInstalled,
  buildServerEnvironment,
  DATABASE_URL,
  LOOPBACK_HOST,
  PROJECT_DIRECTORY,
  PYTHON_PATH,
  REACT_NATIVE_PATH,
  TIEOUT_PATH,
} from './environment';
import { buildLoopbackUrl, probePort, waitUntilHealthy } from './network';
import { startPreviewServer } from './previewServer';
import { startSmtpSink, type ReceivedMail } from './smtpSink';

const DATA_DIRECTORY = path.join(PROJECT_DIRECTORY, '.data');
const DEMO_FILE_DIRECTORY = path.join(DATA_DIRECTORY, 'demo-files');
const KILL_TIMEOUT_MS = 5000;

async function readPort(
  variableName: string,
  defaultPort: number,
): Promise<number> {
  const value = process.env[variableName] ?? defaultPort;
  return probePort(Number(value)).catch(() => {
    throw new Error(
      `Port ${value} is not available.\nStop the process that uses it, or set ${variableName} to a free port.`,
    );
  });
}

function prepareDemoDatabase(environment: NodeJS.ProcessEnv): void {
  const { status } = spawnSync(
    PYTHON_PATH,
    ['-m', 'dev.backend.prepare_database', DEMO_FILE_DIRECTORY],
    { cwd: PROJECT_DIRECTORY, env: environment, stdio: 'inherit' },
  );
  if (status !== 0) {
    // The command has printed the cause.
    process.exit(1);
  }
}

function printMail({ recipients, subject, text }: ReceivedMail): void {
  console.log(`\nMail to ${recipients.join(', ')}: ${subject}\n${text}`);
}

function printTable(title: string, rows: [string, string][]): void {
  const lines = rows.map(([label, value]) => `  ${label.padEnd(22)}${value}`);
  console.log(`\n${title}\n${lines.join('\n')}`);
}

async function runDevelopmentServers(): Promise<void> {
  assertServerInstalled();
  const previewPort = await readPort('PREVIEW_PORT', 8080);
  const apiPort = await readPort('API_PORT', 8000);
  const metroPort = await readPort('METRO_PORT', 8081);
  const smtpPort = await readPort('SMTP_SINK_PORT', 1025);
  const apiUrl = buildLoopbackUrl(apiPort);
  const metroUrl = buildLoopbackUrl(metroPort);
  const env = buildServerEnvironment({
    databaseUrl: DATABASE_URL,
    storageDirectory: path.join(DATA_DIRECTORY, 'storage'),
    smtpPort,
  });

  prepareDemoDatabase(env);
  await startSmtpSink(smtpPort, printMail);
  await startPreviewServer({
    port: previewPort,
    apiUrl,
    bundleHandler: createProxyMiddleware({ target: metroUrl }),
  });
  const { commands, result } = concurrently(
    [
      {
        name: 'api',
        command: `${TIEOUT_PATH} serve --host ${LOOPBACK_HOST} --port ${apiPort}`,
        env,
      },
      { name: 'worker', command: `${TIEOUT_PATH} run-worker`, env },
      {
        name: 'metro',
        command: `${REACT_NATIVE_PATH} start --config dev/metro.config.js --host ${LOOPBACK_HOST} --port ${metroPort} --no-interactive`,
      },
    ],
    {
      cwd: PROJECT_DIRECTORY,
      killOthersOn: ['failure', 'success'],
      killTimeout: KILL_TIMEOUT_MS,
      prefixColors: ['auto'],
    },
  );
  result.then(
    () => process.exit(0),
    () => process.exit(1),
  );

  try {
    await waitUntilHealthy(`${apiUrl}/health`);
    await waitUntilHealthy(`${metroUrl}/status`);
  } catch (error) {
    console.error(error);
    commands.forEach(command => command.kill());
    return;
  }
  printTable('Tieout is running. Mail is printed here. Ctrl-C stops it.', [
    ['Preview', `${buildLoopbackUrl(previewPort)} (F2: device controls)`],
    ['Administration', `${apiUrl}/admin`],
    ['API', apiUrl],
    ['Metro', metroUrl],
    ['Demo files', path.relative(process.cwd(), DEMO_FILE_DIRECTORY)],
  ]);
  printTable(
    `Logins, all with the password ${demoLogins.password}`,
    demoLogins.users.map(user => [user.description, user.email]),
  );
}

runDevelopmentServers().catch((error: Error) => {
  console.error(error.message);
  process.exit(1);
});
