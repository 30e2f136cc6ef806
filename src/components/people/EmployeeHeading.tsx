import type { ReactElement, ReactNode } from 'react';

import type { Employee } from '@/hooks/people/useEmployees';

import { AvatarHeading } from './AvatarHeading';

type Props = { employee: Employee; hasChevron?: boolean; children: ReactNode };

/** An employee's avatar, name, number and default work period, followed by badges. */
export function EmployeeHeading({ employee, ...props }: Props): ReactElement {
  const { fullName, employeeNo, defaultWorkPeriodName, active } = employee;
  const subtitle = [employeeNo, defaultWorkPeriodName].filter(Boolean).join(' · ');
  return <AvatarHeading name={fullName} subtitle={subtitle} isInactive={!active} {...props} />;
}
