import { isInitiallyExpanded } from './reportReview';

const cleanDay = { hasWarning: false, hasHoursWarning: false };
const flaggedDay = { hasWarning: true, hasHoursWarning: false };
const deviatingDay = { hasWarning: true, hasHoursWarning: true };

function listExpandedDays(days) {
  return days.filter((day) => isInitiallyExpanded(day, days));
}

test('a day with only a flag starts expanded', () => {
  expect(listExpandedDays([cleanDay, flaggedDay])).toEqual([flaggedDay]);
});

test('a warning about hours keeps the days with only a flag collapsed', () => {
  expect(listExpandedDays([flaggedDay, deviatingDay])).toEqual([deviatingDay]);
});
