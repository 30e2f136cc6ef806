import { buildTask } from '@dev/testing/taskFixtures';

import { groupByProject, isOverdue, searchTasks } from './tasks';

beforeEach(() => jest.useFakeTimers({ now: new Date('2027-01-14T14:30:00Z') }));
afterEach(() => jest.useRealTimers());

test.each([
  ['due yesterday', { dueDate: '2027-01-13' }, true],
  ['due today', { dueDate: '2027-01-14' }, false],
  ['done and due yesterday', { dueDate: '2027-01-13', status: 'done' }, false],
  ['without a due date', {}, false],
  [
    'whose site has passed midnight',
    { dueDate: '2027-01-14', timeZone: 'Australia/Brisbane' },
    true,
  ],
])('isOverdue of a task %s', (_name, fields, expected) => {
  expect(isOverdue(buildTask(fields))).toBe(expected);
});

test('overdue tasks and their projects come first', () => {
  const zinc = { projectId: 'project-2', projectName: 'Zinc plant' };

  const groups = groupByProject([
    buildTask({ id: 'undated' }),
    buildTask({ id: 'upcoming', dueDate: '2027-01-20' }),
    buildTask({ id: 'today', dueDate: '2027-01-14', ...zinc }),
    buildTask({ id: 'overdue', dueDate: '2027-01-13', ...zinc }),
  ]);

  expect(groups.map(({ tasks }) => tasks.map(({ id }) => id))).toEqual([
    ['overdue', 'today'],
    ['upcoming', 'undated'],
  ]);
});

test('search needs every word, in any case and without accents', () => {
  const expected = buildTask({ title: 'Revisão geral' });

  expect(searchTasks([buildTask(), expected], 'ne-204 REVISAO')).toEqual([expected]);
});
