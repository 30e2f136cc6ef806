import Briefcase01Icon from '@hugeicons/core-free-icons/Briefcase01Icon';
import Building03Icon from '@hugeicons/core-free-icons/Building03Icon';
import Calendar03Icon from '@hugeicons/core-free-icons/Calendar03Icon';
import Clock01Icon from '@hugeicons/core-free-icons/Clock01Icon';
import Flag02Icon from '@hugeicons/core-free-icons/Flag02Icon';
import Invoice01Icon from '@hugeicons/core-free-icons/Invoice01Icon';
import Location01Icon from '@hugeicons/core-free-icons/Location01Icon';
import Tag01Icon from '@hugeicons/core-free-icons/Tag01Icon';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, Button, PropertyRow, RowGroup, ScreenContent, type Action } from '@/components/ui';
import type { Project } from '@/hooks/projects/useProjects';
import { useFormat } from '@/hooks/useFormat';

import { ProjectStatusBadge } from './ProjectBadges';

type Props = { project: Project; editAction?: Action; onRefresh(): unknown };

export function DetailsPane({ project, editAction, onRefresh }: Props): ReactElement {
  const { t } = useTranslation('projects');
  const { formatDate, formatHours } = useFormat();
  const { status, endDate, budgetHours } = project;

  return (
    <ScreenContent onRefresh={onRefresh}>
      {status !== 'active' && <Banner tone="info" message={t('inactiveNotice')} />}
      <RowGroup>
        <PropertyRow icon={Briefcase01Icon} label={t('fields.name')} value={project.name} />
        <PropertyRow icon={Flag02Icon} label={t('fields.status')}>
          <ProjectStatusBadge status={status} />
        </PropertyRow>
        <PropertyRow icon={Tag01Icon} label={t('fields.code')} value={project.code} />
        <PropertyRow
          icon={Building03Icon}
          label={t('fields.client')}
          value={project.clientCompanyName}
        />
        <PropertyRow
          icon={Location01Icon}
          label={t('fields.location')}
          value={project.workLocationName ?? ''}
        />
      </RowGroup>
      <RowGroup>
        <PropertyRow
          icon={Calendar03Icon}
          label={t('fields.startDate')}
          value={formatDate(project.startDate)}
        />
        <PropertyRow
          icon={Calendar03Icon}
          label={t('fields.endDate')}
          value={endDate ? formatDate(endDate) : t('fields.noEndDate')}
        />
        <PropertyRow
          icon={Clock01Icon}
          label={t('fields.budget')}
          value={budgetHours === null ? t('forecast.noBudget') : formatHours(budgetHours)}
        />
        <PropertyRow
          icon={Invoice01Icon}
          label={t('fields.purchaseOrder')}
          value={project.purchaseOrderNumber ?? ''}
        />
      </RowGroup>
      {editAction && <Button variant="tinted" {...editAction} />}
    </ScreenContent>
  );
}
