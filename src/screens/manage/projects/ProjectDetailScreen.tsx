import CheckmarkSquare02Icon from '@hugeicons/core-free-icons/CheckmarkSquare02Icon';
import PencilEdit02Icon from '@hugeicons/core-free-icons/PencilEdit02Icon';
import UserAdd01Icon from '@hugeicons/core-free-icons/UserAdd01Icon';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryView } from '@/components/common';
import { AssignmentsPane } from '@/components/projects/AssignmentsPane';
import { DetailsPane } from '@/components/projects/DetailsPane';
import { PerformancePane } from '@/components/projects/PerformancePane';
import { ProjectMenu } from '@/components/projects/ProjectMenu';
import { Screen, ScreenHeader, TopTabs } from '@/components/ui';
import { useProject, type Project } from '@/hooks/projects/useProjects';
import { usePermission } from '@/hooks/useMe';
import { useAppNavigation, useRouteParams } from '@/navigation/hooks';

const TABS = ['performance', 'assignments', 'details'] as const;

export function ProjectDetailScreen(): ReactElement {
  const { t } = useTranslation(['projects', 'tasks']);
  const navigation = useAppNavigation();
  const { projectId, tab: linkedTab } = useRouteParams<'ProjectDetail'>();
  const canManage = usePermission('manage_projects');
  const query = useProject(projectId);
  // A deep link can carry any text.
  const [tab, setTab] = useState(TABS.find((value) => value === linkedTab) ?? 'performance');

  const editAction = {
    label: t('editor.editTitle'),
    icon: PencilEdit02Icon,
    onPress: () => navigation.navigate('ProjectEditor', { projectId }),
  };
  const assignAction = {
    label: t('assignments.add'),
    icon: UserAdd01Icon,
    onPress: () => navigation.navigate('AssignmentEditor', { projectId }),
  };
  const tasksAction = {
    label: t('tasks:list.title'),
    icon: CheckmarkSquare02Icon,
    onPress: () => navigation.navigate('TaskList', { projectId, projectName: query.data?.name }),
  };

  function openAssignment(assignmentId: string): void {
    navigation.navigate('AssignmentEditor', { assignmentId });
  }

  function closeScreen(): void {
    // The user may have left while the request was pending.
    if (navigation.isFocused()) navigation.goBack();
  }

  function renderPane(project: Project): ReactElement {
    switch (tab) {
      case 'performance':
        return (
          <PerformancePane
            project={project}
            emptyAction={{
              label: t('performance.emptyAction'),
              onPress: () => setTab('assignments'),
            }}
          />
        );
      case 'assignments':
        return (
          <AssignmentsPane
            project={project}
            {...(canManage && { addAction: assignAction, onOpen: openAssignment })}
          />
        );
      case 'details':
        return (
          <DetailsPane
            project={project}
            editAction={canManage ? editAction : undefined}
            onRefresh={query.refetch}
          />
        );
    }
  }

  return (
    <Screen>
      <ScreenHeader
        title={query.data?.name}
        right={
          canManage &&
          query.data && (
            <ProjectMenu
              project={query.data}
              actions={[editAction, assignAction, tasksAction]}
              onDeleted={closeScreen}
            />
          )
        }
      />
      <TopTabs
        tabs={TABS.map((value) => ({ value, label: t(`tabs.${value}`) }))}
        value={tab}
        onChange={setTab}
      />
      <QueryView query={query} hideStaleBanner={tab !== 'details'}>
        {renderPane}
      </QueryView>
    </Screen>
  );
}
