import ArrowLeft01Icon from '@hugeicons/core-free-icons/ArrowLeft01Icon';
import ArrowRight01Icon from '@hugeicons/core-free-icons/ArrowRight01Icon';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { Card, IconButton, Text } from '@/components/ui';
import { useFormat } from '@/hooks/useFormat';
import { getChartPageSize, listChartWeeks, type WeekHours } from '@/utils/projectPerformance';

import { PENDING_OPACITY, WeeklyBars } from './WeeklyBars';

function LegendItem({ label, opacity }: { label: string; opacity: number }): ReactElement {
  return (
    <View aria-hidden className="flex-row items-center gap-1.5">
      <View className="h-2.5 w-2.5 rounded-[3px] bg-brand-bar" style={{ opacity }} />
      <Text variant="caption">{label}</Text>
    </View>
  );
}

/** The weekly chart, with the selected week's values in words. Each bar is labelled the same way. */
export function WeeklyHoursCard({ weeks }: { weeks: WeekHours[] }): ReactElement | null {
  const { t } = useTranslation('projects');
  const { formatHours, formatWeek } = useFormat();
  const [pageIndex, setPageIndex] = useState(0);
  const [tappedWeekStart, setTappedWeekStart] = useState<string>();

  const pageSize = getChartPageSize(useWindowDimensions().width);
  const chartWeeks = listChartWeeks(weeks, pageIndex, pageSize);
  const selectedWeek =
    chartWeeks.find((week) => week.weekStart === tappedWeekStart) ?? chartWeeks.at(-1);
  if (!selectedWeek) return null;
  const hasEarlierWeeks = weeks.some((week) =>
    chartWeeks.every((chartWeek) => week.weekStart < chartWeek.weekStart),
  );
  const hasPages = hasEarlierWeeks || pageIndex > 0;

  function listHourTexts({ usedHours, pendingHours }: WeekHours): string[] {
    const approvedText = t('chart.approvedHours', { hours: formatHours(usedHours) });
    const pendingText = t('performance.pendingHours', { hours: formatHours(pendingHours) });
    return pendingHours > 0 ? [approvedText, pendingText] : [approvedText];
  }

  return (
    <Card className="gap-2.5">
      <View className="flex-row flex-wrap items-center justify-between gap-x-3">
        <Text role="heading" variant="section">
          {t('chart.title')}
        </Text>
        <View className="flex-row gap-3">
          <LegendItem label={t('chart.approved')} opacity={1} />
          <LegendItem label={t('chart.pending')} opacity={PENDING_OPACITY} />
        </View>
      </View>
      <WeeklyBars
        weeks={chartWeeks}
        selectedWeekStart={selectedWeek.weekStart}
        getLabel={(week) =>
          `${formatWeek(week.weekStart, 'long')}: ${listHourTexts(week).join(', ')}`
        }
        onSelect={setTappedWeekStart}
      />
      <View className="min-h-14 flex-row items-center rounded-xl bg-raised px-1 py-1.5">
        {hasPages && (
          <IconButton
            icon={ArrowLeft01Icon}
            label={t('chart.earlier')}
            disabled={!hasEarlierWeeks}
            onPress={() => setPageIndex(pageIndex + 1)}
          />
        )}
        <View aria-live="polite" collapsable={false} className="flex-1">
          <Text variant="cardTitle" className="text-center">
            {formatWeek(selectedWeek.weekStart, 'medium')}
          </Text>
          <View className="flex-row flex-wrap justify-center gap-x-2.5">
            {listHourTexts(selectedWeek).map((text) => (
              <Text key={text} variant="secondary">
                {text}
              </Text>
            ))}
          </View>
        </View>
        {hasPages && (
          <IconButton
            icon={ArrowRight01Icon}
            label={t('chart.later')}
            disabled={pageIndex === 0}
            onPress={() => setPageIndex(pageIndex - 1)}
          />
        )}
      </View>
    </Card>
  );
}
