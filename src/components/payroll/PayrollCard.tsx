import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AvatarHeading } from '@/components/people/AvatarHeading';
import { Badge, Card, Divider, ProgressBar, Text } from '@/components/ui';
import type { PayrollRow } from '@/hooks/payroll/usePayrollSummary';
import { useFormat } from '@/hooks/useFormat';

const FIGURES = [
  { name: 'targetHours', color: 'foreground' },
  { name: 'approvedHours', color: 'success' },
  { name: 'pendingHours', color: 'info' },
  { name: 'unsubmittedHours', color: 'warning' },
] as const;
const EXTRA_HOURS = ['aboveTargetHours', 'holidayHours', 'nonWorkingDayHours'] as const;
const LEAVE_KINDS = ['vacation', 'sick', 'other'] as const;

type Props = { row: PayrollRow; onOpenWeeks(): void };

export function PayrollCard({ row, onOpenWeeks }: Props): ReactElement {
  const { t } = useTranslation(['payroll', 'leave']);
  const { formatDate, formatHours } = useFormat();
  const { employeeName, employeeNo, deactivatedOn, targetHours, leaveDays } = row;
  const hasEntries = row.approvedHours + row.pendingHours + row.unsubmittedHours > 0;
  const hasFigures = hasEntries || targetHours > 0;
  const details = [
    ...EXTRA_HOURS.filter((name) => row[name] > 0).map((name) => ({
      label: t(`summary.${name}`),
      value: formatHours(row[name]),
    })),
    ...LEAVE_KINDS.filter((kind) => leaveDays[kind] > 0).map((kind) => ({
      label: t(`leave:kinds.${kind}`),
      value: t('summary.days', { count: leaveDays[kind] }),
    })),
  ];

  return (
    <Card className="gap-3" onPress={hasEntries ? onOpenWeeks : undefined}>
      <AvatarHeading
        name={employeeName}
        subtitle={employeeNo}
        isInactive={Boolean(deactivatedOn)}
        hasChevron={hasEntries}
      >
        {deactivatedOn && <Badge label={t('summary.left', { date: formatDate(deactivatedOn) })} />}
        {!hasFigures && <Badge label={t('summary.noHours')} />}
      </AvatarHeading>
      {targetHours > 0 && (
        <ProgressBar
          label={t('summary.progress')}
          percent={(row.approvedHours / targetHours) * 100}
          pendingPercent={(row.pendingHours / targetHours) * 100}
          size="thin"
        />
      )}
      {hasFigures && (
        <View className="flex-row flex-wrap justify-between gap-1.5">
          {FIGURES.map(({ name, color }) => (
            <View
              key={name}
              accessible
              role="group"
              aria-label={`${t(`summary.${name}`)}: ${formatHours(row[name])}`}
              className="min-w-12"
            >
              <Text variant="caption">{t(`summary.${name}`)}</Text>
              <Text variant="cardTitle" color={row[name] > 0 ? color : 'muted'}>
                {formatHours(row[name])}
              </Text>
            </View>
          ))}
        </View>
      )}
      {details.length > 0 && (
        <View className="gap-1.5">
          <View className="pb-1">
            <Divider />
          </View>
          {details.map(({ label, value }) => (
            <View
              key={label}
              accessible
              role="group"
              aria-label={`${label}: ${value}`}
              className="flex-row items-center gap-3"
            >
              <Text variant="secondary" className="flex-1">
                {label}
              </Text>
              <Text variant="cell">{value}</Text>
            </View>
          ))}
        </View>
      )}
    </Card>
  );
}
