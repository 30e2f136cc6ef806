import Search01Icon from '@hugeicons/core-free-icons/Search01Icon';
import UserGroupIcon from '@hugeicons/core-free-icons/UserGroupIcon';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryList } from '@/components/common';
import { Chips, EmptyState, FloatingAddButton, SearchField, type Action } from '@/components/ui';
import { useAssignments } from '@/hooks/projects/useAssignments';
import type { Project } from '@/hooks/projects/useProjects';
import { useSearchText } from '@/hooks/useSearchText';
import { useToday } from '@/hooks/useToday';
import { getEffectiveSpan, getPhase } from '@/utils/projectDates';

import { AssignmentCard } from './AssignmentCard';

const FILTERS = ['open', 'all'] as const;

/** `addAction` and `onOpen` are absent for a user who may only read. */
type Props = { project: Project; addAction?: Action; onOpen?(assignmentId: string): void };

export function AssignmentsPane({ project, addAction, onOpen }: Props): ReactElement {
  const { t } = useTranslation('projects');
  const today = useToday();
  const [filter, setFilter] = useState<(typeof FILTERS)[number]>(
    getPhase(project, today) === 'ended' ? 'all' : 'open',
  );
  const search = useSearchText();
  const list = useAssignments({
    projectId: project.id,
    search: search.parameter,
    from: filter === 'open' ? today : undefined,
  });
  const isEmpty = list.items?.length === 0 && !search.parameter;

  return (
    <>
      <QueryList
        list={list}
        getKey={(assignment) => assignment.id}
        hasAddButton={Boolean(addAction)}
        header={
          <>
            {(!isEmpty || search.wasUsed) && (
              <SearchField
                value={search.text}
                onChangeText={search.setText}
                placeholder={t('assignments.search')}
              />
            )}
            <Chips
              options={FILTERS.map((value) => ({
                value,
                label: t(`assignments.filters.${value}`),
              }))}
              value={filter}
              onChange={setFilter}
            />
          </>
        }
        renderItem={(assignment) => (
          <AssignmentCard
            assignment={assignment}
            span={getEffectiveSpan(assignment, project)}
            today={today}
            onPress={onOpen && (() => onOpen(assignment.id))}
          />
        )}
        empty={
          search.parameter ? (
            <EmptyState
              icon={Search01Icon}
              title={t('assignments.noMatch')}
              action={{ label: t('clearSearch'), onPress: () => search.setText('') }}
            />
          ) : (
            <EmptyState
              icon={UserGroupIcon}
              title={t('assignments.emptyTitle')}
              message={t('assignments.emptyMessage')}
              action={addAction}
            />
          )
        }
      />
      {addAction && Boolean(list.items?.length) && <FloatingAddButton {...addAction} />}
    </>
  );
}
