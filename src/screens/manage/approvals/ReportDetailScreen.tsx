import WifiDisconnected01Icon from '@hugeicons/core-free-icons/WifiDisconnected01Icon';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { RejectSheet } from '@/components/approvals/RejectSheet';
import { ReportAttachments } from '@/components/approvals/ReportAttachments';
import { ReportDayCard } from '@/components/approvals/ReportDayCard';
import { ReportSummary } from '@/components/approvals/ReportSummary';
import { QueryView, showErrorToast } from '@/components/common';
import { ReportStatusBadge } from '@/components/timesheet/ReportStatusBadge';
import {
  Banner,
  Button,
  Footer,
  Screen,
  ScreenContent,
  ScreenHeader,
  showToast,
  Text,
} from '@/components/ui';
import { useApproveReport } from '@/hooks/approvals/useDecisions';
import { useNextReport } from '@/hooks/approvals/useNextReport';
import { useReportReview } from '@/hooks/approvals/useReportReview';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useRouteParams } from '@/navigation/hooks';
import { isInitiallyExpanded, listReviewDays, type ReportReview } from '@/utils/reportReview';

export function ReportDetailScreen(): ReactElement {
  const { t } = useTranslation(['approvals', 'common']);
  const { reportId, goBackAfterDecision } = useRouteParams<'ReportDetail'>();
  const query = useReportReview(reportId);
  const isOnline = useIsOnline();
  const isWaiting = query.data?.status === 'submitted' && query.data.canDecide;
  const approval = useApproveReport();
  const { openNextReport, hasJustOpened } = useNextReport(
    reportId,
    isWaiting && !goBackAfterDecision,
  );
  // A copy, so that a version that arrives behind the sheet is not rejected unseen.
  const [reportToReject, setReportToReject] = useState<ReportReview | null>(null);

  async function approveReport({ id, version, employeeName }: ReportReview): Promise<void> {
    await approval.mutateAsync({ id, version });
    showToast({ message: t('approved', { name: employeeName }) });
    openNextReport();
  }

  return (
    <Screen>
      <ScreenHeader
        title={t('detail.title')}
        right={query.data && <ReportStatusBadge status={query.data.status} />}
      />
      <QueryView query={query} hideStaleBanner={isWaiting && !isOnline}>
        {(report) => (
          <>
            {isWaiting && !isOnline && (
              <Banner
                tone="warning"
                icon={WifiDisconnected01Icon}
                title={t('common:failures.offline')}
                message={t('detail.offline')}
                className="mx-4 mt-3"
              />
            )}
            <ScreenContent key={report.id} onRefresh={query.refetch}>
              <ReportSummary report={report} />
              {listReviewDays(report).map((day, _index, days) => (
                <ReportDayCard
                  key={day.date}
                  day={day}
                  isInitiallyExpanded={isInitiallyExpanded(day, days)}
                />
              ))}
              {report.entries.length === 0 && (
                <Text color="secondary" className="py-4 text-center">
                  {t('detail.noEntries')}
                </Text>
              )}
              <ReportAttachments report={report} />
            </ScreenContent>
            {isWaiting && (
              <Footer>
                <Button
                  variant="dangerOutline"
                  label={t('reject')}
                  disabled={approval.isPending || hasJustOpened}
                  onPress={() => setReportToReject(report)}
                />
                <Button
                  label={t('approve')}
                  loading={approval.isPending}
                  disabled={hasJustOpened}
                  onPress={() => void approveReport(report).catch(showErrorToast)}
                />
              </Footer>
            )}
          </>
        )}
      </QueryView>
      <RejectSheet
        report={reportToReject}
        onClose={() => setReportToReject(null)}
        onRejected={openNextReport}
      />
    </Screen>
  );
}
