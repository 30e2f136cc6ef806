import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { LeaveCard } from '@/components/leave/LeaveCard';
import { SectionHeader, Text } from '@/components/ui';
import { useToday } from '@/hooks/useToday';
import { useAppNavigation } from '@/navigation/hooks';
import { countWorkingDays } from '@/utils/leave';
import type { MySchedule } from '@/utils/workCalendar';

/** The user's pending leave, and approved leave that has not ended. */
export function UpcomingLeave({ schedule }: { schedule: MySchedule }): ReactElement {
  const { t } = useTranslation('schedule');
  const navigation = useAppNavigation();
  const today = useToday();
  const upcomingLeave = schedule.leave.filter(
    ({ status, endDate }) => status === 'pending' || endDate >= today,
  );

  return (
    <>
      <SectionHeader
        title={t('mine.upcomingLeave')}
        action={{ label: t('mine.allLeave'), onPress: () => navigation.navigate('MyLeave') }}
      />
      {upcomingLeave.map((leave) => (
        <LeaveCard
          key={leave.id}
          leave={{
            ...leave,
            workingDayCount: countWorkingDays(schedule, leave.startDate, leave.endDate),
          }}
        />
      ))}
      {upcomingLeave.length === 0 && <Text color="muted">{t('mine.noUpcomingLeave')}</Text>}
    </>
  );
}
