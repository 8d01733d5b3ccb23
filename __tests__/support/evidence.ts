import { USERS } from '../../dev/stand-ins/api/fixtures';
import {
  advanceTime,
  createEnvironment,
  launchSignedIn,
  pressButton,
  type Environment,
} from './app';
import { openReconciliation, publishChange } from './reconciliations';

/** Opens HDFC Bank, with `fields` applied to its record. */
export async function openBank(fields = {}, user = USERS.maker) {
  const environment = createEnvironment();
  Object.assign(environment.api.reconciliations.bank, fields);
  await launchSignedIn(user, environment);
  await openReconciliation('HDFC Bank');
  return environment;
}

export async function chooseSource(name: RegExp) {
  await pressButton('Add evidence');
  await pressButton(name);
  await advanceTime();
}

export async function attachFile(
  { device }: Environment,
  fileName: string,
  sizeBytes?: number,
) {
  device.files.selectFiles([fileName], sizeBytes);
  await chooseSource(/^Choose a file/);
}

/** Gives HDFC Bank's first attachment the worker's result, and tells the app. */
export async function finishExtraction(environment: Environment, result) {
  const [attachment] = environment.api.reconciliations.bank.attachments;
  Object.assign(attachment, { extractionStatus: 'done' }, result);
  await publishChange(environment);
}
