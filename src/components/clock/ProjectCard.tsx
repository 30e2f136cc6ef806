import ArrowDown01Icon from '@hugeicons/core-free-icons/ArrowDown01Icon';
import Building03Icon from '@hugeicons/core-free-icons/Building03Icon';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card, Icon, IconTile, PickerSheet, Text } from '@/components/ui';
import type { ShiftProject } from '@/types/sync';
import type { ScheduleAssignment } from '@/utils/workCalendar';

type ShownProject = ShiftProject & { clientCompanyName?: string };

type Props = {
  project: ShownProject;
  projects: ScheduleAssignment[];
  /** A choice then ends the open shift and starts another. */
  isSwitching: boolean;
  onSelect(project: ScheduleAssignment): void;
};

function describeSite({ clientCompanyName, workLocationName }: ShownProject): string {
  return [clientCompanyName, workLocationName].filter(Boolean).join(' · ');
}

/** The clock's project, which opens a picker when there is another to choose. */
export function ProjectCard({ project, projects, isSwitching, onSelect }: Props): ReactElement {
  const { t } = useTranslation('clock');
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const title = t(isSwitching ? 'project.switch' : 'project.choose');
  const otherProjects = projects.filter(({ projectId }) => projectId !== project.projectId);
  const pickerProps = otherProjects.length > 0 && {
    onPress: () => setIsPickerOpen(true),
    'aria-label': `${title}, ${project.projectName}`,
  };

  return (
    <>
      <Card {...pickerProps} className="flex-row items-center gap-2.5 py-2.5">
        <IconTile icon={Building03Icon} size={40} />
        <View className="flex-1">
          <Text variant="cardTitle">{project.projectName}</Text>
          <Text variant="secondary">{describeSite(project) || project.projectCode}</Text>
        </View>
        {pickerProps && <Icon icon={ArrowDown01Icon} />}
      </Card>
      <PickerSheet
        visible={isPickerOpen}
        title={title}
        options={projects.map((option) => ({
          value: option.projectId,
          label: option.projectName,
          description: `${option.projectCode} · ${describeSite(option)}`,
        }))}
        selectedValues={[project.projectId]}
        onSelect={({ value }) => {
          const chosen = otherProjects.find(({ projectId }) => projectId === value);
          if (chosen) onSelect(chosen);
        }}
        onClose={() => setIsPickerOpen(false)}
      />
    </>
  );
}
