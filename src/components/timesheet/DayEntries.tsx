import Briefcase01Icon from '@hugeicons/core-free-icons/Briefcase01Icon';
import Note01Icon from '@hugeicons/core-free-icons/Note01Icon';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card, IconTile, Text } from '@/components/ui';
import { findProject } from '@/utils/eligibleProjects';
import type { QueuedEntry } from '@/utils/queuedEntries';
import type { MySchedule } from '@/utils/workCalendar';

import { EntryCard } from './EntryCard';

/** Whether the day takes new entries and, if not, why. */
export type DayState = 'open' | 'locked' | 'future' | 'unassigned';

type Props = {
  entries: QueuedEntry[];
  schedule: MySchedule;
  state: DayState;
  onEdit(entry: QueuedEntry): void;
};

export function DayEntries({ entries, schedule, state, onEdit }: Props): ReactElement {
  const { t } = useTranslation('timesheet');
  if (entries.length === 0) {
    return (
      <Card className="items-center gap-3 py-7">
        <IconTile icon={state === 'unassigned' ? Briefcase01Icon : Note01Icon} />
        <View className="items-center gap-0.5">
          <Text role="heading" variant="section" className="text-center">
            {t(`day.empty.${state}.title`)}
          </Text>
          <Text variant="secondary" className="max-w-72 text-center">
            {t(`day.empty.${state}.message`)}
          </Text>
        </View>
      </Card>
    );
  }
  return (
    <>
      {entries.map((entry) => (
        <EntryCard
          key={entry.id}
          entry={entry}
          clientName={findProject(schedule, entry.projectId)?.clientCompanyName}
          onPress={state === 'locked' ? undefined : () => onEdit(entry)}
        />
      ))}
    </>
  );
}
