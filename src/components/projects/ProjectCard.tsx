import ArrowRight01Icon from '@hugeicons/core-free-icons/ArrowRight01Icon';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge, Card, Icon, ProgressBar, Text } from '@/components/ui';
import type { Project } from '@/hooks/projects/useProjects';
import { useFormat } from '@/hooks/useFormat';
import { roundUsagePercent } from '@/utils/projectPerformance';

import { ProjectStatusBadge, UsageBadge } from './ProjectBadges';
import { usageTextColors, usageTones } from './projectTones';

type Props = { project: Project; onPress(): void };

export function ProjectCard({ project, onPress }: Props): ReactElement {
  const { t } = useTranslation('projects');
  const { formatHours, formatNumber, formatPercent } = useFormat();
  const { budgetHours, usedHours = 0, usagePercent = null, usageLevel = 'normal' } = project;

  return (
    <Card onPress={onPress} className="gap-2">
      <View className="flex-row items-start gap-2">
        <View className="flex-1 flex-row flex-wrap gap-1.5">
          <ProjectStatusBadge status={project.status} />
          <Badge label={project.code} />
          <UsageBadge level={usageLevel} />
        </View>
        <View className="pt-0.5">
          <Icon icon={ArrowRight01Icon} size={18} />
        </View>
      </View>
      <View>
        <Text variant="section">{project.name}</Text>
        <Text variant="secondary">{project.clientCompanyName}</Text>
      </View>
      {usagePercent !== null && (
        // The text below says the same.
        <View aria-hidden>
          <ProgressBar
            label={t('usage.label')}
            percent={usagePercent}
            tone={usageTones[usageLevel]}
          />
        </View>
      )}
      <View className="flex-row items-center gap-3">
        <Text variant="secondary" className="flex-1">
          {budgetHours === null
            ? t('usage.withoutBudget', { hours: formatHours(usedHours) })
            : t('usage.ofBudget', {
                used: formatNumber(usedHours),
                budget: formatHours(budgetHours),
              })}
        </Text>
        {usagePercent !== null && (
          <Text variant="cardTitle" color={usageTextColors[usageLevel]}>
            {formatPercent(roundUsagePercent(usagePercent))}
          </Text>
        )}
      </View>
    </Card>
  );
}
