import { expect, expectAccessible, openTab, signIn, test } from '../harness';
import { EXAM, TEACHER, addClass, button, rowsOf } from '../harness/staff';
import { DENIZ, graphPoints, latestNet } from '../harness/student';

const NAMES = [DENIZ.fullName, 'Ece Aydın', 'İlker Işık', 'Zeynep Er'];

test('check 10: a student is refused another’s results, and a teacher sees only their own sections', async ({
  admin,
  page,
  server,
  newDevice,
}) => {
  await addClass(admin, [DENIZ.fullName]);
  const other = await admin.addSection('12-B');
  const stranger = await admin.addStudent('1002', 'Ece Aydın', [other.id]);
  const { examId } = await admin.upload({ ...EXAM, rows: rowsOf(60, 70) });

  // The student's own screen, with its request turned to the other student's data.
  await page.route('**/me/stats?*', route =>
    route.continue({
      url: route.request().url().replace('/me/', `/students/${stranger.id}/`),
    }),
  );
  const asking = page.waitForRequest('**/me/stats?*');
  await signIn(page, server, DENIZ.email);
  await expect(
    page.getByText('Your account does not have access to this.'),
  ).toBeVisible();
  await expect(latestNet(page)).toHaveCount(0);
  const { authorization = '' } = (await asking).headers();
  const answer = await fetch(
    `${server.url}/students/${stranger.id}/results?examId=${examId}`,
    { headers: { authorization } },
  );
  expect(answer.status).toBe(403);

  const desk = await newDevice();
  await signIn(desk, server, TEACHER.email);
  await expect(desk.getByTestId('ranked-row')).toHaveText([/Deniz Yalçın/]);
});

test('check 11: a net that fell 15% is on the risk list with its figures', async ({
  admin,
  page,
  server,
}) => {
  await addClass(admin, NAMES.slice(0, 3));
  await admin.upload({ ...EXAM, rows: rowsOf(80, 70, 70) });
  await admin.upload({
    name: '2. TYT',
    date: '2024-10-24',
    rows: rowsOf(68, 72),
  });
  await signIn(page, server, TEACHER.email);
  await expect(page.getByTestId('ranked-row').nth(1)).toContainText(
    /İlker Işık.*Net from 17 October/,
  );
  await openTab(page, 'Risk');
  await expect(page.getByTestId('risk-row')).toHaveText([
    /Deniz Yalçın.*Net fell 15%: 80 → 68/,
    /İlker Işık.*No result in 2\. TYT/,
  ]);
  await expectAccessible(page);

  await page.getByTestId('risk-row').first().click();
  await expect(latestNet(page)).toContainText('68 / 120');
  await graphPoints(page).first().click();
  await expect(page.getByTestId('exam-total')).toContainText('80 / 120');
});

test('equal nets share a rank, and offline the list stays while uploading is disabled', async ({
  admin,
  page,
  server,
  context,
}) => {
  await addClass(admin, NAMES);
  await admin.upload({ ...EXAM, rows: rowsOf(60, 70, 70) });
  await signIn(page, server, TEACHER.email);
  const ranking = [/^1Ece/, /^1İlker/, /^3Deniz/, /^–Zeynep ErNo result yet/];
  await expect(page.getByTestId('ranked-row')).toHaveText(ranking);
  await expectAccessible(page);

  await context.setOffline(true);
  await openTab(page, 'Upload');
  await expect(button(page, 'Upload a report')).toBeDisabled();
  await expect(page.getByText('Uploading needs a connection')).toBeVisible();
  await openTab(page, 'Students');
  await expect(page.getByTestId('ranked-row')).toHaveText(ranking);
});
