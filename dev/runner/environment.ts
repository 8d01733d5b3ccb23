import { existsSync } from 'node:fs';
import path from 'node:path';

export const PROJECT_DIRECTORY = path.resolve(__dirname, '../..');
export const LOOPBACK_HOST = '127.0.0.1';
export const PYTHON_PATH = 'server/.venv/bin/python';
export const TIEOUT_PATH = 'server/.venv/bin/tieout';
export const REACT_NATIVE_PATH = 'node_modules/.bin/react-native';

export const DATABASE_URL =
  process.env.DATABASE_URL ??
  'postgresql://tieout:tieout@localhost:5432/tieout_dev';

interface ServerOptions {
  databaseUrl: string;
  storageDirectory: string;
  smtpPort: number;
}

/** Returns the environment of an API or worker process that sends its mail to the SMTP sink. */
export function buildServerEnvironment({
  databaseUrl,
  storageDirectory,
  smtpPort,
}: ServerOptions): NodeJS.ProcessEnv {
  return {
    ...process.env,
    DATABASE_URL: databaseUrl,
    SECRET_KEY: 'development-only-secret-key-of-tieout',
    STORAGE_DIRECTORY: storageDirectory,
    SMTP_HOST: LOOPBACK_HOST,
    SMTP_PORT: String(smtpPort),
    SMTP_SECURITY: 'none',
    SMTP_FROM: 'Tieout <tieout@example.com>',
    SMTP_USERNAME: undefined,
    SMTP_PASSWORD: undefined,
    PYTHONUNBUFFERED: '1',
  };
}

export function assertServerInstalled(): void {
  if (!existsSync(path.join(PROJECT_DIRECTORY, TIEOUT_PATH))) {
    throw new Error(
      "The server's packages are not installed in server/.venv. Run:\n" +
        'python3 -m venv server/.venv && server/.venv/bin/pip install --retries 1 -r server/requirements-dev.txt -e server',
    );
  }
}
