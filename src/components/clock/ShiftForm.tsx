import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  Card,
  DateField,
  FormScreen,
  SelectField,
  Text,
  TextField,
  TimeField,
  type Option,
} from '@/components/ui';
import { useShiftForm, type ShiftFormSource } from '@/hooks/clock/useShiftForm';
import { useFormat } from '@/hooks/useFormat';
import { useToday } from '@/hooks/useToday';
import type { ShiftProject } from '@/types/sync';
import { findProject, listEligibleProjects } from '@/utils/eligibleProjects';
import { isOvernight } from '@/utils/workCalendar';

import { ShiftTimeline } from './ShiftTimeline';

function toOption({ projectId, projectName, projectCode }: ShiftProject): Option {
  return { value: projectId, label: projectName, description: projectCode };
}

/** Adds a shift, corrects one, or ends one that was left open. */
export function ShiftForm({ source }: { source: ShiftFormSource }): ReactElement {
  const { t } = useTranslation('clock');
  const { formatHours } = useFormat();
  const { form, workedHours } = useShiftForm(source);
  const { schedule, original, edited } = source;
  const { values } = form;
  const assignment = findProject(schedule, values.projectId);
  const today = useToday(assignment?.timeZone);
  const editTitle = original?.endedAt ? t('editor.correctTitle') : t('editor.endTitle');

  return (
    <FormScreen form={form} title={original ? editTitle : t('shifts.add')}>
      <SelectField
        name="projectId"
        label={t('editor.project')}
        required
        options={listEligibleProjects(schedule, values.date).map(toOption)}
        initialOptions={[edited, assignment].flatMap((project) =>
          project ? toOption(project) : [],
        )}
        emptyMessage={t('noProjects.title')}
      />
      <DateField name="date" label={t('editor.date')} required maximumDate={today} />
      <View className="flex-row gap-3">
        <TimeField name="startTime" label={t('editor.start')} required className="flex-1" />
        <TimeField
          name="endTime"
          label={t('editor.end')}
          required
          pickerDefault={assignment?.workPeriod.endTime}
          hint={values.endTime && isOvernight(values) ? t('editor.nextDay') : undefined}
          className="flex-1"
        />
      </View>
      <View className="flex-row gap-3">
        <TextField
          name="breakMinutes"
          label={t('editor.breaks')}
          required
          keyboardType="number-pad"
          suffix={t('editor.minutes')}
          className="flex-1"
        />
        <View className="flex-1 gap-1.5">
          <Text variant="label">{t('clockedTime')}</Text>
          <View className="min-h-[52px] justify-center">
            <Text variant="figure" color="brand">
              {workedHours === null ? '–' : formatHours(workedHours)}
            </Text>
          </View>
        </View>
      </View>
      <TextField
        name="reason"
        label={t('editor.reason')}
        hint={t('editor.reasonHint')}
        required
        multiline
      />
      {original && (
        <Card className="gap-1 pb-2">
          <Text variant="label">{t('editor.recorded')}</Text>
          <ShiftTimeline shift={original} />
        </Card>
      )}
    </FormScreen>
  );
}
