import FileImportIcon from '@hugeicons/core-free-icons/FileImportIcon';
import UserGroupIcon from '@hugeicons/core-free-icons/UserGroupIcon';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { NoMatches, QueryList } from '@/components/common';
import { EmployeeCard } from '@/components/people/EmployeeCard';
import {
  Chips,
  EmptyState,
  FloatingAddButton,
  IconButton,
  Screen,
  ScreenHeader,
  SearchField,
} from '@/components/ui';
import { useAdminSummary } from '@/hooks/organization/useAdminSummary';
import { useSearchText } from '@/hooks/useSearchText';
import { useEmployees } from '@/hooks/people/useEmployees';
import { useAppNavigation } from '@/navigation/hooks';

const QUERIES_BY_FILTER = {
  active: { active: true },
  invited: { active: true, inviteAccepted: false },
  inactive: { active: false, anonymized: false },
};

export function EmployeesScreen(): ReactElement {
  const { t } = useTranslation('people');
  const navigation = useAppNavigation();
  const search = useSearchText();
  const [filter, setFilter] = useState<keyof typeof QUERIES_BY_FILTER>('active');
  const list = useEmployees({ ...QUERIES_BY_FILTER[filter], search: search.parameter });
  const summary = useAdminSummary().data;
  const addAction = { label: t('list.add'), onPress: () => navigation.navigate('EmployeeEditor') };

  return (
    <Screen>
      <ScreenHeader
        title={t('list.title')}
        right={
          <IconButton
            icon={FileImportIcon}
            label={t('import.title')}
            onPress={() => navigation.navigate('EmployeeImport')}
          />
        }
      />
      <QueryList
        list={list}
        getKey={(employee) => employee.id}
        renderItem={(employee) => (
          <EmployeeCard
            employee={employee}
            onPress={() => navigation.navigate('EmployeeEditor', { employeeId: employee.id })}
          />
        )}
        hasAddButton
        header={
          <View className="gap-3">
            <SearchField
              value={search.text}
              onChangeText={search.setText}
              placeholder={t('list.search')}
            />
            <Chips
              options={[
                { value: 'active', label: t('list.active'), count: summary?.employeeCount },
                {
                  value: 'invited',
                  label: t('list.invited'),
                  count: summary?.invitedEmployeeCount || undefined,
                },
                { value: 'inactive', label: t('list.inactive') },
              ]}
              value={filter}
              onChange={setFilter}
            />
          </View>
        }
        empty={
          search.parameter ? (
            <NoMatches />
          ) : (
            <EmptyState
              icon={UserGroupIcon}
              title={t(`list.empty.${filter}.title`)}
              message={t(`list.empty.${filter}.message`)}
            />
          )
        }
      />
      {list.items && <FloatingAddButton {...addAction} />}
    </Screen>
  );
}
