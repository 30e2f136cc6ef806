import { EmployeeEditorScreen } from '@/screens/admin/people/EmployeeEditorScreen';
import { EmployeeImportScreen } from '@/screens/admin/people/EmployeeImportScreen';
import { EmployeesScreen } from '@/screens/admin/people/EmployeesScreen';
import { PermissionsScreen } from '@/screens/admin/people/PermissionsScreen';

import type { AreaRoutes } from '../areaRoutes';

export type PeopleParamList = {
  Employees: undefined;
  EmployeeEditor: { employeeId?: string } | undefined;
  EmployeeImport: undefined;
  Permissions: undefined;
};

export const peopleRoutes: AreaRoutes<PeopleParamList> = {
  Employees: { component: EmployeesScreen, path: 'employees' },
  EmployeeEditor: { component: EmployeeEditorScreen },
  EmployeeImport: { component: EmployeeImportScreen },
  Permissions: { component: PermissionsScreen, path: 'permissions' },
};
