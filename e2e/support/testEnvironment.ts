/** What the global setup hands to the test workers. */
export interface TestEnvironment {
  previewUrl: string;
  bundleDirectory: string;
  apiUrl: string;
  databaseUrl: string;
  storageDirectory: string;
  smtpPort: number;
  /** Holds one JSON file for each message that the SMTP sink received. */
  mailDirectory: string;
}

export function publishTestEnvironment(environment: TestEnvironment): void {
  process.env.TIEOUT_TEST_ENVIRONMENT = JSON.stringify(environment);
}

export function getTestEnvironment(): TestEnvironment {
  const serializedEnvironment = process.env.TIEOUT_TEST_ENVIRONMENT;
  if (serializedEnvironment === undefined) {
    throw new Error(
      'TIEOUT_TEST_ENVIRONMENT is not set: the global setup has not run.',
    );
  }
  return JSON.parse(serializedEnvironment);
}
