import { buildSummary, buildWaitingReport } from '@dev/testing/approvalFixtures';

import { buildInboxRows, findNextReportId } from './approvalInbox';

const warned = (name, overrides) =>
  buildWaitingReport(name, { warnings: ['open_shift'], ...overrides });

function listRowKeys(loadedReports, allReports = loadedReports) {
  return buildInboxRows(loadedReports, buildSummary(allReports), false).map((row) => row.key);
}

describe('buildInboxRows', () => {
  test('a single group has no heading', () => {
    expect(listRowKeys([warned('Jonas'), buildWaitingReport('Elena')])).toEqual([
      'ownPeople-warnings',
      'Jonas',
      'ownPeople-clean',
      'ownPeople-approve',
      'Elena',
    ]);
  });

  test('own people and others each have a heading', () => {
    expect(listRowKeys([warned('Jonas'), warned('Elena', { isOwnPeople: false })])).toEqual([
      'ownPeople',
      'ownPeople-warnings',
      'Jonas',
      'others',
      'others-warnings',
      'Elena',
    ]);
  });

  test('clean reports behind many warnings are approved from the top, before they have loaded', () => {
    const firstPage = ['A', 'B', 'C', 'D'].map((name) => warned(name));

    expect(listRowKeys(firstPage, [...firstPage, buildWaitingReport('Elena')])[0]).toBe(
      'ownPeople-shortcut',
    );
  });
});

test.each([
  ['follows the current one', 'b', [], 'c'],
  ['continues from the top', 'c', [], 'a'],
  ['skips those just decided', 'c', ['a'], 'b'],
  ['is the first when the current one is not listed', 'z', [], 'a'],
  ['is undefined after the last', 'c', ['a', 'b'], undefined],
])('the next report %s', (_name, currentId, decidedIds, expected) => {
  const reports = [{ id: 'a' }, { id: 'b' }, { id: 'c' }];

  expect(findNextReportId(reports, currentId, decidedIds)).toBe(expected);
});
