import type { Me, Permission } from '@/store/session';

export const TEST_PASSWORD = 'correct horse';
export const TEST_CODE = 'ABCD-EFGH-JKMN';

const EVERYONE: Permission[] = ['track_time', 'view_tasks'];
const MANAGER: Permission[] = [
  'decide_reports',
  'manage_projects',
  'manage_tasks',
  'manage_billing',
  'read_firm_records',
];
const HR: Permission[] = ['manage_people', 'manage_organization', 'read_payroll'];

const ACCESS = {
  employee: { roles: ['employee'], permissions: EVERYONE },
  approver: { roles: ['employee'], permissions: [...EVERYONE, 'decide_reports'] },
  manager: { roles: ['employee', 'manager'], permissions: [...EVERYONE, ...MANAGER] },
  hr: { roles: ['employee', 'hr'], permissions: [...EVERYONE, 'read_firm_records', ...HR] },
  owner: { roles: ['employee', 'manager', 'hr'], permissions: [...EVERYONE, ...MANAGER, ...HR] },
} satisfies Record<string, Pick<Me, 'roles' | 'permissions'>>;

export function buildMe(access: keyof typeof ACCESS = 'employee', overrides: Partial<Me> = {}): Me {
  return {
    id: 'employee-ana',
    firmId: 'firm-1',
    authUid: 'account-ana',
    fullName: 'Ana Ribeiro',
    employeeNo: 'E-001',
    email: 'ana@example.com',
    phone: null,
    hireDate: '2024-03-01',
    defaultWorkPeriodId: null,
    approverId: null,
    approverName: null,
    active: true,
    anonymized: false,
    language: 'en',
    firm: {
      id: 'firm-1',
      name: 'Northfield Consulting',
      timeZone: 'Europe/Berlin',
      currency: 'EUR',
      createdAt: '2024-01-01T00:00:00Z',
    },
    ...ACCESS[access],
    ...overrides,
  };
}
