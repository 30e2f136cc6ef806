import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow, RadioRow, RowGroup } from '@/components/ui';
import type { DateOrder } from '@/utils/employeeImport';

const DATE_ORDERS: DateOrder[] = ['day_first', 'month_first'];

type Props = {
  ambiguousDate: string | undefined;
  value: DateOrder | undefined;
  disabled: boolean;
  onChange(dateOrder: DateOrder): void;
};

export function DateOrderQuestion({
  ambiguousDate,
  value,
  disabled,
  onChange,
}: Props): ReactElement {
  const { t } = useTranslation('people');
  return (
    <RowGroup>
      <ListRow
        title={t('import.dateOrder.title')}
        titleColor={value ? undefined : 'warning'}
        subtitle={ambiguousDate && t('import.dateOrder.message', { value: ambiguousDate })}
      />
      {DATE_ORDERS.map((dateOrder) => (
        <RadioRow
          key={dateOrder}
          label={t(`import.dateOrder.${dateOrder}`)}
          selected={value === dateOrder}
          disabled={disabled}
          onPress={() => onChange(dateOrder)}
        />
      ))}
    </RowGroup>
  );
}
