import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow, PickerSheet, RowGroup } from '@/components/ui';
import { useFormat } from '@/hooks/useFormat';
import { buildColumnsParameter, type ImportColumn, type ImportField } from '@/utils/employeeImport';

const FIELDS: ImportField[] = [
  'ignored',
  'fullName',
  'employeeNo',
  'email',
  'hireDate',
  'phone',
  'roles',
  'approver',
  'workPeriod',
  'firstName',
  'lastName',
];

type Props = {
  columns: ImportColumn[];
  /** Opens the list at first, as when a required column was not found. */
  isInitiallyExpanded: boolean;
  disabled: boolean;
  onChange(columnsParameter: string): void;
};

/** Names the ignored columns, and lets HR choose the field of each column. */
export function ImportColumns({
  columns,
  isInitiallyExpanded,
  disabled,
  onChange,
}: Props): ReactElement {
  const { t } = useTranslation('people');
  const { formatList } = useFormat();
  const [isExpanded, setIsExpanded] = useState(isInitiallyExpanded);
  const [picker, setPicker] = useState<{ column: ImportColumn; visible: boolean }>();
  const getName = ({ header, index }: ImportColumn): string =>
    header || t('import.columnNumber', { number: index + 1 });
  const ignoredNames = columns.filter(({ field }) => field === 'ignored').map(getName);

  return (
    <>
      <RowGroup>
        <ListRow
          title={t('import.columns')}
          subtitle={
            ignoredNames.length > 0
              ? t('import.ignoredColumns', { names: formatList(ignoredNames) })
              : t('import.allColumnsUsed')
          }
          value={t(isExpanded ? 'import.hide' : 'import.change')}
          hasChevron={!isExpanded}
          onPress={() => setIsExpanded(!isExpanded)}
        />
        {isExpanded &&
          columns.map((column) => (
            <ListRow
              key={column.index}
              title={getName(column)}
              titleVariant="label"
              titleColor={column.field === 'ignored' ? 'warning' : undefined}
              subtitle={column.example}
              value={t(`fields.${column.field}`)}
              disabled={disabled}
              onPress={() => setPicker({ column, visible: true })}
            />
          ))}
      </RowGroup>
      {picker && (
        <PickerSheet
          visible={picker.visible}
          title={getName(picker.column)}
          searchable={false}
          options={FIELDS.map((field) => ({ value: field, label: t(`fields.${field}`) }))}
          selectedValues={[picker.column.field]}
          onSelect={({ value }) =>
            onChange(buildColumnsParameter(columns, picker.column.index, value))
          }
          onClose={() => setPicker({ ...picker, visible: false })}
        />
      )}
    </>
  );
}
