import { readTypedDay, typedDay } from '../typedDay';

test.each([
  '07.03.2026',
  ' 7.3.2026 ',
  '7/3/26',
  '7,3,2026',
  '07032026',
  '2026-03-07',
  typedDay('2026-03-07'),
])('%s is 7 March 2026', typed => {
  expect(readTypedDay(typed)).toBe('2026-03-07');
});

test.each([
  '',
  '7.3',
  '29.02.2026',
  '31.04.2026',
  '10.17.2026',
  '0.1.2026',
  '7.3.202',
])('"%s" is no day', typed => {
  expect(readTypedDay(typed)).toBeNull();
});
