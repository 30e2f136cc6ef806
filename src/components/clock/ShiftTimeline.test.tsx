import { screen } from '@testing-library/react-native';

import { applyShiftChanges } from '@/utils/queuedShifts';
import { renderScreen } from '@dev/testing';
import { buildShift, toQueueItems } from '@dev/testing/clockFixtures';

import { ShiftTimeline } from './ShiftTimeline';

const RECORDED = buildShift('2027-01-13T07:00:00Z', ['out', '2027-01-13T15:00:00Z']);
const RECORDED_PROJECT = {
  projectId: RECORDED.projectId,
  projectName: RECORDED.projectName,
  workLocationName: 'East refinery',
};
const OTHER_PROJECT = {
  projectId: 'project-2',
  projectName: 'Harbour substation',
  workLocationName: 'Pier 4',
};

function renderCorrected(overrides, recorded = RECORDED) {
  const correction = {
    kind: 'correction',
    id: 'correction-1',
    shiftId: recorded.id,
    project: RECORDED_PROJECT,
    workDate: recorded.workDate,
    startedAt: recorded.startedAt,
    endedAt: recorded.endedAt,
    breakMinutes: 0,
    reason: 'Wrong tap',
    ...overrides,
  };
  const [shift] = applyShiftChanges([recorded], toQueueItems([correction]), recorded.employeeId);
  return renderScreen(() => <ShiftTimeline shift={shift} />);
}

test('a shift that moved to another project names both projects', async () => {
  await renderCorrected({ project: OTHER_PROJECT });

  expect(screen.getByText(new RegExp(`^${RECORDED.projectName}`))).toBeOnTheScreen();
  expect(screen.getByText(/Moved to Harbour substation/)).toBeOnTheScreen();
});

test('the distance of a moved shift is from the location that it was clocked at', async () => {
  const events = [{ ...RECORDED.events[0], distanceM: 800, flags: ['outside_location'] }];

  await renderCorrected({ project: OTHER_PROJECT }, { ...RECORDED, ...RECORDED_PROJECT, events });

  expect(screen.getByText(/800 m from East refinery/)).toBeOnTheScreen();
});

test('a shift that moved to another day states the date that it was clocked on', async () => {
  await renderCorrected({
    workDate: '2027-01-12',
    startedAt: '2027-01-12T07:00:00Z',
    endedAt: '2027-01-12T15:00:00Z',
  });

  expect(screen.getByText(/Wed, 13 Jan/)).toBeOnTheScreen();
});
