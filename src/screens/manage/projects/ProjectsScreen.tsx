import Briefcase01Icon from '@hugeicons/core-free-icons/Briefcase01Icon';
import Search01Icon from '@hugeicons/core-free-icons/Search01Icon';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryList } from '@/components/common';
import { ProjectCard } from '@/components/projects/ProjectCard';
import { PROJECT_STATUSES } from '@/components/projects/projectTones';
import { Chips, EmptyState, FloatingAddButton, ListSkeleton, SearchField } from '@/components/ui';
import { useProjects, type ProjectStatus } from '@/hooks/projects/useProjects';
import { useSearchText } from '@/hooks/useSearchText';
import { useAppNavigation } from '@/navigation/hooks';

export function ProjectsScreen(): ReactElement {
  const { t } = useTranslation('projects');
  const navigation = useAppNavigation();
  const [filter, setFilter] = useState<ProjectStatus | 'all'>('all');
  const search = useSearchText();
  const list = useProjects({
    search: search.parameter,
    status: filter === 'all' ? undefined : filter,
  });

  const isFiltered = search.parameter !== undefined || filter !== 'all';
  const createAction = {
    label: t('list.create'),
    onPress: () => navigation.navigate('ProjectEditor'),
  };

  function clearFilters(): void {
    search.setText('');
    setFilter('all');
  }

  return (
    <>
      <QueryList
        list={list}
        getKey={(project) => project.id}
        hasAddButton
        skeleton={<ListSkeleton shape="card" count={4} />}
        header={
          <>
            <SearchField
              value={search.text}
              onChangeText={search.setText}
              placeholder={t('list.search')}
            />
            <Chips
              label={t('fields.status')}
              options={[
                { value: 'all', label: t('list.all') },
                ...PROJECT_STATUSES.map((value) => ({ value, label: t(`status.${value}`) })),
              ]}
              value={filter}
              onChange={setFilter}
            />
          </>
        }
        renderItem={(project) => (
          <ProjectCard
            project={project}
            onPress={() => navigation.navigate('ProjectDetail', { projectId: project.id })}
          />
        )}
        empty={
          isFiltered ? (
            <EmptyState
              icon={Search01Icon}
              title={t('list.noMatch')}
              action={{ label: t('list.showAll'), onPress: clearFilters }}
            />
          ) : (
            <EmptyState
              icon={Briefcase01Icon}
              title={t('list.emptyTitle')}
              message={t('list.emptyMessage')}
              action={createAction}
            />
          )
        }
      />
      {Boolean(list.items?.length) && <FloatingAddButton {...createAction} />}
    </>
  );
}
