import type { Schema } from '@/lib/api';

import { pickChangedFields } from './changedFields';

type Employee = Schema<'Employee'>;

/** The roles that HR switches. Everyone has the rights of `employee`. */
export const EXTRA_ROLES = ['manager', 'hr'] as const;

export type RoleValues = Record<(typeof EXTRA_ROLES)[number], boolean>;

export type EmployeeValues = RoleValues & {
  fullName: string;
  employeeNo: string;
  email: string;
  phone: string;
  hireDate: string;
  defaultWorkPeriodId: string;
  approverId: string;
  active: boolean;
};

export function getRoleValues(employee?: Employee): RoleValues {
  const roles = employee?.roles ?? [];
  return { manager: roles.includes('manager'), hr: roles.includes('hr') };
}

export function listRoles(values: RoleValues): Schema<'Role'>[] {
  return ['employee', ...EXTRA_ROLES.filter((role) => values[role])];
}

export function getEmployeeValues(employee: Employee | undefined, today: string): EmployeeValues {
  return {
    fullName: employee?.fullName ?? '',
    employeeNo: employee?.employeeNo ?? '',
    email: employee?.email ?? '',
    phone: employee?.phone ?? '',
    hireDate: employee?.hireDate ?? today,
    defaultWorkPeriodId: employee?.defaultWorkPeriodId ?? '',
    approverId: employee?.approverId ?? '',
    active: employee?.active ?? true,
    ...getRoleValues(employee),
  };
}

function toScalarFields(values: EmployeeValues): Omit<Schema<'EmployeeInput'>, 'roles'> {
  return {
    fullName: values.fullName.trim(),
    employeeNo: values.employeeNo.trim(),
    email: values.email.trim().toLowerCase(),
    phone: values.phone.trim() || null,
    hireDate: values.hireDate,
    defaultWorkPeriodId: values.defaultWorkPeriodId || null,
    approverId: values.approverId || null,
    active: values.active,
  };
}

export function toEmployeeInput(values: EmployeeValues): Schema<'EmployeeInput'> {
  return { ...toScalarFields(values), roles: listRoles(values) };
}

export function toEmployeePatch(
  before: EmployeeValues,
  after: EmployeeValues,
): Schema<'EmployeePatch'> {
  const hasNewRoles = EXTRA_ROLES.some((role) => before[role] !== after[role]);
  return {
    ...pickChangedFields(toScalarFields(before), toScalarFields(after)),
    ...(hasNewRoles && { roles: listRoles(after) }),
  };
}
