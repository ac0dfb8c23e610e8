import {
  ADMIN,
  Api,
  expect,
  expectAccessible,
  openTab,
  returnToApp,
  signIn,
  test,
} from '../harness';
import {
  EXAM,
  TEACHER,
  addClass,
  askForPreview,
  button,
  chooseFile,
  confirmButton,
  field,
  rowsOf,
} from '../harness/staff';
import { DENIZ, graphPoints, latestNet } from '../harness/student';

test('an empty server goes through sections, accounts and an upload to a student’s screen', async ({
  page,
  server,
  newDevice,
}) => {
  await signIn(page, server, ADMIN.email);
  await button(page, /Create the sections/).click();
  await field(page, 'Section name').fill('12-A');
  await page.keyboard.press('Enter');
  await expect(field(page, 'Grade')).toBeFocused();
  await field(page, 'Grade').fill('12');
  await expectAccessible(page);
  await button(page, 'Save').click();

  await button(page, /Create the accounts/).click();
  await page.getByRole('checkbox', { name: '12-A' }).click();
  await field(page, 'Full name').fill(DENIZ.fullName);
  await field(page, 'E-mail address').fill(DENIZ.email);
  await field(page, 'Student number').fill('01001');
  await button(page, 'Save and add another').click();
  await expect(field(page, 'Full name')).toHaveValue('');
  await expect(field(page, 'Full name')).toBeFocused();
  await page.getByRole('radio', { name: 'Teacher' }).click();
  await field(page, 'Full name').fill(TEACHER.fullName);
  await field(page, 'E-mail address').fill(DENIZ.email);
  await button(page, 'Save').click();
  await expect(field(page, 'E-mail address')).toHaveAccessibleDescription(
    /Another account has this e-mail/,
  );
  await expectAccessible(page);
  await field(page, 'E-mail address').fill(TEACHER.email);
  await button(page, 'Save').click();

  await button(page, /Upload the first report/).click();
  await chooseFile(page, rowsOf(72));
  await askForPreview(page);
  await confirmButton(page).click();
  await button(page, 'Done').click();
  await expect(page.getByTestId('exam-row')).toContainText('1 student');

  const [phone, desk] = [await newDevice(), await newDevice()];
  await signIn(phone, server, DENIZ.email);
  await expect(latestNet(phone)).toContainText('72 / 120');
  await signIn(desk, server, TEACHER.email);
  await expect(desk.getByTestId('ranked-row')).toHaveText([/^1Deniz.*72/]);
});

