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
import { useDecideReport } from '@/hooks/approvals/useDecisions';
import { useNextReport } from '@/hooks/approvals/useNextReport';
import { useReportReview } from '@/hooks/approvals/useReportReview';
import { useDebouncedValue } from '@/hooks/useDebouncedValue';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useRouteParams } from '@/navigation/hooks';
import { listReviewDays, type ReportReview } from '@/utils/reportReview';

/** How long the buttons ignore taps after the next report opens, so a double tap decides one. */
const NEXT_REPORT_DELAY_MS = 600;

export function ReportDetailScreen(): ReactElement {
  const { t } = useTranslation(['approvals', 'common']);
  const { reportId } = useRouteParams<'ReportDetail'>();
  const query = useReportReview(reportId);
  const isOnline = useIsOnline();
  const isWaiting = query.data?.status === 'submitted' && query.data.canDecide;
  const decideReport = useDecideReport();
  const openNextReport = useNextReport(reportId, isWaiting);
  const hasJustOpened = useDebouncedValue(reportId, NEXT_REPORT_DELAY_MS) !== reportId;
  // The report as it was when the sheet opened: a refetch behind the sheet is not seen.
  const [rejection, setRejection] = useState<{ report: ReportReview; isOpen: boolean }>();
  const closeRejection = (): void =>
    setRejection((current) => current && { ...current, isOpen: false });

  async function decide(report: ReportReview, comment?: string): Promise<void> {
    const { id, version, employeeName: name } = report;
    const { status } = await decideReport.mutateAsync({ id, version, comment });
    closeRejection();
    showToast({ message: t(status === 'approved' ? 'approved' : 'rejected', { name }) });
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
              {listReviewDays(report).map((day) => (
                <ReportDayCard key={day.date} day={day} />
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
                  disabled={decideReport.isPending || hasJustOpened}
                  onPress={() => setRejection({ report, isOpen: true })}
                />
                <Button
                  label={t('approve')}
                  loading={decideReport.isPending}
                  disabled={hasJustOpened}
                  onPress={() => void decide(report).catch(showErrorToast)}
                />
              </Footer>
            )}
          </>
        )}
      </QueryView>
      {rejection && (
        <RejectSheet
          visible={rejection.isOpen}
          employeeName={rejection.report.employeeName}
          onReject={(comment) => decide(rejection.report, comment)}
          onClose={closeRejection}
        />
      )}
    </Screen>
  );
}
