import Alert02Icon from '@hugeicons/core-free-icons/Alert02Icon';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/ui';
import type { ProjectStatus } from '@/hooks/projects/useProjects';

import { statusTones, usageTones, type UsageLevel } from './projectTones';

export function ProjectStatusBadge({ status }: { status: ProjectStatus }): ReactElement {
  const { t } = useTranslation('projects');
  return <Badge label={t(`status.${status}`)} tone={statusTones[status]} />;
}

/** Says in words what amber and red mean. */
export function UsageBadge({ level }: { level: UsageLevel }): ReactElement | null {
  const { t } = useTranslation('projects');
  if (level === 'normal') return null;
  return <Badge label={t(`usage.${level}`)} tone={usageTones[level]} icon={Alert02Icon} />;
}
