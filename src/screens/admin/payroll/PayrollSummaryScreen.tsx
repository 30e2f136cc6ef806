import Calendar03Icon from '@hugeicons/core-free-icons/Calendar03Icon';
import UserGroupIcon from '@hugeicons/core-free-icons/UserGroupIcon';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { NoMatches, QueryList } from '@/components/common';
import { CountingRules } from '@/components/payroll/CountingRules';
import { PayrollCard } from '@/components/payroll/PayrollCard';
import { PayrollExport } from '@/components/payroll/PayrollExport';
import { PeriodSheet } from '@/components/payroll/PeriodSheet';
import {
  EmptyState,
  IconButton,
  PeriodStepper,
  Screen,
  ScreenHeader,
  SearchField,
  Text,
} from '@/components/ui';
import { useSearchText } from '@/hooks/useSearchText';
import { usePayrollSummary, type PayrollRow } from '@/hooks/payroll/usePayrollSummary';
import { useFormat } from '@/hooks/useFormat';
import { useToday } from '@/hooks/useToday';
import { useAppNavigation } from '@/navigation/hooks';
import { getMonthPeriod, isCalendarMonth, shiftPeriod } from '@/utils/payrollPeriod';

export function PayrollSummaryScreen(): ReactElement {
  const { t } = useTranslation('payroll');
  const { formatDate, formatDateRange } = useFormat();
  const navigation = useAppNavigation();
  const today = useToday();
  const [period, setPeriod] = useState(() => getMonthPeriod(today));
  const [isChoosingPeriod, setIsChoosingPeriod] = useState(false);
  const search = useSearchText();
  const list = usePayrollSummary(period, search.parameter);
  const isMonth = isCalendarMonth(period);
  const chooseAction = { label: t('period.choose'), onPress: () => setIsChoosingPeriod(true) };

  function openWeeks({ employeeId, employeeName }: PayrollRow): void {
    navigation.navigate('PayrollWeeks', { employeeId, employeeName, ...period });
  }

  return (
    <Screen>
      <ScreenHeader title={t('summary.title')} right={<CountingRules />} />
      <QueryList
        list={list}
        getKey={(row) => row.employeeId}
        renderItem={(row) => <PayrollCard row={row} onOpenWeeks={() => openWeeks(row)} />}
        header={
          <View className="gap-3">
            <PeriodStepper
              title={
                isMonth
                  ? formatDate(period.from, 'monthYear')
                  : formatDateRange(period.from, period.to)
              }
              unit={isMonth ? 'month' : 'period'}
              onPrevious={() => setPeriod(shiftPeriod(period, -1))}
              onNext={() => setPeriod(shiftPeriod(period, 1))}
              onPressTitle={chooseAction.onPress}
            />
            <View className="flex-row items-center gap-2.5">
              <View className="flex-1">
                <SearchField
                  value={search.text}
                  onChangeText={search.setText}
                  placeholder={t('summary.search')}
                />
              </View>
              <IconButton icon={Calendar03Icon} filled {...chooseAction} />
            </View>
            <Text variant="secondary">{t('summary.noPayLaw')}</Text>
          </View>
        }
        empty={
          search.parameter ? (
            <NoMatches />
          ) : (
            <EmptyState
              icon={UserGroupIcon}
              title={t('summary.empty.title')}
              message={t('summary.empty.message')}
            />
          )
        }
      />
      {list.items && list.items.length > 0 && <PayrollExport period={period} />}
      <PeriodSheet
        period={period}
        visible={isChoosingPeriod}
        onChange={setPeriod}
        onClose={() => setIsChoosingPeriod(false)}
      />
    </Screen>
  );
}
