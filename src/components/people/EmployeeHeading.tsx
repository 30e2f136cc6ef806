import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Avatar, Text } from '@/components/ui';
import type { Employee } from '@/hooks/people/useEmployees';

type Props = { employee: Employee; children: ReactNode };

/** An employee's avatar, name and number, with badges that wrap below a long name. */
export function EmployeeHeading({ employee, children }: Props): ReactElement {
  const { fullName, employeeNo, defaultWorkPeriodName, active } = employee;
  return (
    <View className="flex-row items-center gap-3">
      <Avatar name={fullName} tone={active ? undefined : 'neutral'} />
      <View className="flex-1 flex-row flex-wrap items-center justify-between gap-1.5">
        <View className="max-w-full">
          <Text variant="cardTitle">{fullName}</Text>
          <Text variant="secondary">
            {[employeeNo, defaultWorkPeriodName].filter(Boolean).join(' · ')}
          </Text>
        </View>
        <View className="flex-row flex-wrap items-center gap-1">{children}</View>
      </View>
    </View>
  );
}
