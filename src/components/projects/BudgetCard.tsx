import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card, ProgressBar, Text } from '@/components/ui';
import type { Project, ProjectPerformance } from '@/hooks/projects/useProjects';
import { useFormat } from '@/hooks/useFormat';
import { useToday } from '@/hooks/useToday';
import { getDateParts } from '@/utils/calendarDate';
import { roundUsagePercent } from '@/utils/projectPerformance';

import { UsageBadge } from './ProjectBadges';
import { usageTextColors, usageTones } from './projectTones';

type Props = {
  usage: Pick<
    Project,
    'budgetHours' | 'usedHours' | 'pendingHours' | 'usagePercent' | 'usageLevel'
  >;
  /** Absent while the performance loads. */
  forecast?: ProjectPerformance['forecast'];
};

export function BudgetCard({ usage, forecast }: Props): ReactElement {
  const { t } = useTranslation('projects');
  const { formatDate, formatHours, formatNumber, formatPercent } = useFormat();
  const today = useToday();
  const { budgetHours, usedHours = 0, pendingHours = 0, usageLevel = 'normal' } = usage;
  const usagePercent = usage.usagePercent ?? 0;

  function getForecastText(): string | null {
    if (budgetHours === null) return t('forecast.noBudget');
    if (usageLevel === 'exceeded')
      return t('forecast.over', { hours: formatHours(usedHours - budgetHours) });
    if (forecast?.exhaustionDate) {
      const isThisYear = getDateParts(forecast.exhaustionDate).year === getDateParts(today).year;
      const date = formatDate(forecast.exhaustionDate, isThisYear ? 'short' : 'medium');
      return t('forecast.projected', { date });
    }
    if (forecast?.status === 'exhausted')
      return t(usedHours < budgetHours ? 'forecast.exhaustedWithPending' : 'forecast.exhausted');
    return forecast?.status === 'insufficient_history' ? t('forecast.tooEarly') : null;
  }

  return (
    <Card className="gap-2.5">
      <View className="flex-row flex-wrap items-center justify-between gap-x-3">
        <Text variant="caption">{t('performance.approvedHours')}</Text>
        <UsageBadge level={usageLevel} />
      </View>
      <View className="-mt-2 flex-row items-baseline justify-between gap-x-3">
        <View className="shrink flex-row flex-wrap items-baseline gap-x-2">
          <Text variant="display">
            {budgetHours === null ? formatHours(usedHours) : formatNumber(usedHours)}
          </Text>
          {budgetHours !== null && (
            <Text variant="secondary">
              {t('performance.ofBudget', { budget: formatHours(budgetHours) })}
            </Text>
          )}
        </View>
        {budgetHours !== null && (
          <Text variant="display" color={usageTextColors[usageLevel]}>
            {formatPercent(roundUsagePercent(usagePercent))}
          </Text>
        )}
      </View>
      {budgetHours !== null && (
        <ProgressBar
          label={t('usage.label')}
          percent={usagePercent}
          pendingPercent={(pendingHours / budgetHours) * 100}
          tone={usageTones[usageLevel]}
        />
      )}
      <View className="flex-row flex-wrap justify-between gap-x-3">
        <Text variant="secondary">
          {t('performance.pendingHours', { hours: formatHours(pendingHours) })}
        </Text>
        <Text variant="secondary">{getForecastText()}</Text>
      </View>
    </Card>
  );
}
