import CheckmarkCircle02Icon from '@hugeicons/core-free-icons/CheckmarkCircle02Icon';
import Tick02Icon from '@hugeicons/core-free-icons/Tick02Icon';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryList } from '@/components/common';
import { Button, EmptyState, Footer, SectionHeader } from '@/components/ui';
import { useBulkApproval } from '@/hooks/approvals/useBulkApproval';
import { useApprovalSummary, useWaitingReports } from '@/hooks/approvals/useInbox';
import { useReportSelection } from '@/hooks/approvals/useReportSelection';
import { useFormat } from '@/hooks/useFormat';
import { useAppNavigation } from '@/navigation/hooks';
import { buildInboxRows, createBatch, type InboxRow } from '@/utils/approvalInbox';

import { BulkResultsSheet } from './BulkResultsSheet';
import { GroupHeading } from './GroupHeading';
import { WaitingReportCard } from './WaitingReportCard';

export function WaitingList(): ReactElement {
  const { t } = useTranslation(['approvals', 'common']);
  const { formatHours } = useFormat();
  const navigation = useAppNavigation();
  const reports = useWaitingReports();
  const summary = useApprovalSummary();
  const bulk = useBulkApproval();
  const selection = useReportSelection();

  async function approveSelection(): Promise<void> {
    if (await bulk.approveBatch(createBatch(selection.reports))) selection.end();
  }

  function renderRow(row: InboxRow): ReactElement {
    switch (row.type) {
      case 'group':
        return <GroupHeading group={row.group} count={row.count} />;
      case 'section': {
        const action = { label: t('select'), onPress: selection.start };
        return (
          <SectionHeader
            title={t(`sections.${row.section}`)}
            action={row.hasSelectAction ? action : undefined}
            className="-mb-1"
          />
        );
      }
      case 'approveClean':
        return (
          <Button
            variant={row.placement === 'section' ? 'primary' : 'tinted'}
            icon={Tick02Icon}
            label={t(`bulk.approveClean.${row.placement}`, {
              count: row.batch.reports.length,
              hours: formatHours(row.batch.hours),
            })}
            loading={bulk.isApproving}
            onPress={() => void bulk.approveBatch(row.batch)}
          />
        );
      case 'report':
        return (
          <WaitingReportCard
            report={row.report}
            isSelecting={selection.isActive}
            isSelected={selection.hasReport(row.report)}
            onOpen={() => navigation.navigate('ReportDetail', { reportId: row.report.id })}
            onToggle={() => selection.toggleReport(row.report)}
          />
        );
    }
  }

  return (
    <>
      <QueryList
        list={{
          ...reports,
          items:
            reports.items &&
            summary.data &&
            buildInboxRows(reports.items, summary.data, selection.isActive),
          error: reports.error ?? summary.error,
          isFetching: reports.isFetching || summary.isFetching,
          refetch: () => Promise.all([reports.refetch(), summary.refetch()]),
        }}
        getKey={(row) => row.key}
        getItemType={(row) => row.type}
        renderItem={renderRow}
        empty={
          <EmptyState
            icon={CheckmarkCircle02Icon}
            tone="success"
            title={t('waiting.emptyTitle')}
            message={t('waiting.emptyMessage')}
          />
        }
      />
      {selection.isActive && (
        <Footer>
          <Button
            variant="outline"
            label={t('common:actions.cancel')}
            disabled={bulk.isApproving}
            onPress={selection.end}
          />
          <Button
            label={t('bulk.approveSelection', { selectedCount: selection.reports.length })}
            disabled={selection.reports.length === 0}
            loading={bulk.isApproving}
            onPress={() => void approveSelection()}
          />
        </Footer>
      )}
      <BulkResultsSheet
        visible={bulk.areResultsOpen}
        results={bulk.results}
        onClose={bulk.closeResults}
      />
    </>
  );
}
