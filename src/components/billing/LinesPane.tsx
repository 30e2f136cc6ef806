import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { QueryList } from '@/components/common';
import { Card, SectionHeader, Text } from '@/components/ui';
import { useTimesheetLines } from '@/hooks/billing/useTimesheets';
import { useFormat } from '@/hooks/useFormat';
import type { Schema } from '@/lib/api';
import type { ClientTimesheet } from '@/utils/billing';

type LineProps = { line: Schema<'ClientTimesheetLine'>; currency: string };

function LineCard({ line, currency }: LineProps): ReactElement {
  const { t } = useTranslation('billing');
  const { formatHours, formatMoney } = useFormat();
  return (
    <Card accessible className="gap-1">
      <View className="flex-row items-baseline gap-3">
        <Text variant="cardTitle" className="flex-1">
          {line.employeeName}
        </Text>
        <Text variant="cardTitle">{formatHours(line.hours)}</Text>
      </View>
      <View className="flex-row items-baseline gap-3">
        <Text variant="secondary" className="flex-1">
          {line.projectCode} · {line.description}
        </Text>
        <Text variant="secondary">
          {line.amount === null ? t('noRate') : formatMoney(line.amount, currency)}
        </Text>
      </View>
    </Card>
  );
}

export function LinesPane({ timesheet }: { timesheet: ClientTimesheet }): ReactElement {
  const { formatDate } = useFormat();
  const list = useTimesheetLines(timesheet.id);
  return (
    <QueryList
      list={list}
      getKey={(line) => line.entryId}
      gap={8}
      renderItem={(line, index) => (
        <View className="gap-2">
          {line.workDate !== list.items?.[index - 1]?.workDate && (
            <SectionHeader title={formatDate(line.workDate, 'full')} />
          )}
          <LineCard line={line} currency={timesheet.currency} />
        </View>
      )}
      // A timesheet has at least one line.
      empty={<View />}
    />
  );
}
