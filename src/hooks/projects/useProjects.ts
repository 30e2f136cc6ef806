import {
  skipToken,
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import { usePagedList, type PagedList } from '@/hooks/usePagedList';
import { api, type BodyOf, type Schema } from '@/lib/api';
import { findListedItem } from '@/lib/query/findListedItem';
import { invalidateResources, queryClient } from '@/lib/query/queryClient';

export type Project = Schema<'Project'>;
export type ProjectStatus = Schema<'ProjectStatus'>;
export type ProjectPerformance = Schema<'ProjectPerformance'>;
type ProjectFilter = { search?: string; status?: ProjectStatus; clientCompanyId?: string };

/** The most that the API returns: almost four years. */
const CHART_WEEK_COUNT = 200;

const meta = { dependsOn: ['time-reports', 'client-companies', 'work-locations'] };

export function useProjects(query: ProjectFilter = {}): PagedList<Project> {
  return usePagedList('/projects', { query, meta });
}

/** Loads nothing while `id` is empty. */
export function useProject(id: string | undefined): UseQueryResult<Project> {
  return useQuery({
    queryKey: ['projects', id],
    queryFn: id ? ({ signal }) => api.get('/projects/{id}', { path: { id }, signal }) : skipToken,
    initialData: () => findListedItem<Project>('projects', id),
    initialDataUpdatedAt: 0,
    meta,
  });
}

export function useProjectPerformance(id: string): UseQueryResult<ProjectPerformance> {
  return useQuery({
    queryKey: ['projects', id, 'performance'],
    queryFn: ({ signal }) =>
      api.get('/projects/{id}/performance', {
        path: { id },
        query: { weekCount: CHART_WEEK_COUNT },
        signal,
      }),
    meta: { dependsOn: ['time-reports', 'employees'] },
  });
}

function storeProject(project: Project): void {
  queryClient.setQueryData(['projects', project.id], project);
  void invalidateResources('projects', 'assignments');
}

export function useCreateProject(): UseMutationResult<Project, Error, BodyOf<'post', '/projects'>> {
  return useMutation({
    mutationFn: (body) => api.post('/projects', { body }),
    onSuccess: storeProject,
  });
}

type ProjectUpdate = { id: string; body: BodyOf<'patch', '/projects/{id}'> };

export function useUpdateProject(): UseMutationResult<Project, Error, ProjectUpdate> {
  return useMutation({
    mutationFn: ({ id, body }) => api.patch('/projects/{id}', { path: { id }, body }),
    onSuccess: storeProject,
  });
}

export function useDeleteProject(): UseMutationResult<unknown, Error, string> {
  return useMutation({
    mutationFn: (id) => api.delete('/projects/{id}', { path: { id } }),
    // Refetching the deleted project would show its 404 on the screen that is closing.
    onSuccess: () => void queryClient.invalidateQueries({ queryKey: ['projects', 'pages'] }),
  });
}
