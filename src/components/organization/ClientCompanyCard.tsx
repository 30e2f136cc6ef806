import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AvatarHeading } from '@/components/people/AvatarHeading';
import { Badge, Card, Divider, Text } from '@/components/ui';
import type { Schema } from '@/lib/api';

type Props = { client: Schema<'ClientCompany'>; onPress(): void };

export function ClientCompanyCard({ client, onPress }: Props): ReactElement {
  const { t } = useTranslation('organization');
  return (
    <Card onPress={onPress} className="gap-3">
      <AvatarHeading
        name={client.name}
        subtitle={client.taxId ? t('clients.taxIdValue', { taxId: client.taxId }) : undefined}
        isInactive={!client.active}
      >
        {!client.active && <Badge label={t('clients.inactive')} />}
      </AvatarHeading>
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
