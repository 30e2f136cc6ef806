import Calendar03Icon from '@hugeicons/core-free-icons/Calendar03Icon';
import UserIcon from '@hugeicons/core-free-icons/UserIcon';
import { useFormik } from 'formik';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';

import {
  Chips,
  DateField,
  FormSheet,
  PickerSheet,
  PropertyRow,
  RowGroup,
  type Option,
} from '@/components/ui';
import { useEmployeePicker } from '@/hooks/people/useEmployeePicker';
import { useFormat } from '@/hooks/useFormat';
import { endDate } from '@/lib/validation';

const ENTITIES = [
  'all',
  'employee',
  'assignment',
  'time_report',
  'time_entry',
  'shift',
  'leave_request',
  'deletion_request',
] as const;

/** An empty date leaves that end of the range open. */
type Filters = {
  person: Option | null;
  from: string;
  to: string;
  entity: (typeof ENTITIES)[number];
};

export const NO_FILTERS: Filters = { person: null, from: '', to: '', entity: 'all' };

const EVERYONE = '';
const rangeSchema = object({ to: endDate('from') });

type Props = { filters: Filters; onChange(filters: Filters): void };

export function HistoryFilters({ filters, onChange }: Props): ReactElement {
  const { t } = useTranslation('privacy');
  const { formatDate, formatDateRange } = useFormat();
  const [openSheet, setOpenSheet] = useState<'person' | 'dates' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);
  const employees = useEmployeePicker({});
  const everyone = { value: EVERYONE, label: t('history.everyone') };
  const { person, from, to, entity } = filters;
  const rangeForm = useFormik({
    initialValues: { from, to },
    enableReinitialize: true,
    validationSchema: rangeSchema,
    async onSubmit(range) {
      onChange({ ...filters, ...range });
      closeSheet();
    },
  });

  function describeRange(): string {
    if (from && to) return formatDateRange(from, to);
    if (from) return t('history.since', { date: formatDate(from) });
    return to ? t('history.until', { date: formatDate(to) }) : t('history.anyDate');
  }

  return (
    <>
      <RowGroup>
        <PropertyRow
          icon={UserIcon}
          label={t('history.person')}
          value={(person ?? everyone).label}
          onPress={() => setOpenSheet('person')}
        />
        <PropertyRow
          icon={Calendar03Icon}
          label={t('history.dates')}
          value={describeRange()}
          onPress={() => setOpenSheet('dates')}
        />
      </RowGroup>
      <Chips
        options={ENTITIES.map((value) => ({ value, label: t(`history.entities.${value}`) }))}
        value={entity}
        onChange={(value) => onChange({ ...filters, entity: value })}
      />
      <PickerSheet
        {...employees}
        options={employees.options.length > 0 ? [everyone, ...employees.options] : []}
        visible={openSheet === 'person'}
        title={t('history.person')}
        selectedValues={[(person ?? everyone).value]}
        onSelect={(option) =>
          onChange({ ...filters, person: option.value === EVERYONE ? null : option })
        }
        onClose={closeSheet}
      />
      <FormSheet
        form={rangeForm}
        visible={openSheet === 'dates'}
        title={t('history.dates')}
        submitLabel={t('history.apply')}
        onClose={closeSheet}
      >
        <DateField name="from" label={t('history.from')} clearable />
        <DateField name="to" label={t('history.to')} clearable />
      </FormSheet>
    </>
  );
}
