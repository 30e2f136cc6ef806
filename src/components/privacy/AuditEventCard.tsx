import BeachIcon from '@hugeicons/core-free-icons/BeachIcon';
import Briefcase01Icon from '@hugeicons/core-free-icons/Briefcase01Icon';
import Calendar03Icon from '@hugeicons/core-free-icons/Calendar03Icon';
import Clock01Icon from '@hugeicons/core-free-icons/Clock01Icon';
import Delete02Icon from '@hugeicons/core-free-icons/Delete02Icon';
import PencilEdit02Icon from '@hugeicons/core-free-icons/PencilEdit02Icon';
import UserIcon from '@hugeicons/core-free-icons/UserIcon';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card, Divider, IconTile, Text, type IconSource } from '@/components/ui';
import type { Tone } from '@/constants/theme';
import { useFormat } from '@/hooks/useFormat';
import { useMe } from '@/hooks/useMe';
import type { Schema } from '@/lib/api';
import { listDisplayedChanges } from '@/utils/auditChanges';

import { AuditChangeLine } from './AuditChangeLine';

const APPEARANCES: Record<Schema<'AuditEntity'>, { icon: IconSource; tone: Tone }> = {
  employee: { icon: UserIcon, tone: 'brand' },
  assignment: { icon: Briefcase01Icon, tone: 'info' },
  time_report: { icon: Calendar03Icon, tone: 'success' },
  time_entry: { icon: PencilEdit02Icon, tone: 'neutral' },
  shift: { icon: Clock01Icon, tone: 'warning' },
  leave_request: { icon: BeachIcon, tone: 'brand' },
  deletion_request: { icon: Delete02Icon, tone: 'danger' },
};

export function AuditEventCard({ event }: { event: Schema<'AuditEvent'> }): ReactElement {
  const { t } = useTranslation('privacy');
  const { formatDateRange, formatTime } = useFormat();
  const { firm } = useMe();
  const { entity, action, startDate, endDate } = event;
  const dates = startDate && endDate && formatDateRange(startDate, endDate);
  const subject = [event.projectName, dates].filter(Boolean).join(' · ');
  const changes = listDisplayedChanges(event);

  return (
    <Card className="gap-2.5">
      <View className="flex-row items-center gap-3">
        <IconTile {...APPEARANCES[entity]} />
        <View className="flex-1">
          <Text variant="cardTitle">
            {t(`history.titles.${entity}.${action}`, { defaultValue: t('history.otherChange') })}
          </Text>
          <Text variant="secondary">{event.employeeName}</Text>
        </View>
      </View>
      {(subject !== '' || changes.length > 0) && (
        <View className="gap-0.5">
          {subject !== '' && <Text variant="smallLabel">{subject}</Text>}
          {changes.map((change) => (
            <AuditChangeLine key={change.field} event={event} change={change} />
          ))}
        </View>
      )}
      <Divider />
      <Text variant="caption">
        {t('history.byAt', {
          name: event.actorName,
          time: formatTime(event.createdAt, firm.timeZone),
        })}
      </Text>
    </Card>
  );
}
