import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Avatar, Badge, Card, IconTile, Text } from '@/components/ui';
import { useFormat } from '@/hooks/useFormat';
import type { Schema } from '@/lib/api/types';
import { useAppNavigation } from '@/navigation/hooks';
import type { LeaveKind } from '@/utils/leave';

import { getLeaveAppearance } from './leaveAppearance';
import { LeaveStatusBadge } from './LeaveStatusBadge';

type Props = {
  leave: Omit<Schema<'ScheduleLeave'>, 'kind'> & {
    kind: LeaveKind | null;
    workingDayCount: number;
  };
  /** Omit it in a list of the reader's own leave. */
  employeeName?: string;
  hideStatus?: boolean;
};

export function LeaveCard({ leave, employeeName, hideStatus = false }: Props): ReactElement {
  const { t } = useTranslation('leave');
  const { formatDateRange } = useFormat();
  const navigation = useAppNavigation();
  const kindLabel = t(`kinds.${leave.kind ?? 'hidden'}`);
  const appearance = getLeaveAppearance(leave.kind);

  return (
    <Card
      onPress={() => navigation.navigate('LeaveDetail', { leaveRequestId: leave.id })}
      className="gap-2.5"
    >
      <View className="flex-row items-center gap-3">
        {employeeName ? <Avatar name={employeeName} /> : <IconTile {...appearance} size={44} />}
        <View className="flex-1">
          <Text variant="cardTitle">{employeeName ?? kindLabel}</Text>
          <Text variant="secondary">{formatDateRange(leave.startDate, leave.endDate)}</Text>
        </View>
        <View className="items-end gap-1">
          <Text variant="section">{t('dayCount', { count: leave.workingDayCount })}</Text>
          {!employeeName && <LeaveStatusBadge status={leave.status} />}
        </View>
      </View>
      {employeeName ? (
        <View className="flex-row flex-wrap gap-1.5">
          <Badge label={kindLabel} {...appearance} />
          {!hideStatus && <LeaveStatusBadge status={leave.status} />}
        </View>
      ) : null}
    </Card>
  );
}