test.describe('with two exams', () => {
  const SECOND = { name: '2. TYT', date: '2024-10-24' };

  test.beforeEach(async ({ admin }) => {
    await addClass(admin, [DENIZ.fullName, 'İlker Işık']);
    await admin.upload({ ...EXAM, rows: rowsOf(60, 65) });
    await admin.upload({ ...SECOND, rows: rowsOf(70, 66) });
  });

  test('check 6: undoing a replacement brings back the earlier nets and status', async ({
    admin,
    page,
    server,
    newDevice,
  }) => {
    await admin.upload({ ...SECOND, rows: rowsOf(50, 66) });
    const phone = await newDevice();
    await signIn(phone, server, DENIZ.email);
    await expect(latestNet(phone)).toContainText(/Falling.*50 \/\s120/);

    await signIn(page, server, ADMIN.email);
    await openTab(page, 'Uploads');
    await button(page, 'Undo upload: 2. TYT, Version 2').click();
    await expect(page.getByRole('dialog')).toContainText(
      'go back to the results of version 1',
    );
    await expect(button(page, 'Undo')).toBeEnabled();
    await expectAccessible(page);
    await page.route('**/undo', route => route.fulfill({ status: 500 }), {
      times: 1,
    });
    await button(page, 'Undo').click();
    await button(page, 'Try again').click();
    await expect(page.getByTestId('upload-row')).toContainText([
      'Undone',
      'Applied',
      'Applied',
    ]);
    await returnToApp(phone);
    await expect(latestNet(phone)).toContainText(/Rising.*70 \/\s120/);
  });

  test('check 7: a removed exam leaves the graphs and the rankings', async ({
    page,
    server,
    newDevice,
  }) => {
    await signIn(page, server, ADMIN.email);
    await button(page, 'Remove from all students: 2. TYT').click();
    const name = field(page, 'Type the exam’s name to confirm');
    await name.fill('1. TYT');
    await expect(button(page, 'Remove')).toBeDisabled();
    await name.fill('2. tyt');
    await button(page, 'Remove').click();
    await expect(page.getByTestId('exam-row')).toContainText([
      'Removed',
      '2 students',
    ]);
    await expect(page.getByRole('dialog')).toHaveCount(0);
    await expectAccessible(page);

    const [phone, desk] = [await newDevice(), await newDevice()];
    await signIn(phone, server, DENIZ.email);
    await expect(graphPoints(phone)).toHaveCount(1);
    await signIn(desk, server, TEACHER.email);
    await expect(desk.getByTestId('ranked-row')).toHaveText([
      /^1İlker.*65/,
      /^2Deniz.*60/,
    ]);
  });

  test('a search folds Turkish letters, and the account it finds is edited, deactivated and reactivated', async ({
    page,
    server,
  }) => {
    await signIn(page, server, ADMIN.email);
    await openTab(page, 'Accounts');
    const rows = page.getByTestId('account-row');
    await expect(rows).toHaveCount(4);
    const search = page.getByLabel('Search');
    await search.fill('YALCIN');
    await expect(rows).toHaveText([/Deniz Yalçın/]);
    await search.fill('ilker isik');
    await expect(rows).toHaveText([/İlker Işık/]);
    await expectAccessible(page);

    await rows.click();
    await field(page, 'Full name').fill('İlker Can Işık');
    await page.goBack();
    await button(page, 'Stay').click();
    await button(page, 'Deactivate account').click();
    await button(page, 'Deactivate').click();
    await button(page, 'Save').click();
    await expect(rows).toHaveText([/İlker Can Işık.*Deactivated/]);
    await rows.click();
    await button(page, 'Reactivate account').click();
    await button(page, 'Reactivate').click();
    await expect(page.getByRole('dialog')).toHaveCount(0);
    await button(page, 'Back').click();
    await expect(rows).not.toContainText('Deactivated');
  });

  test('an open form closes when its own account is deleted, and not for another’s deletion', async ({
    page,
    server,
  }) => {
    await signIn(page, server, ADMIN.email);
    await openTab(page, 'Accounts');
    await button(page, /Deniz Yalçın/).click();
    await field(page, 'Full name').fill('Deniz Can Yalçın');
    await (await Api.signIn(server, 's1002@example.com')).call('DELETE', '/me');
    await returnToApp(page);
    await expect(page.getByTestId('account-row')).toHaveCount(3);
    await expect(field(page, 'Full name')).toHaveValue('Deniz Can Yalçın');

    await (await Api.signIn(server, DENIZ.email)).call('DELETE', '/me');
    await returnToApp(page);
    await expect(page.getByText('This account was deleted')).toBeVisible();
    await expect(field(page, 'Full name')).toHaveCount(0);
    await button(page, 'Back').click();
    await expect(page.getByTestId('account-row')).toHaveCount(2);
  });

  test('a section is renamed, and offline every change is disabled with the reason', async ({
    page,
    server,
    context,
  }) => {
    await signIn(page, server, ADMIN.email);
    await openTab(page, 'Uploads');
    await expect(page.getByTestId('upload-row')).toHaveCount(2);
    await openTab(page, 'Accounts');
    await button(page, 'Sections').click();
    await page.getByTestId('section-row').click();
    await field(page, 'Section name').fill('12-Fen');
    await button(page, 'Save').click();
    await expect(page.getByTestId('section-row')).toContainText('12-Fen');
    await button(page, 'Back').click();

    await context.setOffline(true);
    for (const [tab, action] of [
      ['Accounts', 'New account'],
      ['Uploads', 'Undo upload: 1. TYT, Version 1'],
      ['Exams', 'Remove from all students: 1. TYT'],
    ] as const) {
      await openTab(page, tab);
      await expect(button(page, action)).toBeDisabled();
      await expect(
        page.getByText('a connection to the server').filter({ visible: true }),
      ).toBeVisible();
    }
  });
});

test('scrolling reaches the accounts past the first 100, and an edit there shows', async ({
  admin,
  page,
  server,
}) => {
  for (let number = 1001; number <= 1105; number++)
    await admin.addStudent(String(number), `Student ${number}`);
  await signIn(page, server, ADMIN.email);
  await openTab(page, 'Accounts');
  await expect(
    page.getByText('106 accounts').filter({ visible: true }),
  ).toBeVisible();
  const rows = page.getByTestId('account-row');
  await rows.first().hover();
  await expect(async () => {
    await page.mouse.wheel(0, 2000);
    expect(await rows.last().textContent()).toContain('Student 1105');
  }).toPass({ intervals: [50] });
  await expect(button(page, 'Show more')).toHaveCount(0);

  await rows.last().scrollIntoViewIfNeeded();
  // A tap as the list is still moving, so that its last scroll event comes when it is hidden.
  await rows.last().evaluate(
    (row: HTMLElement) =>
      new Promise(tapped => {
        document.addEventListener('scroll', () => tapped(row.click()), {
          capture: true,
          once: true,
        });
        row.closest('[tabindex]:not([data-testid])')?.scrollBy(0, -5);
      }),
  );
  await field(page, 'Full name').fill('Student 1105 Er');
  await button(page, 'Save').click();
  await expect(rows.filter({ hasText: 'Student 1105 Er' })).toBeInViewport();
});
