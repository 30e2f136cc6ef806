import { buildScheduleAssignment } from '@dev/testing/scheduleFixtures';
import { buildTimeEntry } from '@dev/testing/timesheetFixtures';

import { getDefaultProjectId, listProposals, listRecentDescriptions } from './suggestions';

function buildShift(projectId, minutes) {
  return { projectId, projectCode: projectId, workedSeconds: minutes * 60 };
}

function listProposedHours(shifts, entries = []) {
  return listProposals(shifts, entries).map(({ projectId, hours }) => [projectId, hours]);
}

test("a project's shifts are added, then rounded to the nearest quarter hour", () => {
  const shifts = [buildShift('a', 124), buildShift('b', 67), buildShift('a', 124)];

  expect(listProposedHours(shifts)).toEqual([
    ['a', 4.25],
    ['b', 1],
  ]);
});

test('hours entered on any project are not proposed again', () => {
  const entries = [
    buildTimeEntry({ projectId: 'a', hours: 5 }),
    buildTimeEntry({ projectId: 'b', hours: 1.5 }),
  ];

  expect(listProposedHours([buildShift('a', 510)], entries)).toEqual([['a', 2]]);
});

test('a shift that rounds to zero proposes nothing', () => {
  expect(listProposedHours([buildShift('a', 7)])).toEqual([]);
});

test('a proposal stays within 24 hours', () => {
  expect(listProposedHours([buildShift('a', 26 * 60)])).toEqual([['a', 24]]);
});

test("recent descriptions are distinct, with the project's own first", () => {
  const entries = [
    buildTimeEntry({ projectId: 'b', description: 'Training' }),
    buildTimeEntry({ projectId: 'a', description: 'Loop checks' }),
    buildTimeEntry({ projectId: 'a', description: 'Loop checks' }),
  ];

  expect(listRecentDescriptions(entries, 'a')).toEqual(['Loop checks', 'Training']);
});

test('the default project is the last used one that is still eligible', () => {
  const entries = ['closed', 'b', 'a'].map((projectId) => buildTimeEntry({ projectId }));
  const projects = ['a', 'b'].map((projectId) => buildScheduleAssignment({ projectId }));

  expect(getDefaultProjectId(entries, projects)).toBe('b');
});
