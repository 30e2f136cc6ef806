import { ClientCompaniesScreen } from '@/screens/admin/organization/ClientCompaniesScreen';
import { ClientCompanyEditorScreen } from '@/screens/admin/organization/ClientCompanyEditorScreen';
import { FirmSettingsScreen } from '@/screens/admin/organization/FirmSettingsScreen';
import { HolidayEditorScreen } from '@/screens/admin/organization/HolidayEditorScreen';
import { HolidayImportScreen } from '@/screens/admin/organization/HolidayImportScreen';
import { HolidaysScreen } from '@/screens/admin/organization/HolidaysScreen';
import { WorkLocationEditorScreen } from '@/screens/admin/organization/WorkLocationEditorScreen';
import { WorkLocationsScreen } from '@/screens/admin/organization/WorkLocationsScreen';
import { WorkPeriodEditorScreen } from '@/screens/admin/organization/WorkPeriodEditorScreen';
import { WorkPeriodsScreen } from '@/screens/admin/organization/WorkPeriodsScreen';

import type { AreaRoutes } from '../areaRoutes';

export type OrganizationParamList = {
  ClientCompanies: undefined;
  ClientCompanyEditor: { clientCompanyId?: string } | undefined;
  WorkLocations: undefined;
  WorkLocationEditor: { workLocationId?: string; clientCompanyId?: string } | undefined;
  WorkPeriods: undefined;
  WorkPeriodEditor: { workPeriodId?: string } | undefined;
  Holidays: { year?: number } | undefined;
  HolidayEditor: { holidayId?: string } | undefined;
  HolidayImport: { source: 'country' | 'file'; year: number };
  FirmSettings: undefined;
};

export const organizationRoutes: AreaRoutes<OrganizationParamList> = {
  ClientCompanies: { component: ClientCompaniesScreen, path: 'client-companies' },
  ClientCompanyEditor: { component: ClientCompanyEditorScreen },
  WorkLocations: { component: WorkLocationsScreen, path: 'work-locations' },
  WorkLocationEditor: { component: WorkLocationEditorScreen },
  WorkPeriods: { component: WorkPeriodsScreen, path: 'work-periods' },
  WorkPeriodEditor: { component: WorkPeriodEditorScreen },
  Holidays: { component: HolidaysScreen, path: 'holidays' },
  HolidayEditor: { component: HolidayEditorScreen },
  HolidayImport: { component: HolidayImportScreen },
  FirmSettings: { component: FirmSettingsScreen },
};
