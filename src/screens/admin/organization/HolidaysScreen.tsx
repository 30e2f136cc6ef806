import Calendar03Icon from '@hugeicons/core-free-icons/Calendar03Icon';
import CalendarAdd01Icon from '@hugeicons/core-free-icons/CalendarAdd01Icon';
import FileImportIcon from '@hugeicons/core-free-icons/FileImportIcon';
import Globe02Icon from '@hugeicons/core-free-icons/Globe02Icon';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryList } from '@/components/common';
import { HolidayCard } from '@/components/organization/HolidayCard';
import { YearStepper } from '@/components/organization/YearStepper';
import { ActionSheet, EmptyState, FloatingAddButton, Screen, ScreenHeader } from '@/components/ui';
import { useHolidays } from '@/hooks/organization/holidays';
import { useToday } from '@/hooks/useToday';
import { useAppNavigation, useRouteParams } from '@/navigation/hooks';
import { getDateParts } from '@/utils/calendarDate';

export function HolidaysScreen(): ReactElement {
  const { t } = useTranslation(['organization', 'common']);
  const navigation = useAppNavigation();
  const today = useToday();
  const year = Number(useRouteParams<'Holidays'>()?.year) || getDateParts(today).year;
  const list = useHolidays(year);
  const [isAdding, setIsAdding] = useState(false);
  const openAddSheet = (): void => setIsAdding(true);

  return (
    <Screen>
      <ScreenHeader title={t('holidays.title')} />
      <QueryList
        list={list}
        getKey={(holiday) => holiday.id}
        hasAddButton
        header={
          <YearStepper year={year} onChange={(next) => navigation.setParams({ year: next })} />
        }
        renderItem={(holiday) => (
          <HolidayCard
            holiday={holiday}
            isPast={holiday.date < today}
            onPress={() => navigation.navigate('HolidayEditor', { holidayId: holiday.id })}
          />
        )}
        empty={
          <EmptyState
            icon={Calendar03Icon}
            title={t('holidays.emptyTitle', { year })}
            message={t('holidays.emptyMessage')}
            action={{ label: t('common:actions.addFirst'), onPress: openAddSheet }}
          />
        }
      />
      {Boolean(list.items?.length) && (
        <FloatingAddButton label={t('holidays.add')} onPress={openAddSheet} />
      )}
      <ActionSheet
        visible={isAdding}
        title={t('holidays.add')}
        onClose={() => setIsAdding(false)}
        actions={[
          {
            label: t('holidays.addPublic'),
            icon: Globe02Icon,
            onPress: () => navigation.navigate('HolidayImport', { source: 'country', year }),
          },
          {
            label: t('holidays.addFile'),
            icon: FileImportIcon,
            onPress: () => navigation.navigate('HolidayImport', { source: 'file', year }),
          },
          {
            label: t('holidays.addOne'),
            icon: CalendarAdd01Icon,
            onPress: () => navigation.navigate('HolidayEditor'),
          },
        ]}
      />
    </Screen>
  );
}
