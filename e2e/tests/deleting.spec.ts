import type { Me } from '@exam-results/core/contract';
import type { Page } from '@playwright/test';
import {
  ADMIN,
  Api,
  askForCode,
  expect,
  expectAccessible,
  openTab,
  returnToApp,
  signIn,
  test,
  type Server,
} from '../harness';
import { TEACHER } from '../harness/staff';
import {
  DENIZ,
  addDeniz,
  giveExam,
  giveExams,
  graphPoints,
  latestNet,
  storedText,
} from '../harness/student';

const EMPTY = { name: 'No results yet' };
const NOTHING_STORED = '[{},{},"",[],[]]';

test.beforeEach(async ({ admin, server }) => {
  const { section } = await addDeniz(admin);
  await admin.addAccount({
    ...TEACHER,
    role: 'teacher',
    sectionIds: [section.id],
  });
  await giveExams(await Api.signIn(server, TEACHER.email), [60, 66, 72]);
});

async function signInDeniz(page: Page, server: Server) {
  await signIn(page, server, DENIZ.email);
  await expect.poll(() => storedText(page)).toContain('3. TYT');
}

/** Opens a deletion's dialog, from Profile or the header's account button, and types the word. */
async function prepare(page: Page, name: string) {
  await page
    .getByRole('tab', { name: 'Profile' })
    .or(page.getByRole('button', { name: 'Account', exact: true }))
    .click();
  await page.getByRole('button', { name }).click();
  const dialog = page.getByRole('dialog');
  const confirm = dialog.getByRole('button', { name: 'Delete', exact: true });
  await expect(dialog.getByRole('list', { name: 'Will stay' })).toBeVisible();
  await expect(confirm).toBeDisabled();
  await dialog.getByRole('textbox', { name: 'Type DELETE' }).fill('delete');
  await expect(confirm).toBeEnabled();
  return { dialog, confirm };
}

/** The server gets the next deletion, and its answer never arrives. */
function loseNextAnswer(page: Page) {
  let lost = false;
  return page.route(/\/me(\/results)?$/, async route => {
    if (lost || route.request().method() !== 'DELETE') return route.continue();
    lost = true;
    await route.fetch();
    await route.abort();
  });
}

for (const { role, email, says } of [
  { role: 'student', email: DENIZ.email, says: '3 exam results' },
  { role: 'teacher', email: TEACHER.email, says: '3 uploads of yours' },
  {
    role: 'administrator',
    email: ADMIN.email,
    says: 'exam-results create-admin <email> <full name>',
  },
])
  test(`check 12: a deleted ${role} finds no account`, async ({
    page,
    server,
  }) => {
    await signIn(page, server, email);
    await expect.poll(() => storedText(page)).toContain(email);
    const { dialog, confirm } = await prepare(page, 'Delete account');
    await expect(dialog).toContainText(says);
    await expectAccessible(page);
    await confirm.click();

    await expect(page.getByRole('alert')).toContainText(
      'Your account has been deleted',
    );
    await askForCode(page, email);
    await expect(
      page.getByText('No account found; contact your institution.'),
    ).toBeVisible();
    expect(await storedText(page)).toBe(NOTHING_STORED);
  });

test('deleted results leave both devices and never return, while new exams arrive', async ({
  page,
  server,
  admin,
  newDevice,
}) => {
  await giveExam(admin, 3, 73);
  const second = await newDevice();
  await signInDeniz(second, server);
  await graphPoints(second).last().click();
  await signInDeniz(page, server);
  const deletions: string[] = [];
  page.on(
    'request',
    request => request.method() === 'DELETE' && deletions.push(request.url()),
  );

  const { dialog, confirm } = await prepare(page, 'Delete my results');
  await expect(dialog.getByRole('listitem')).toContainText([
    '3 exam results',
    '1 result in a replaced',
    'New exams will still arrive',
    'cannot be recalled',
  ]);
  await confirm.dblclick();
  await expect(page.getByRole('heading', EMPTY)).toBeVisible();
  expect(deletions).toHaveLength(1);
  expect(await storedText(page)).not.toContain('. TYT');

  await returnToApp(second);
  await expect(second.getByText('This exam is no longer here')).toBeVisible();
  expect(await storedText(second)).not.toContain('. TYT');

  await expect(giveExam(admin, 3, 74)).rejects.toThrow('nothing_matched');
  await giveExam(admin, 4, 80);
  await returnToApp(page);
  await expect(latestNet(page)).toContainText('80 / 120');
  await expect(graphPoints(page)).toHaveCount(1);
});

