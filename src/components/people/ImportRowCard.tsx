import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge, Card, Divider, Text } from '@/components/ui';
import { useFormat } from '@/hooks/useFormat';
import type { ImportField, ImportRow } from '@/utils/employeeImport';

const TONES_BY_ACTION = {
  create: 'success',
  update: 'info',
  unchanged: 'neutral',
  error: 'danger',
} as const;

const NEW_EMPLOYEE_FIELDS: ImportField[] = [
  'employeeNo',
  'hireDate',
  'roles',
  'phone',
  'approver',
  'workPeriod',
];

export function ImportRowCard({ row }: { row: ImportRow }): ReactElement {
  const { t } = useTranslation(['people', 'common']);
  const { formatDate, formatList } = useFormat();
  const { line, action, employee, errors, changedFields } = row;
  const values: Partial<Record<ImportField, string | null>> = {
    fullName: employee.fullName,
    employeeNo: employee.employeeNo,
    phone: employee.phone,
    hireDate: employee.hireDate && formatDate(employee.hireDate),
    roles: formatList(employee.roles.map((role) => t(`common:roles.${role}`))),
    approver: employee.approverName,
    workPeriod: employee.defaultWorkPeriodName,
  };
  const shownFields =
    action === 'create' ? NEW_EMPLOYEE_FIELDS.filter((field) => values[field]) : changedFields;
  const lineLabel = t('import.line', { line });

  return (
    <Card className="gap-2">
      <View className="flex-row items-center gap-3">
        <View className="flex-1">
          <Text variant="cardTitle">{employee.fullName || lineLabel}</Text>
          <Text variant="secondary">
            {[employee.fullName && lineLabel, employee.email].filter(Boolean).join(' · ')}
          </Text>
        </View>
        <Badge label={t(`import.actions.${action}`)} tone={TONES_BY_ACTION[action]} />
      </View>
      {action !== 'unchanged' && <Divider />}
      {shownFields.map((field) => (
        <View key={field} className="flex-row justify-between gap-3">
          <Text variant="secondary" className="shrink">
            {t(`fields.${field}`)}
          </Text>
          <Text variant="smallLabel" className="shrink text-right">
            {values[field] || t('import.cleared')}
          </Text>
        </View>
      ))}
      {errors.map(({ field, code, value }) => (
        <Text key={`${field}.${code}`} variant="secondary" color="danger">
          {field ? `${t(`fields.${field}`)}: ` : ''}
          {t(`import.reasons.${code}`, { value })}
        </Text>
      ))}
    </Card>
  );
}
