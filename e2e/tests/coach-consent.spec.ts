import type { Page } from '@playwright/test';
import { Api, expect, openTab, returnToApp } from '../harness';
import { coachOn, latch, openCoach, test } from '../harness/coach';
import { DENIZ, addDeniz, giveExams, storedText } from '../harness/student';

const REPORT_TEXT = /Assessment \d|Task \d/;

test.beforeEach(async ({ page, server, admin }) => {
  await addDeniz(admin);
  await giveExams(admin, [60]);
  const { consent, generate, status } = await openCoach(page, server);
  await consent.click();
  await generate.click();
  await expect(status).toHaveText('2 of 3 left today');
  await expect.poll(() => storedText(page)).toMatch(REPORT_TEXT);
});

async function expectNoReport(page: Page) {
  await expect(page.locator('body')).not.toContainText(REPORT_TEXT);
  await expect.poll(() => storedText(page)).not.toMatch(REPORT_TEXT);
}

for (const tab of ['Coach', 'Profile'])
  test(`withdrawing consent on ${tab} clears the report and the printed page`, async ({
    page,
  }) => {
    await page.getByRole('button', { name: 'Print' }).click();
    await expect(page.locator('iframe')).toHaveCount(1);
    await openTab(page, tab);
    const asked: string[] = [];
    page.on('request', request => asked.push(request.url()));
    const { consent, status } = coachOn(page);
    await consent.click();
    await expect(consent).not.toBeChecked();
    await expect(page.locator('iframe')).toHaveCount(0);
    await expectNoReport(page);
    expect(asked.join()).not.toContain('ai-report');

    await consent.click();
    await openTab(page, 'Coach');
    await expect(page.getByText('No TYT assessment yet')).toBeVisible();
    await expect(status).toHaveText('2 of 3 left today');
  });

test('withdrawing on another device clears this one at its next contact', async ({
  page,
  server,
}) => {
  const deniz = await Api.signIn(server, DENIZ.email);
  await deniz.call('PUT', '/me/consent', { aiConsent: false });
  await returnToApp(page);
  await expect(coachOn(page).consent).not.toBeChecked();
  await expectNoReport(page);
});

test('an answer still on its way is dropped, even if consent is given again', async ({
  page,
}) => {
  const [written, markWritten] = latch();
  const [released, release] = latch();
  await page.route('**/me/ai-report', async route => {
    const response = await route.fetch();
    markWritten();
    await released;
    await route.fulfill({ response });
  });
  const { consent, generate } = coachOn(page);
  await generate.click();
  await written;
  await consent.click();
  await expect(consent).not.toBeChecked();
  await consent.click();
  await expect(page.getByText('No TYT assessment yet')).toBeVisible();

  release();
  await expect(page.getByText('The assessment was discarded')).toBeVisible();
  await expectNoReport(page);
});
