import MoreHorizontalIcon from '@hugeicons/core-free-icons/MoreHorizontalIcon';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { HistoryPane } from '@/components/billing/HistoryPane';
import { LinesPane } from '@/components/billing/LinesPane';
import { SummaryPane } from '@/components/billing/SummaryPane';
import { TimesheetActions, type SheetName } from '@/components/billing/TimesheetActions';
import { TimesheetStatusBadge } from '@/components/billing/TimesheetStatusBadge';
import { QueryView } from '@/components/common';
import { IconButton, Screen, ScreenHeader, TopTabs } from '@/components/ui';
import { useTimesheet } from '@/hooks/billing/useTimesheets';
import { isRefusal } from '@/lib/errors';
import { useRouteParams } from '@/navigation/hooks';

const TABS = ['summary', 'lines', 'history'] as const;

export function ClientTimesheetDetailScreen(): ReactElement {
  const { t } = useTranslation('billing');
  const { timesheetId } = useRouteParams<'ClientTimesheetDetail'>();
  const query = useTimesheet(timesheetId);
  const [tab, setTab] = useState<(typeof TABS)[number]>('summary');
  const [openSheet, setOpenSheet] = useState<SheetName | null>(null);
  const readableTimesheet = isRefusal(query.error) ? undefined : query.data;
  const refetch = (): unknown => query.refetch();

  return (
    <Screen>
      <ScreenHeader
        title={readableTimesheet?.number ?? t('timesheet')}
        right={
          readableTimesheet && (
            <View className="flex-row items-center gap-1">
              <TimesheetStatusBadge status={readableTimesheet.status} />
              {readableTimesheet.status !== 'void' && (
                <IconButton
                  icon={MoreHorizontalIcon}
                  label={t('moreActions')}
                  onPress={() => setOpenSheet('menu')}
                  className="-mr-2"
                />
              )}
            </View>
          )
        }
      />
      <QueryView query={query}>
        {(timesheet) => (
          <>
            <TopTabs
              tabs={TABS.map((value) => ({ value, label: t(`tabs.${value}`) }))}
              value={tab}
              onChange={setTab}
            />
            {tab === 'summary' && <SummaryPane timesheet={timesheet} onRefresh={refetch} />}
            {tab === 'lines' && <LinesPane timesheet={timesheet} />}
            {tab === 'history' && <HistoryPane timesheet={timesheet} onRefresh={refetch} />}
            <TimesheetActions
              timesheet={timesheet}
              openSheet={openSheet}
              onOpenSheet={setOpenSheet}
            />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
