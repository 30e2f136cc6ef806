import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { PendingBadge } from '@/components/sync/PendingBadge';
import { Badge, Card, Text } from '@/components/ui';
import { useFormat } from '@/hooks/useFormat';
import type { QueuedEntry } from '@/utils/queuedEntries';

type Props = {
  entry: QueuedEntry;
  clientName?: string;
  /** Absent in a locked week. */
  onPress?(): void;
};

export function EntryCard({ entry, clientName, onPress }: Props): ReactElement {
  const { t } = useTranslation('timesheet');
  const { formatHours } = useFormat();
  return (
    <Card onPress={onPress} accessibilityHint={onPress && t('editor.editTitle')} className="gap-2">
      <View className="flex-row items-center gap-3">
        <View className="flex-1">
          <Text variant="cardTitle">{entry.projectName}</Text>
          <Text variant="caption">
            {clientName ? `${entry.projectCode} · ${clientName}` : entry.projectCode}
          </Text>
        </View>
        <Text variant="figure">{formatHours(entry.hours)}</Text>
      </View>
      <Text variant="secondary">{entry.description}</Text>
      <View className="flex-row flex-wrap gap-1.5">
        <Badge
          label={t(entry.billable ? 'entry.billable' : 'entry.notBillable')}
          tone={entry.billable ? 'success' : 'neutral'}
        />
        {entry.isPending && <PendingBadge />}
      </View>
    </Card>
  );
}
