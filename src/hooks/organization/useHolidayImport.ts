import type { UseQueryResult } from '@tanstack/react-query';
import { useFormik, type FormikContextType } from 'formik';
import { useTranslation } from 'react-i18next';

import { showErrorToast } from '@/components/common';
import { showToast } from '@/components/ui';
import type { Schema } from '@/lib/api';
import { useAppNavigation } from '@/navigation/hooks';

import {
  useAllHolidays,
  useImportHolidays,
  useProposedHolidays,
  type HolidaySource,
} from './holidays';

type Values = { source: HolidaySource; workLocationId: string; deselectedDates: string[] };

export type ProposedHolidayRow = Schema<'ProposedHoliday'> & {
  isStored: boolean;
  isSelected: boolean;
};

type HolidayImport = {
  form: FormikContextType<Values>;
  proposal: UseQueryResult<unknown>;
  rows: ProposedHolidayRow[];
  selectedCount: number;
  hasNewRows: boolean;
  setSelected(rows: ProposedHolidayRow[], isSelected: boolean): void;
};

/** The state of the list that HR ticks. Every day that is not a holiday yet starts selected. */
export function useHolidayImport(year: number): HolidayImport {
  const { t } = useTranslation('organization');
  const navigation = useAppNavigation();
  const importHolidays = useImportHolidays();
  const form = useFormik<Values>({
    initialValues: { source: '', workLocationId: '', deselectedDates: [] },
    onSubmit: () => submitSelection().catch(showErrorToast),
  });
  const { source, deselectedDates } = form.values;
  const workLocationId = form.values.workLocationId || null;
  const proposal = useProposedHolidays(source || undefined, year);
  const { data: storedHolidays = [] } = useAllHolidays(year);

  const storedDates = new Set(
    storedHolidays
      .filter((holiday) => [null, workLocationId].includes(holiday.workLocationId))
      .map((holiday) => holiday.date),
  );
  const rows = (proposal.data ?? []).map(({ date, name }) => ({
    date,
    name: name || t('import.unnamed'),
    isStored: storedDates.has(date),
    isSelected: !storedDates.has(date) && !deselectedDates.includes(date),
  }));
  const holidays = rows.filter((row) => row.isSelected).map(({ date, name }) => ({ date, name }));

  async function submitSelection(): Promise<void> {
    const { createdCount } = await importHolidays({ workLocationId, holidays });
    showToast({ message: t('import.done', { count: createdCount }), tone: 'success' });
    navigation.popTo('Holidays', { year });
  }

  function setSelected(changedRows: ProposedHolidayRow[], isSelected: boolean): void {
    const dates = changedRows.map((row) => row.date);
    const otherDates = deselectedDates.filter((date) => !dates.includes(date));
    void form.setFieldValue('deselectedDates', isSelected ? otherDates : [...otherDates, ...dates]);
  }

  return {
    form,
    proposal,
    rows,
    selectedCount: holidays.length,
    hasNewRows: rows.some((row) => !row.isStored),
    setSelected,
  };
}
