import { buildEntryValues, toQueueItems } from '@dev/testing/clockFixtures';

import { applyQueuedEntries } from './queuedEntries';

const stored = buildEntryValues();
const update = { kind: 'entryUpdate', id: '1', previous: stored, entry: { ...stored, hours: 4 } };

test('a pending edit changes only its own fields of the server row', () => {
  const serverRow = { ...stored, description: 'Edited on another phone' };

  const entries = applyQueuedEntries([serverRow], toQueueItems([update]), 0);

  expect(entries).toEqual([{ ...serverRow, hours: 4, isPending: true }]);
});

test('a pending create adds a row and a pending delete removes one', () => {
  const entry = buildEntryValues();
  const items = toQueueItems([
    { kind: 'entryCreate', id: '1', entry },
    { kind: 'entryDelete', id: '2', entry: stored },
  ]);

  expect(applyQueuedEntries([stored], items, 0)).toEqual([{ ...entry, isPending: true }]);
});

test('the server copy wins over a refused edit', () => {
  const items = toQueueItems([update], 'report_locked');

  expect(applyQueuedEntries([stored], items, 0)).toEqual([{ ...stored, isPending: false }]);
});

test('an uploaded edit applies only to rows that were fetched before it', () => {
  const items = [{ ...update, delivery: { status: 'uploaded', uploadedAt: 100 } }];

  expect(applyQueuedEntries([stored], items, 99)).toMatchObject([{ hours: 4, isPending: false }]);
  expect(applyQueuedEntries([stored], items, 101)).toMatchObject([{ hours: 8 }]);
});
