import { buildSchedule, buildScheduleAssignment } from '@dev/testing/scheduleFixtures';

import cases from '../../server/internal/project/testdata/eligibility.json';
import { getIneligibilityCode } from './eligibleProjects';
import { getEffectiveSpan } from './projectDates';

test.each(cases)(
  '$name',
  ({ projectStatus, projectEndDate, assignments, workDate, expectedCode }) => {
    const project = { startDate: '2026-01-05', endDate: projectEndDate };
    const schedule = buildSchedule({
      assignments: assignments.map((dates) =>
        buildScheduleAssignment({
          ...dates,
          projectStatus,
          lastShiftDate: getEffectiveSpan(dates, project).endDate,
        }),
      ),
    });

    expect(getIneligibilityCode(schedule, 'project-1', workDate)).toBe(expectedCode);
  },
);
