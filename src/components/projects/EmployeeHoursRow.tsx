import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Avatar, ProgressBar, SectionHeader, Text } from '@/components/ui';
import { useFormat } from '@/hooks/useFormat';
import type { Schema } from '@/lib/api';

type Props = {
  employee: Schema<'ProjectEmployeeHours'>;
  /** The hours that fill a bar. */
  maximumHours: number;
  isFirst: boolean;
  isLast: boolean;
};

/** One row of a virtualized list whose rows together draw the card "By employee". */
export function EmployeeHoursRow({ employee, maximumHours, isFirst, isLast }: Props): ReactElement {
  const { t } = useTranslation('projects');
  const { formatHours } = useFormat();
  const { employeeName, usedHours, pendingHours } = employee;

  return (
    <View
      className={`bg-card px-3.5 pb-3.5 ${isFirst ? 'rounded-t-2xl' : ''} ${isLast ? 'rounded-b-2xl' : ''}`}
    >
      {isFirst && <SectionHeader title={t('performance.byEmployee')} className="mb-2 mt-3" />}
      <View accessible className="flex-row items-center gap-3">
        <Avatar name={employeeName} size={38} />
        <View className="flex-1 gap-1.5">
          <View className="flex-row flex-wrap items-baseline gap-x-2">
            <Text variant="cardTitle" className="shrink grow">
              {employeeName}
            </Text>
            <View className="ml-auto flex-row items-baseline gap-2">
              {pendingHours > 0 && (
                <Text variant="caption">
                  {t('performance.pendingHours', { hours: formatHours(pendingHours) })}
                </Text>
              )}
              <Text variant="cardTitle">{formatHours(usedHours)}</Text>
            </View>
          </View>
          <View aria-hidden>
            <ProgressBar
              label={employeeName}
              size="thin"
              percent={(usedHours / maximumHours) * 100}
              pendingPercent={(pendingHours / maximumHours) * 100}
            />
          </View>
        </View>
      </View>
    </View>
  );
}
