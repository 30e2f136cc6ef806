import { useTranslation } from 'react-i18next';

import type { Action } from '@/components/ui';
import { usePermission } from '@/hooks/useMe';
import { useAppNavigation } from '@/navigation/hooks';
import type { TasksParamList } from '@/navigation/routes/tasks';

/** Opens the editor for a new task. Undefined for a user who may not create one. */
export function useCreateTaskAction(params?: TasksParamList['TaskEditor']): Action | undefined {
  const { t } = useTranslation('tasks');
  const navigation = useAppNavigation();
  if (!usePermission('manage_tasks')) return undefined;
  return {
    label: t('editor.createTitle'),
    onPress: () => navigation.navigate('TaskEditor', params),
  };
}
