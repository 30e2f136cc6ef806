import BeachIcon from '@hugeicons/core-free-icons/BeachIcon';
import Building03Icon from '@hugeicons/core-free-icons/Building03Icon';
import Calendar03Icon from '@hugeicons/core-free-icons/Calendar03Icon';
import Clock01Icon from '@hugeicons/core-free-icons/Clock01Icon';
import Delete02Icon from '@hugeicons/core-free-icons/Delete02Icon';
import Location01Icon from '@hugeicons/core-free-icons/Location01Icon';
import Settings02Icon from '@hugeicons/core-free-icons/Settings02Icon';
import Shield01Icon from '@hugeicons/core-free-icons/Shield01Icon';
import UserGroupIcon from '@hugeicons/core-free-icons/UserGroupIcon';
import UserTime01Icon from '@hugeicons/core-free-icons/UserTime01Icon';
import WorkHistoryIcon from '@hugeicons/core-free-icons/WorkHistoryIcon';
import type { ParseKeys } from 'i18next';

import type { IconSource } from '@/components/ui';
import type { Tone } from '@/constants/theme';
import type { Schema } from '@/lib/api';
import type { AppNavigation } from '@/navigation/hooks';

type CountName = keyof Schema<'AdminSummary'>;

export type AdminRow = {
  titleKey: ParseKeys<'organization'>;
  icon: IconSource;
  tone: Tone;
  /** Shown as a plain number. */
  count?: CountName;
  /** Shown as a badge, unless it is 0. */
  openCount?: CountName;
  open(navigation: AppNavigation): void;
};

type AdminSection = { titleKey: ParseKeys<'organization'>; rows: AdminRow[] };

export const ADMIN_SECTIONS: AdminSection[] = [
  {
    titleKey: 'home.people',
    rows: [
      {
        titleKey: 'home.employees',
        icon: UserGroupIcon,
        tone: 'brand',
        count: 'employeeCount',
        open: (navigation) => navigation.navigate('Employees'),
      },
      {
        titleKey: 'home.permissions',
        icon: Shield01Icon,
        tone: 'brand',
        open: (navigation) => navigation.navigate('Permissions'),
      },
      {
        titleKey: 'home.leave',
        icon: BeachIcon,
        tone: 'brand',
        open: (navigation) => navigation.navigate('LeaveRecords'),
      },
      {
        titleKey: 'home.deletionRequests',
        icon: Delete02Icon,
        tone: 'danger',
        openCount: 'openDeletionRequestCount',
        open: (navigation) => navigation.navigate('DeletionRequests'),
      },
    ],
  },
  {
    titleKey: 'home.placesAndTime',
    rows: [
      {
        titleKey: 'clients.title',
        icon: Building03Icon,
        tone: 'info',
        count: 'clientCompanyCount',
        open: (navigation) => navigation.navigate('ClientCompanies'),
      },
      {
        titleKey: 'locations.title',
        icon: Location01Icon,
        tone: 'info',
        count: 'workLocationCount',
        open: (navigation) => navigation.navigate('WorkLocations'),
      },
      {
        titleKey: 'periods.title',
        icon: Clock01Icon,
        tone: 'success',
        count: 'workPeriodCount',
        open: (navigation) => navigation.navigate('WorkPeriods'),
      },
      {
        titleKey: 'holidays.title',
        icon: Calendar03Icon,
        tone: 'success',
        count: 'holidayCount',
        open: (navigation) => navigation.navigate('Holidays'),
      },
    ],
  },
  {
    titleKey: 'home.records',
    rows: [
      {
        titleKey: 'home.payrollSummary',
        icon: UserTime01Icon,
        tone: 'warning',
        open: (navigation) => navigation.navigate('PayrollSummary'),
      },
      {
        titleKey: 'home.changeHistory',
        icon: WorkHistoryIcon,
        tone: 'warning',
        open: (navigation) => navigation.navigate('ChangeHistory'),
      },
    ],
  },
  {
    titleKey: 'home.firm',
    rows: [
      {
        titleKey: 'firm.title',
        icon: Settings02Icon,
        tone: 'neutral',
        open: (navigation) => navigation.navigate('FirmSettings'),
      },
    ],
  },
];
