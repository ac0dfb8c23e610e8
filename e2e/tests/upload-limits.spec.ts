import {
  EXAMS,
  WORKBOOK_LIMITS,
  sheetHeaders,
} from '@exam-results/core/constants';
import { expect, sheetOf, signIn, test } from '../harness';
import {
  TEACHER,
  addClass,
  askForPreview,
  button,
  chooseFile,
  confirmButton,
  field,
  rowsOf,
  startUpload,
} from '../harness/staff';
import { DENIZ } from '../harness/student';

test.beforeEach(async ({ admin, page, server }) => {
  await addClass(admin, [DENIZ.fullName]);
  await signIn(page, server, TEACHER.email);
});

test('a file over 5 MB is refused as it is picked, and one of 5 MB is not', async ({
  page,
}) => {
  await startUpload(page, Buffer.alloc(WORKBOOK_LIMITS.bytes + 1));
  await expect(page.getByRole('alert')).toContainText('larger than 5 MB');
  await expect(button(page, 'Continue')).toHaveCount(0);
  await chooseFile(page, Buffer.alloc(WORKBOOK_LIMITS.bytes));
  await expect(field(page, 'Exam name')).toBeVisible();
});

test('a value under an empty header is told by the header’s cell', async ({
  page,
}) => {
  const counts = [30, 8, 2, 10, 0, 10, 20, 0, 20, 5, 0, 15];
  await startUpload(
    page,
    await sheetOf([sheetHeaders(EXAMS.TYT), [1001, ...counts, 63]]),
  );
  await askForPreview(page);
  await expect(page.getByRole('alert')).toContainText(
    'empty but have values under them: N1.',
  );
});

test('a preview that is gone at confirming is renewed from the same file', async ({
  page,
}) => {
  await startUpload(page, rowsOf(60));
  await askForPreview(page);
  // The server removes an expired preview, and then knows its id no better than this one.
  await page.route(
    '**/confirm',
    route =>
      route.continue({
        url: route
          .request()
          .url()
          .replace(/[^/]+\/confirm/, `${crypto.randomUUID()}/confirm`),
      }),
    { times: 1 },
  );
  await confirmButton(page).click();
  await expect(page.getByRole('alert')).toContainText('kept for 30 minutes');
  await button(page, 'Preview again').click();
  await confirmButton(page).click();
  await expect(page.getByText('1 student received their result')).toBeVisible();
});
