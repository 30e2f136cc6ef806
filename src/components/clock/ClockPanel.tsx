import Briefcase01Icon from '@hugeicons/core-free-icons/Briefcase01Icon';
import PencilEdit02Icon from '@hugeicons/core-free-icons/PencilEdit02Icon';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState, SectionHeader, Text, TextLink } from '@/components/ui';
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
import { ForgottenShift } from './ForgottenShift';
import { LocationNotice } from './LocationNotice';
import { ProjectCard } from './ProjectCard';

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

/** The body of the Clock screen. */
export function ClockPanel({ schedule, shifts }: Props): ReactElement {
  const { t } = useTranslation('clock');
  const { formatDate } = useFormat();
  const navigation = useAppNavigation();
  const day = useClockDay(schedule, shifts);
  const actions = useClockActions(schedule);
  const { today, workDay, dayShifts, openShift, selectedProject } = day;
  const title = formatDate(today, 'full');
  const isToday = workDay.date === today;

  if (openShift && day.isOpenShiftForgotten) {
    return (
      <>
        <SectionHeader title={title} />
        <ForgottenShift shift={openShift} />
      </>
    );
  }

  const project = openShift
    ? (findProject(schedule, openShift.projectId) ?? openShift)
    : selectedProject;
  return (
    <>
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
        <EmptyState
          icon={Briefcase01Icon}
          title={t('noProjects.title')}
          message={t('noProjects.message')}
        />
      )}
      <ClockButtons actions={actions} openShift={openShift} project={selectedProject} />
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
    </>
  );
}
