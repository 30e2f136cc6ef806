import Briefcase01Icon from '@hugeicons/core-free-icons/Briefcase01Icon';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState, type Action } from '@/components/ui';
import { useMe } from '@/hooks/useMe';
import { useOpenTab } from '@/navigation/hooks';

/** Clock is the first screen of every role, so this empty state links to the role's own tab. */
export function NoProjects(): ReactElement {
  const { t } = useTranslation('clock');
  const openTab = useOpenTab();
  const { permissions } = useMe();
  const canAssign = permissions.includes('manage_projects');

  function getAction(): Action | undefined {
    if (canAssign) {
      const onPress = (): void => openTab('Manage', { tab: 'projects' });
      return { label: t('noProjects.openProjects'), onPress };
    }
    if (permissions.includes('manage_people')) {
      return { label: t('noProjects.openAdmin'), onPress: () => openTab('Admin') };
    }
    if (permissions.includes('decide_reports')) {
      const onPress = (): void => openTab('Manage', { tab: 'approvals' });
      return { label: t('noProjects.openApprovals'), onPress };
    }
  }

  return (
    <EmptyState
      icon={Briefcase01Icon}
      title={t('noProjects.title')}
      message={t(canAssign ? 'noProjects.managerMessage' : 'noProjects.message')}
      action={getAction()}
    />
  );
}
