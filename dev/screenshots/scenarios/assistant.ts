import { expect, type Page } from '@playwright/test';

import { getButton, openTab } from '../../../e2e/support/screens';
import { signIn } from '../../../e2e/support/signIn';
import { chooseFile, getBankStatementPath } from '../support/files';
import { getDemoUser, test } from '../support/fixtures';

const QUESTIONS_BY_STATE = {
  figure: 'TDS for Gill Roadways this quarter',
  ranking: 'Top 5 vendors this year',
  trend: 'Revenue over the last 6 months',
  unsupported: 'What will the weather be tomorrow?',
};

function getQuestionField(page: Page) {
  return page.getByRole('textbox', { name: 'Question' });
}

async function sendQuestion(page: Page, question: string): Promise<void> {
  await getQuestionField(page).fill(question);
  await getButton(page, 'Send').click();
}

test('assistant loading', async ({ page, recorder, network }) => {
  const restore = await network.holdRequests(/\/conversations\?/);
  await signIn(page, getDemoUser('viewer'));
  await openTab(page, 'Assistant');
  await recorder.captureScreen('assistant-loading');

  await network.failRequests(/\/conversations\?/);
  await restore();
  await recorder.captureScreen('assistant-error');
});

test('assistant answers', async ({ page, recorder }) => {
  await signIn(page, getDemoUser('viewer'));
  await openTab(page, 'Assistant');
  await recorder.captureScreen('assistant-empty');

  for (const [state, question] of Object.entries(QUESTIONS_BY_STATE)) {
    await getButton(page, 'New conversation').click();
    const answer = page.waitForResponse(
      response =>
        response.request().method() === 'POST' &&
        response.url().endsWith('/messages'),
    );
    await sendQuestion(page, question);
    await answer;
    await recorder.captureScreen(`assistant-${state}`);
    await getButton(page, 'Back').click();
  }
  await recorder.captureScreen('assistant-conversations');

  await getButton(page, /^Revenue/).click();
  await recorder.captureSheet('assistant-delete', () =>
    getButton(page, 'Delete conversation').click(),
  );
});

test('assistant sending', async ({ page, recorder, network }) => {
  await signIn(page, getDemoUser('checker'));
  await getButton(page, /^Ask about your books/).click();
  await recorder.captureScreen('assistant-new');

  await getButton(page, 'Attach a file').click();
  await chooseFile(page, getBankStatementPath());
  await getQuestionField(page).fill('Does this agree with the bank balance?');
  await expect(getButton(page, 'Send')).toBeEnabled();
  await recorder.captureScreen('assistant-attachment');

  const restore = await network.holdRequests(/\/messages$/);
  await getButton(page, 'Send').click();
  await recorder.captureScreen('assistant-sending');

  await restore();
  await recorder.captureScreen('assistant-failed');

  await network.setOffline(true);
  await getQuestionField(page).fill('Revenue this month');
  await recorder.captureScreen('assistant-offline');
});
