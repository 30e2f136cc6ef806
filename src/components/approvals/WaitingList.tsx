import CheckmarkCircle02Icon from '@hugeicons/core-free-icons/CheckmarkCircle02Icon';
import Tick02Icon from '@hugeicons/core-free-icons/Tick02Icon';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryList } from '@/components/common';
import { Button, EmptyState, Footer, SectionHeader } from '@/components/ui';
import { useBulkApproval } from '@/hooks/approvals/useBulkApproval';
import { useApprovalSummary, useWaitingReports } from '@/hooks/approvals/useInbox';
import { useFormat } from '@/hooks/useFormat';
import type { Schema } from '@/lib/api';
import { useAppNavigation } from '@/navigation/hooks';
import { buildInboxRows, createBatch, type InboxRow } from '@/utils/approvalInbox';

import { BulkResultsSheet } from './BulkResultsSheet';
import { GroupHeading } from './GroupHeading';
import { WaitingReportCard } from './WaitingReportCard';

type WaitingReport = Schema<'WaitingReport'>;

export function WaitingList(): ReactElement {
  const { t } = useTranslation(['approvals', 'common']);
  const { formatHours } = useFormat();
  const navigation = useAppNavigation();
  const reports = useWaitingReports();
  const summary = useApprovalSummary();
  const bulk = useBulkApproval();
  // Reports as they were when selected, so that a later version is never approved unseen.
  // Null outside selection mode.
  const [selection, setSelection] = useState<WaitingReport[] | null>(null);

  const isSelected = (report: WaitingReport): boolean | undefined =>
    selection?.some(({ id }) => id === report.id);

  function toggleReport(report: WaitingReport): void {
    const others = (selection ?? []).filter(({ id }) => id !== report.id);
    setSelection(isSelected(report) ? others : [...others, report]);
  }

  async function approveSelection(selected: WaitingReport[]): Promise<void> {
    if (await bulk.approveBatch(createBatch(selected))) setSelection(null);
  }

  function renderRow(row: InboxRow): ReactElement {
    switch (row.type) {
      case 'group':
        return <GroupHeading group={row.group} count={row.count} />;
      case 'section': {
        const action = { label: t('select'), onPress: () => setSelection([]) };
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
            isSelected={isSelected(row.report)}
            onOpen={() => navigation.navigate('ReportDetail', { reportId: row.report.id })}
            onToggle={() => toggleReport(row.report)}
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
            buildInboxRows(reports.items, summary.data, selection !== null),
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
      {selection && (
        <Footer>
          <Button
            variant="outline"
            label={t('common:actions.cancel')}
            disabled={bulk.isApproving}
            onPress={() => setSelection(null)}
          />
          <Button
            label={t('bulk.approveSelection', { selectedCount: selection.length })}
            disabled={selection.length === 0}
            loading={bulk.isApproving}
            onPress={() => void approveSelection(selection)}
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
