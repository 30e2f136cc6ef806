import BeachIcon from '@hugeicons/core-free-icons/BeachIcon';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryView } from '@/components/common';
import { ScheduleDayRow } from '@/components/schedule/ScheduleDayRow';
import { UpcomingLeave } from '@/components/schedule/UpcomingLeave';
import { WeekStepper } from '@/components/schedule/WeekStepper';
import { Banner, Button, Footer, ListSkeleton, RowGroup, ScreenContent } from '@/components/ui';
import { useMySchedule } from '@/hooks/schedule/useMySchedule';
import { useToday } from '@/hooks/useToday';
import { useAppNavigation, useSelectedDate } from '@/navigation/hooks';
import { listWorkWeek } from '@/utils/workCalendar';

export function MyScheduleScreen(): ReactElement {
  const { t } = useTranslation(['schedule', 'leave']);
  const navigation = useAppNavigation();
  const query = useMySchedule();
  const today = useToday();
  const [date, setDate] = useSelectedDate();

  return (
    <QueryView query={query} skeleton={<ListSkeleton count={7} />}>
      {(schedule) => (
        <>
          <ScreenContent onRefresh={query.refetch}>
            <WeekStepper date={date} onChange={setDate} />
            {schedule.assignments.length === 0 && (
              <Banner title={t('mine.noProjects')} message={t('mine.noProjectsMessage')} />
            )}
            <RowGroup>
              {listWorkWeek(schedule, date).map((day) => (
                <ScheduleDayRow
                  key={day.date}
                  schedule={schedule}
                  day={day}
                  isToday={day.date === today}
                />
              ))}
            </RowGroup>
            <UpcomingLeave schedule={schedule} />
          </ScreenContent>
          <Footer bordered={false}>
            <Button
              variant="tinted"
              icon={BeachIcon}
              label={t('leave:request.action')}
              onPress={() => navigation.navigate('LeaveEditor')}
            />
          </Footer>
        </>
      )}
    </QueryView>
  );
}
