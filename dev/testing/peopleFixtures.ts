import type { Schema } from '@/lib/api';

const VALUES = {
  id: 'employee-7',
  fullName: 'Inês Brandão',
  employeeNo: '007',
  email: 'ines@example.com',
  phone: null,
  hireDate: '2022-05-09',
  roles: ['employee'],
  approverName: null,
  defaultWorkPeriodName: null,
} satisfies Partial<Schema<'Employee'>>;

export function buildEmployee(overrides: Partial<Schema<'Employee'>> = {}): Schema<'Employee'> {
  return {
    ...VALUES,
    firmId: 'firm-1',
    active: true,
    anonymized: false,
    inviteStatus: 'accepted',
    ...overrides,
  };
}

/** Returns an import of one row, which by default creates an employee. */
export function buildImport(
  rowOverrides: Partial<Schema<'EmployeeImportRow'>> = {},
): Schema<'EmployeeImport'> {
  const employee = { ...VALUES, approverEmail: null };
  return {
    columns: [{ index: 0, header: 'E-mail', field: 'email', example: VALUES.email }],
    rows: [{ line: 2, action: 'create', employee, changedFields: [], errors: [], ...rowOverrides }],
  };
}
