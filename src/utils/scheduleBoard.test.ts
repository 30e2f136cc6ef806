import { abbreviateName, abbreviateTimeRange } from './scheduleBoard';

test.each([
  ['Ana Maria Ribeiro', 'Ana R.'],
  ['Madonna', 'Madonna'],
  ['Piotr  Łukasz ', 'Piotr Ł.'],
  ['Rui A\u0301vila', 'Rui Á.'],
])('%s is abbreviated to %s', (fullName, expected) => {
  expect(abbreviateName(fullName)).toBe(expected);
});

test.each([
  ['08:00', '17:00', '08–17'],
  ['07:30', '16:00', '07:30–16'],
])('%s to %s is abbreviated to %s', (startTime, endTime, expected) => {
  expect(abbreviateTimeRange(startTime, endTime)).toBe(expected);
});
