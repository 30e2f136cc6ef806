import type { Schema } from '@/lib/api';

export type ImportRow = Schema<'EmployeeImportRow'>;
export type ImportAction = Schema<'EmployeeImportAction'>;
export type ImportField = Schema<'EmployeeImportField'>;
export type ImportColumn = Schema<'EmployeeImportColumn'>;
export type DateOrder = Schema<'EmployeeImportDateOrder'>;

export function countActions(rows: ImportRow[]): Record<ImportAction, number> {
  const counts = { create: 0, update: 0, unchanged: 0, error: 0 };
  for (const { action } of rows) counts[action] += 1;
  return counts;
}

/** Returns the text of a hire date that cannot be read until its order is known. */
export function findAmbiguousDate(rows: ImportRow[]): string | undefined {
  return rows.flatMap((row) => row.errors).find(({ code }) => code === 'date_order_ambiguous')
    ?.value;
}

/** Returns the `columns` parameter that moves `field` to the column at `index`, and no other. */
export function buildColumnsParameter(
  columns: ImportColumn[],
  index: number,
  field: ImportField,
): string {
  const isNamePart = (name: ImportField): boolean => name === 'firstName' || name === 'lastName';
  // A full name and its parts exclude each other.
  const isDisplaced = (other: ImportField): boolean =>
    other === field ||
    (field === 'fullName' && isNamePart(other)) ||
    (field === 'firstName' && other === 'fullName');

  function getField(column: ImportColumn): ImportField {
    if (column.index === index) return field;
    if (field === 'lastName' && column.field === 'fullName') return 'firstName';
    return isDisplaced(column.field) ? 'ignored' : column.field;
  }

  return columns.map((column) => `${column.index}:${getField(column)}`).join(',');
}
