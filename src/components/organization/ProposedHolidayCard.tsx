import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge, Card, Checkbox, ListRow } from '@/components/ui';
import type { ProposedHolidayRow } from '@/hooks/organization/useHolidayImport';
import { useFormat } from '@/hooks/useFormat';

type Props = { row: ProposedHolidayRow; onSelectedChange(isSelected: boolean): void };

export function ProposedHolidayCard({ row, onSelectedChange }: Props): ReactElement {
  const { t } = useTranslation('organization');
  const dateText = useFormat().formatDate(row.date, 'full');
  return (
    <Card className="py-0.5">
      {row.isStored ? (
        <ListRow
          title={row.name}
          titleVariant="label"
          subtitle={dateText}
          right={<Badge tone="success" label={t('import.alreadyAdded')} />}
        />
      ) : (
        <Checkbox
          label={row.name}
          description={dateText}
          value={row.isSelected}
          onValueChange={onSelectedChange}
        />
      )}
    </Card>
  );
}
