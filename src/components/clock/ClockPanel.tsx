import PencilEdit02Icon from '@hugeicons/core-free-icons/PencilEdit02Icon';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { Footer, SectionHeader, Text, TextLink } from '@/components/ui';
import { useClockActions } from '@/hooks/clock/useClockActions';
import { useClockDay } from '@/hooks/clock/useClockDay';
import { useFormat } from '@/hooks/useFormat';
import { useAppNavigation } from '@/navigation/hooks';
import type { QueuedShift } from '@/types/sync';
import { findProject } from '@/utils/eligibleProjects';
import type { MySchedule, WorkDay } from '@/utils/workCalendar';

import { ClockButtons } from './ClockButtons';
import { ClockDial } from './ClockDial';
import { ClockHistory } from './ClockHistory';
import { ClockLayout } from './ClockLayout';
import { ForgottenShift } from './ForgottenShift';
import { LocationNotice } from './LocationNotice';
import { NoProjects } from './NoProjects';
import { ProjectCard } from './ProjectCard';

/** In a shorter window, two banners push the buttons out of view, so they move to a footer. */
const MIN_INLINE_BUTTONS_HEIGHT = 780;

function ScheduledTime({ day, projectId }: { day: WorkDay; projectId: string }): ReactElement {
  const { t } = useTranslation('clock');
  const { formatTimeRange } = useFormat();
  const period = (day.shifts.find((shift) => shift.projectId === projectId) ?? day.shifts[0])
    ?.workPeriod;
  return (
    <Text variant="secondary" numberOfLines={1} className="max-w-[40%]">
      {period
        ? formatTimeRange(period.startTime, period.endTime)
        : (day.holiday?.name ?? t('dayOff'))}
    </Text>
  );
}

type Props = { schedule: MySchedule; shifts: QueuedShift[] };

/** The Clock screen, once its data has loaded. */
export function ClockPanel({ schedule, shifts }: Props): ReactElement {
  const { t } = useTranslation('clock');
  const { formatDate } = useFormat();
  const navigation = useAppNavigation();
  const { height, fontScale } = useWindowDimensions();
  const day = useClockDay(schedule, shifts);
  const actions = useClockActions(schedule);
  const { today, workDay, dayShifts, openShift, selectedProject } = day;
  const title = formatDate(today, 'full');
  const isToday = workDay.date === today;

  if (openShift && day.isOpenShiftForgotten) {
    return (
      <ClockLayout>
        <SectionHeader title={title} />
        <ForgottenShift shift={openShift} />
      </ClockLayout>
    );
  }

  const project = openShift
    ? (findProject(schedule, openShift.projectId) ?? openShift)
    : selectedProject;
  const buttons = (
    <ClockButtons actions={actions} openShift={openShift} project={selectedProject} />
  );
  const hasFooter = height / fontScale < MIN_INLINE_BUTTONS_HEIGHT;
  return (
    <>
      <ClockLayout>
        <SectionHeader
          title={title}
          right={project && <ScheduledTime day={workDay} projectId={project.projectId} />}
        />
        {project ? (
          <>
            <ClockDial shifts={dayShifts} targetHours={workDay.targetHours} isToday={isToday} />
            <ProjectCard
              project={project}
              projects={day.projects}
              isSwitching={openShift !== undefined}
              onSelect={(chosen) => {
                day.selectProject(chosen.projectId);
                if (openShift) void actions.switchProject(openShift, chosen);
              }}
            />
          </>
        ) : (
          <NoProjects />
        )}
        {!hasFooter && buttons}
        {(project || dayShifts.length > 0) && (
          <ClockHistory date={workDay.date} isToday={isToday} shifts={dayShifts} />
        )}
        {project && <LocationNotice hasPositionFailed={actions.hasPositionFailed} />}
        {(project || shifts.length > 0) && (
          <TextLink
            icon={PencilEdit02Icon}
            label={t('shifts.link')}
            onPress={() => navigation.navigate('Shifts', { date: workDay.date })}
          />
        )}
      </ClockLayout>
      {hasFooter && <Footer>{buttons}</Footer>}
    </>
  );
}
