import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Avatar, Banner, Card, PropertyRow, RowGroup, StatStrip, Text } from '@/components/ui';
import { useFormat } from '@/hooks/useFormat';
import { useMe } from '@/hooks/useMe';
import type { LeaveRequest } from '@/utils/leave';

export function LeaveSummary({ leave }: { leave: LeaveRequest }): ReactElement {
  const { t } = useTranslation('leave');
  const { formatDate, formatDateRange, formatInstant, formatNumber } = useFormat();
  const me = useMe();
  const isOwn = leave.employeeId === me.id;
  const isLockedForOwner = isOwn && leave.status === 'approved' && !leave.canCancel;

  return (
    <>
      <View className="flex-row items-center gap-3 pb-1">
        <Avatar name={leave.employeeName} size={52} />
        <View className="flex-1">
          <Text variant="section">{leave.employeeName}</Text>
          <Text variant="secondary">{formatDateRange(leave.startDate, leave.endDate, 'long')}</Text>
        </View>
      </View>
      {leave.comment ? (
        <Banner
          tone="danger"
          title={t('detail.rejectedBy', { name: leave.decidedByName })}
          message={leave.comment}
        />
      ) : null}
      {leave.status === 'pending' && !leave.hasDecider && (
        <Banner tone="warning" message={t('detail.noDecider')} />
      )}
      <StatStrip
        stats={[
          { label: t('fields.startDate'), value: formatDate(leave.startDate, 'short') },
          { label: t('fields.endDate'), value: formatDate(leave.endDate, 'short') },
          { label: t('detail.workingDays'), value: formatNumber(leave.workingDayCount) },
        ]}
      />
      <RowGroup>
        <PropertyRow label={t('fields.kind')} value={t(`kinds.${leave.kind ?? 'hidden'}`)} />
        <PropertyRow
          label={t('detail.createdAt')}
          value={formatInstant(leave.createdAt, me.firm.timeZone)}
        />
        {isOwn && leave.status === 'pending' && leave.hasDecider && (
          <PropertyRow
            label={t('detail.waitingFor')}
            value={me.approverName ?? t('detail.anyManager')}
          />
        )}
        {leave.decidedByName ? (
          <PropertyRow label={t('detail.decidedBy')} value={leave.decidedByName} />
        ) : null}
        {leave.decidedAt ? (
          <PropertyRow
            label={t('detail.decidedAt')}
            value={formatInstant(leave.decidedAt, me.firm.timeZone)}
          />
        ) : null}
      </RowGroup>
      {leave.note ? (
        <Card className="gap-1">
          <Text variant="cardTitle">{t('fields.note')}</Text>
          <Text color="secondary">{leave.note}</Text>
        </Card>
      ) : null}
      {leave.kind === null && <Banner tone="neutral" message={t('detail.private')} />}
      {isLockedForOwner && <Banner tone="neutral" message={t('errors.leave_started')} />}
    </>
  );
}
