import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Avatar, Badge, Card, Divider, Text } from '@/components/ui';
import type { Schema } from '@/lib/api';

type Props = { client: Schema<'ClientCompany'>; onPress(): void };

export function ClientCompanyCard({ client, onPress }: Props): ReactElement {
  const { t } = useTranslation('organization');
  return (
    <Card onPress={onPress} className="gap-3">
      <View className="flex-row items-center gap-3">
        <Avatar name={client.name} tone={client.active ? undefined : 'neutral'} />
        <View className="flex-1">
          <Text variant="cardTitle">{client.name}</Text>
          {client.taxId ? (
            <Text variant="secondary">{t('clients.taxIdValue', { taxId: client.taxId })}</Text>
          ) : null}
        </View>
        {!client.active && <Badge label={t('clients.inactive')} />}
      </View>
      {client.notes ? (
        <>
          <Divider />
          <Text variant="secondary" numberOfLines={2}>
            {client.notes}
          </Text>
        </>
      ) : null}
    </Card>
  );
}
