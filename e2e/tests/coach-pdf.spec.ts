import { extractText, getDocumentProxy } from 'unpdf';
import { expect, returnToApp } from '../harness';
import { WEEK, openCoach, test } from '../harness/coach';
import { DENIZ, giveExam } from '../harness/student';

const NAME = 'Işıl <i>Çağlayan</i>';
const ASSESSMENT = [
  'Öğrendiğin her şey işe yarıyor: ÇĞİÖŞÜ çğıöşü.',
  '<script>document.body.remove()</script> &amp; "{{when}}" $t(coach.tab)',
];
const PLAN = [
  ...WEEK,
  {
    day: 7,
    subjectKey: 'fen',
    minutes: 120,
    task: '</td><img src="/x.png" onerror="alert(1)">',
  },
];

test.use({ locale: 'tr-TR' });

test('check 9: the page that "Share PDF" prints is an A4 PDF of the assessment and the plan', async ({
  page,
  server,
  admin,
  chat,
  newDevice,
}) => {
  await admin.addStudent(DENIZ.studentNo, NAME);
  await giveExam(admin, 1, 60);
  chat.answer = async () => ({ assessment: ASSESSMENT.join('\n'), plan: PLAN });
  const { consent, generate, days } = await openCoach(page, server, 'Koç');
  await consent.click();
  await generate.click();
  await expect(days).toHaveCount(7);
  expect(chat.requests[0]?.messages[0]?.content).toContain('Türkçe yaz');
  await giveExam(admin, 2, 66);
  await returnToApp(page);
  await expect(page.getByText('Güncel değil')).toBeVisible();

  await page.getByRole('button', { name: 'PDF paylaş' }).click();
  const source = await page.locator('iframe').getAttribute('srcdoc');
  // Unlike the app's frame, and like a phone's renderer, this page may run scripts.
  const paper = await newDevice();
  await paper.setContent(source ?? '');
  await expect(paper.locator('script, img, link, i')).toHaveCount(0);
  const bytes = await paper.pdf({ preferCSSPageSize: true });

  const pdf = await getDocumentProxy(new Uint8Array(bytes));
  const [, , width = 0, height = 0] = (await pdf.getPage(1)).view;
  expect([pdf.numPages, Math.round(width), Math.round(height)]).toEqual([
    1, 595, 842,
  ]);
  const { text } = await extractText(pdf, { mergePages: true });
  for (const expected of [
    'TYT koç raporu',
    NAME,
    'Yapay zekâ yazdı',
    'Güncel değil',
    ...ASSESSMENT,
    ...WEEK.map(
      ({ day, minutes, task }) =>
        `${day}. gün ${day % 2 ? 'Matematik' : 'Türkçe'} ${minutes} dk ${task}`,
    ),
    `Fen 120 dk ${PLAN[7]?.task}`,
  ])
    expect(text).toContain(expected);
});
