import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Avatar, Badge, Card, Text } from '@/components/ui';
import type { Assignment } from '@/hooks/projects/useAssignments';
import { useSpanLabel } from '@/hooks/projects/useSpanLabel';
import { useFormat } from '@/hooks/useFormat';
import { useMe } from '@/hooks/useMe';
import { getPhase, type DateSpan } from '@/utils/projectDates';

type Props = { assignment: Assignment; span: DateSpan; today: string; onPress?(): void };

export function AssignmentCard({ assignment, span, today, onPress }: Props): ReactElement {
  const { t } = useTranslation('projects');
  const { formatMoney } = useFormat();
  const { firm } = useMe();
  const getSpanLabel = useSpanLabel();
  const { employeeName, role, workPeriodName, hourlyRate } = assignment;
  const phase = getPhase(span, today);

  return (
    <Card onPress={onPress} className="flex-row gap-3">
      <Avatar name={employeeName} />
      <View className="flex-1">
        <View className="flex-row flex-wrap items-baseline justify-between gap-x-3">
          <Text variant="cardTitle" className="shrink">
            {employeeName}
          </Text>
          {hourlyRate ? (
            <Text variant="cardTitle">
              {t('assignments.rate', { amount: formatMoney(hourlyRate, firm.currency) })}
            </Text>
          ) : null}
        </View>
        <Text variant="secondary">{`${role} · ${workPeriodName}`}</Text>
        <View className="mt-2 flex-row flex-wrap gap-1.5">
          {phase !== 'current' && (
            <Badge
              label={t(`assignments.${phase}`)}
              tone={phase === 'upcoming' ? 'info' : 'neutral'}
            />
          )}
          <Badge label={getSpanLabel(span)} />
        </View>
      </View>
    </Card>
  );
}