test('a second browser is cleared by its next request after the account is deleted', async ({
  page,
  server,
}) => {
  await signInDeniz(page, server);
  await (await Api.signIn(server, DENIZ.email)).call('DELETE', '/me');
  await returnToApp(page);
  await expect(page.getByText('You are no longer signed in')).toBeVisible();
  expect(await storedText(page)).toBe(NOTHING_STORED);
});

test('signing out ends the token, and the next person sees nothing of the last', async ({
  page,
  server,
  admin,
}) => {
  await admin.addStudent('1002', 'Ece Kaya');
  const signedIn = page.waitForRequest('**/me/stats*');
  await signInDeniz(page, server);
  const { authorization = '' } = (await signedIn).headers();
  await openTab(page, 'Profile');
  await expectAccessible(page);
  await page.getByRole('button', { name: 'Sign out' }).click();
  await expect(page.getByRole('button', { name: 'Send code' })).toBeVisible();
  expect(await storedText(page)).toBe(NOTHING_STORED);
  expect(
    (await fetch(`${server.url}/me`, { headers: { authorization } })).status,
  ).toBe(401);

  // With no answers to replace it, anything left over would show.
  await page.route(/\/me\b/, () => {});
  await signIn(page, server, 's1002@example.com');
  await expect(page.getByRole('heading', EMPTY)).toBeVisible();
  await expect(page.locator('body')).not.toContainText(/Deniz|TYT/);
  await expect.poll(() => storedText(page)).toContain('Ece Kaya');
  expect(await storedText(page)).not.toMatch(/Deniz|TYT/);
});

test('a server error says that nothing was deleted, and the retry deletes', async ({
  page,
  server,
}) => {
  await signInDeniz(page, server);
  await page.route(
    '**/me/results',
    route =>
      route.fulfill({
        status: 500,
        json: { code: 'server_error', message: '' },
      }),
    { times: 1 },
  );
  const { dialog, confirm } = await prepare(page, 'Delete my results');
  await confirm.click();
  await expect(dialog.getByRole('alert')).toContainText('Nothing was deleted');
  expect(await storedText(page)).toContain('3. TYT');
  await dialog.getByRole('button', { name: 'Try again' }).click();
  await expect(page.getByRole('heading', EMPTY)).toBeVisible();
});

test('a lost answer to deleting results claims nothing, and the retry ends the same', async ({
  page,
  server,
}) => {
  await signInDeniz(page, server);
  await loseNextAnswer(page);
  const { dialog, confirm } = await prepare(page, 'Delete my results');
  await confirm.click();
  await expect(dialog.getByRole('alert')).toContainText(
    'may or may not have happened',
  );
  await dialog.getByRole('button', { name: 'Try again' }).click();
  await expect(page.getByRole('heading', EMPTY)).toBeVisible();
  expect(await storedText(page)).not.toContain('. TYT');
});

test('a lost answer to deleting the account ends at sign-in, with the device cleared', async ({
  page,
  server,
}) => {
  await signInDeniz(page, server);
  await loseNextAnswer(page);
  const { dialog, confirm } = await prepare(page, 'Delete account');
  await confirm.click();
  await expect(dialog.getByRole('alert')).toContainText(
    'may or may not have happened',
  );
  await expect(page.getByText('Your account has been deleted')).toBeVisible();
  expect(await storedText(page)).toBe(NOTHING_STORED);
});

test('the AI switch is off at first, and follows the keyboard and the server', async ({
  page,
  server,
}) => {
  const deniz = await Api.signIn(server, DENIZ.email);
  await signInDeniz(page, server);
  await openTab(page, 'Profile');
  const toggle = page.getByRole('switch', { name: 'Allow AI' });
  await expect(toggle).not.toBeChecked();
  for (const checked of [true, false]) {
    await toggle.press('Space');
    await expect(toggle).toBeChecked({ checked });
    expect((await deniz.call<Me>('GET', '/me')).aiConsent).toBe(checked);
  }
});
