import Clock01Icon from '@hugeicons/core-free-icons/Clock01Icon';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ShiftCard } from '@/components/clock/ShiftCard';
import { QueryError } from '@/components/common';
import { SyncBanner } from '@/components/sync/SyncBanner';
import {
  Banner,
  EmptyState,
  FloatingAddButton,
  List,
  ListSkeleton,
  PeriodStepper,
  Screen,
  ScreenHeader,
} from '@/components/ui';
import { useShifts } from '@/hooks/clock/useShifts';
import { useWeekReport } from '@/hooks/timesheet/useReports';
import { useFormat } from '@/hooks/useFormat';
import { useToday } from '@/hooks/useToday';
import { useAppNavigation, useRouteParams } from '@/navigation/hooks';
import { addDays, getWeekEnd, getWeekStart, isCalendarDate } from '@/utils/calendarDate';
import { isLocked } from '@/utils/timesheet/entryRules';

export function ShiftsScreen(): ReactElement {
  const { t } = useTranslation('clock');
  const { formatWeek } = useFormat();
  const navigation = useAppNavigation();
  const today = useToday();
  const initialDate = useRouteParams<'Shifts'>()?.date;
  const [weekStart, setWeekStart] = useState(
    getWeekStart(initialDate && isCalendarDate(initialDate) ? initialDate : today),
  );
  const isLatestWeek = getWeekEnd(weekStart) >= today;
  const { shifts, query } = useShifts(weekStart, getWeekEnd(weekStart));
  const isWeekLocked = isLocked(useWeekReport(weekStart).data ?? null);

  function renderEmpty(): ReactElement {
    if (query.isPending) return <ListSkeleton />;
    if (!query.data) return <QueryError error={query.error} onRetry={() => query.refetch()} />;
    return (
      <EmptyState
        icon={Clock01Icon}
        title={t('shifts.empty.title')}
        message={t('shifts.empty.message')}
      />
    );
  }

  return (
    <Screen>
      <ScreenHeader title={t('shifts.title')} />
      <List
        items={[...shifts].reverse()}
        getKey={(shift) => shift.id}
        renderItem={(shift) => <ShiftCard shift={shift} isLocked={isWeekLocked} showsDate />}
        extraData={isWeekLocked}
        header={
          <>
            <PeriodStepper
              unit="week"
              title={formatWeek(weekStart)}
              onPrevious={() => setWeekStart(addDays(weekStart, -7))}
              onNext={() => setWeekStart(addDays(weekStart, 7))}
              nextDisabled={isLatestWeek}
            />
            <SyncBanner />
            {isWeekLocked && <Banner tone="neutral" message={t('shifts.locked')} />}
          </>
        }
        empty={renderEmpty()}
        onRefresh={() => query.refetch()}
        hasAddButton={!isWeekLocked}
      />
      {!isWeekLocked && (
        <FloatingAddButton
          label={t('shifts.add')}
          onPress={() =>
            navigation.navigate('ShiftEditor', { date: isLatestWeek ? today : weekStart })
          }
        />
      )}
    </Screen>
  );
}
