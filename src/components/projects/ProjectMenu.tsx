import Archive02Icon from '@hugeicons/core-free-icons/Archive02Icon';
import Delete02Icon from '@hugeicons/core-free-icons/Delete02Icon';
import MoreHorizontalIcon from '@hugeicons/core-free-icons/MoreHorizontalIcon';
import PauseIcon from '@hugeicons/core-free-icons/PauseIcon';
import PlayIcon from '@hugeicons/core-free-icons/PlayIcon';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { showErrorToast } from '@/components/common';
import { ActionSheet, IconButton, showToast, useConfirm, type SheetAction } from '@/components/ui';
import {
  useDeleteProject,
  useUpdateProject,
  type Project,
  type ProjectStatus,
} from '@/hooks/projects/useProjects';

type TargetStatus = Exclude<ProjectStatus, 'planned'>;

const STATUS_ICONS = { active: PlayIcon, on_hold: PauseIcon, closed: Archive02Icon };

const TARGET_STATUSES: Record<ProjectStatus, TargetStatus[]> = {
  planned: ['active', 'closed'],
  active: ['on_hold', 'closed'],
  on_hold: ['active', 'closed'],
  closed: ['active'],
};

type Props = {
  project: Project;
  /** Listed before the status changes. */
  actions: SheetAction[];
  onDeleted(): void;
};

export function ProjectMenu({ project, actions, onDeleted }: Props): ReactElement {
  const { t } = useTranslation(['projects', 'common']);
  const confirm = useConfirm();
  const updateProject = useUpdateProject();
  const deleteProject = useDeleteProject();
  const [isOpen, setIsOpen] = useState(false);

  async function changeStatus(status: TargetStatus): Promise<void> {
    const isConfirmed =
      status === 'active' ||
      (await confirm({
        title: t(`menu.${status}.question`),
        message: t('menu.deactivationMessage'),
        confirmLabel: t(`menu.${status}.confirm`),
        icon: STATUS_ICONS[status],
        tone: 'warning',
      }));
    if (!isConfirmed) return;
    await updateProject.mutateAsync({ id: project.id, body: { status } });
    showToast({ message: t(`menu.${status}.done`), tone: 'success' });
  }

  async function removeProject(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('menu.delete.question'),
      message: t('menu.delete.message', { name: project.name }),
      confirmLabel: t('common:actions.delete'),
      tone: 'danger',
    });
    if (!isConfirmed) return;
    await deleteProject.mutateAsync(project.id);
    showToast({ message: t('menu.delete.done'), tone: 'success' });
    onDeleted();
  }

  const statusActions = TARGET_STATUSES[project.status].map((status) => ({
    label: t(`menu.${status}.label`),
    icon: STATUS_ICONS[status],
    onPress: () => void changeStatus(status).catch(showErrorToast),
  }));
  const deleteAction = {
    label: t('menu.delete.label'),
    icon: Delete02Icon,
    destructive: true,
    onPress: () => void removeProject().catch(showErrorToast),
  };
  const hasHours = Boolean(project.usedHours || project.pendingHours);

  return (
    <>
      <IconButton
        icon={MoreHorizontalIcon}
        label={t('menu.open')}
        disabled={updateProject.isPending || deleteProject.isPending}
        onPress={() => setIsOpen(true)}
        className="-mr-2"
      />
      <ActionSheet
        visible={isOpen}
        title={project.name}
        actions={[...actions, ...statusActions, ...(hasHours ? [] : [deleteAction])]}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
