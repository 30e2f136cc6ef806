import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { NoMatches, QueryList } from '@/components/common';
import { EmployeeHeading } from '@/components/people/EmployeeHeading';
import { ROLE_APPEARANCES } from '@/components/people/roleAppearances';
import { RoleBadges } from '@/components/people/RoleBadges';
import { RolesSheet } from '@/components/people/RolesSheet';
import {
  Banner,
  Card,
  Chips,
  EmptyState,
  Screen,
  ScreenHeader,
  SearchField,
} from '@/components/ui';
import { useSearchText } from '@/hooks/useSearchText';
import { useEmployees, type Employee } from '@/hooks/people/useEmployees';
import type { Schema } from '@/lib/api';

export function PermissionsScreen(): ReactElement {
  const { t } = useTranslation(['people', 'common']);
  const search = useSearchText();
  const [role, setRole] = useState<Schema<'Role'>>('employee');
  const [sheet, setSheet] = useState<{ employee: Employee; visible: boolean }>();
  const list = useEmployees({
    active: true,
    role: role === 'employee' ? undefined : role,
    search: search.parameter,
  });

  return (
    <Screen>
      <ScreenHeader title={t('permissions.title')} />
      <QueryList
        list={list}
        getKey={(employee) => employee.id}
        renderItem={(employee) => (
          <Card onPress={() => setSheet({ employee, visible: true })}>
            <EmployeeHeading employee={employee} hasChevron>
              <RoleBadges roles={employee.roles} />
            </EmployeeHeading>
          </Card>
        )}
        header={
          <View className="gap-3">
            <SearchField
              value={search.text}
              onChangeText={search.setText}
              placeholder={t('list.search')}
            />
            <Chips
              options={[
                { value: 'employee', label: t('permissions.everyone') },
                { value: 'manager', label: t('permissions.managers') },
                { value: 'hr', label: t('common:roles.hr') },
              ]}
              value={role}
              onChange={setRole}
            />
            <Banner
              title={t(`common:roles.${role}`)}
              message={t(`roles.${role}`)}
              {...ROLE_APPEARANCES[role]}
            />
          </View>
        }
        empty={
          search.parameter ? (
            <NoMatches />
          ) : (
            <EmptyState
              icon={ROLE_APPEARANCES[role].icon}
              title={t('permissions.emptyTitle')}
              action={{ label: t('permissions.choose'), onPress: () => setRole('employee') }}
            />
          )
        }
      />
      {sheet && <RolesSheet {...sheet} onClose={() => setSheet({ ...sheet, visible: false })} />}
    </Screen>
  );
}
