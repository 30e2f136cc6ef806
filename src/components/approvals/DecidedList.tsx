import Archive02Icon from '@hugeicons/core-free-icons/Archive02Icon';
import Search01Icon from '@hugeicons/core-free-icons/Search01Icon';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { QueryList } from '@/components/common';
import { ReportStatusBadge } from '@/components/timesheet/ReportStatusBadge';
import { Card, EmptyState, SearchField, Text } from '@/components/ui';
import { useDecidedReports } from '@/hooks/approvals/useInbox';
import { useSearchText } from '@/hooks/useSearchText';
import { useFormat } from '@/hooks/useFormat';
import { useMe } from '@/hooks/useMe';
import type { Schema } from '@/lib/api';
import { useAppNavigation } from '@/navigation/hooks';

import { PersonRow } from './PersonRow';

function DecidedCard({ report }: { report: Schema<'TimeReport'> }): ReactElement {
  const { formatHours, formatInstant, formatWeek } = useFormat();
  const { firm } = useMe();
  const navigation = useAppNavigation();
  return (
    <Card
      onPress={() => navigation.navigate('ReportDetail', { reportId: report.id })}
      className="gap-2.5"
    >
      <PersonRow
        name={report.employeeName}
        subtitle={formatWeek(report.weekStart, 'medium')}
        figure={formatHours(report.totalHours)}
      />
      <View className="flex-row items-center gap-2">
        <ReportStatusBadge status={report.status} />
        {report.decidedAt && (
          <Text variant="caption" className="flex-1">
            {`${report.decidedByName} · ${formatInstant(report.decidedAt, firm.timeZone)}`}
          </Text>
        )}
      </View>
    </Card>
  );
}

export function DecidedList(): ReactElement {
  const { t } = useTranslation(['approvals', 'ui']);
  const search = useSearchText();
  const list = useDecidedReports(search.parameter);
  return (
    <QueryList
      list={list}
      getKey={(report) => report.id}
      renderItem={(report) => <DecidedCard report={report} />}
      header={
        <SearchField
          value={search.text}
          onChangeText={search.setText}
          placeholder={t('decided.search')}
        />
      }
      empty={
        search.parameter ? (
          <EmptyState
            icon={Search01Icon}
            title={t('ui:noMatches.title')}
            message={t('ui:noMatches.message')}
          />
        ) : (
          <EmptyState
            icon={Archive02Icon}
            title={t('decided.emptyTitle')}
            message={t('decided.emptyMessage')}
          />
        )
      }
    />
  );
}
