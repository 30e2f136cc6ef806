import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Avatar, Banner, StatStrip, Text } from '@/components/ui';
import { useFormat } from '@/hooks/useFormat';
import { useMe } from '@/hooks/useMe';
import type { ReportReview } from '@/utils/reportReview';
import { sumClockedHours } from '@/utils/timesheet/hours';

/** Whose week it is, who decided it, and its entered hours against the clock. */
export function ReportSummary({ report }: { report: ReportReview }): ReactElement {
  const { t } = useTranslation('approvals');
  const { formatHours, formatInstant, formatWeek } = useFormat();
  const { timeZone } = useMe().firm;
  const week = formatWeek(report.weekStart);
  // Rounded as displayed, so that a difference of seconds has no sign.
  const clockedHours = Math.round(sumClockedHours(report.shifts) * 100) / 100;
  const difference = report.totalHours - clockedHours;
  const sign = difference > 0 ? '+' : difference < 0 ? '−' : '';
  const isApproved = report.status === 'approved';

  return (
    <>
      <View className="flex-row items-center gap-3">
        <Avatar name={report.employeeName} size={52} />
        <View className="flex-1">
          <Text variant="section" aria-live="polite">
            {report.employeeName}
          </Text>
          <Text variant="secondary">
            {report.submittedAt
              ? t('detail.sent', {
                  week,
                  time: formatInstant(report.submittedAt, timeZone, 'short'),
                })
              : week}
          </Text>
        </View>
      </View>
      {report.decidedAt && (
        <Banner
          tone={isApproved ? 'success' : 'danger'}
          title={t(isApproved ? 'detail.approvedBy' : 'detail.rejectedBy', {
            name: report.decidedByName,
          })}
          message={[report.comment, formatInstant(report.decidedAt, timeZone)]
            .filter(Boolean)
            .join('\n')}
        />
      )}
      <StatStrip
        stats={[
          { label: t('detail.entered'), value: formatHours(report.totalHours) },
          { label: t('detail.clocked'), value: formatHours(clockedHours) },
          {
            label: t('detail.difference'),
            value: sign + formatHours(Math.abs(difference)),
            color: report.days.some((day) => day.deviationWarning) ? 'warning' : undefined,
          },
        ]}
      />
    </>
  );
}
