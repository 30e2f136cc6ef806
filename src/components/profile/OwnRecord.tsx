import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Avatar, Badge, PropertyRow, RowGroup, Text } from '@/components/ui';
import { useFormat } from '@/hooks/useFormat';
import { useMe } from '@/hooks/useMe';

export function OwnRecord(): ReactElement {
  const { t } = useTranslation(['profile', 'common']);
  const { formatDate } = useFormat();
  const me = useMe();

  return (
    <>
      <View className="items-center gap-1 pb-2">
        <Avatar name={me.fullName} size={84} tone="brand" round />
        <Text variant="screenTitle" className="mt-2 text-center">
          {me.fullName}
        </Text>
        <Text color="secondary" className="max-w-full text-center">
          {me.email}
        </Text>
        <View className="mt-1 flex-row flex-wrap justify-center gap-1.5">
          {me.roles.map((role) => (
            <Badge key={role} label={t(`common:roles.${role}`)} tone="brand" />
          ))}
        </View>
      </View>
      <RowGroup>
        <PropertyRow label={t('record.firm')} value={me.firm.name} />
        <PropertyRow label={t('record.employeeNo')} value={me.employeeNo} />
        <PropertyRow label={t('record.phone')} value={me.phone ?? undefined} />
        <PropertyRow label={t('record.hireDate')} value={formatDate(me.hireDate)} />
        <PropertyRow
          label={t('record.approver')}
          value={me.approverName ?? t('record.anyManager')}
        />
      </RowGroup>
      <Text variant="caption" className="px-1">
        {t('record.keptByHr')}
      </Text>
    </>
  );
}
