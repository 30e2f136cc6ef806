import MinusSignIcon from '@hugeicons/core-free-icons/MinusSignIcon';
import PlusSignIcon from '@hugeicons/core-free-icons/PlusSignIcon';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card, Chip, IconButton, ProgressBar, Text } from '@/components/ui';
import { useFormat } from '@/hooks/useFormat';
import { DONE_PERCENT } from '@/utils/tasks';

const PERCENT_STEP = 5;
const PRESET_PERCENTS = [25, 50, 75, 100];

type Props = {
  percent: number;
  /** Without it the control is read-only. */
  onChange?(percent: number): void;
};

export function PercentControl({ percent, onChange }: Props): ReactElement {
  const { t } = useTranslation('tasks');
  const { formatPercent } = useFormat();
  return (
    <Card className="gap-2.5">
      <View className="flex-row items-center gap-2">
        <View className="flex-1">
          <Text variant="caption">{t('fields.percent')}</Text>
          <Text variant="display" aria-live="polite">
            {formatPercent(percent)}
          </Text>
        </View>
        {onChange && (
          <>
            <IconButton
              icon={MinusSignIcon}
              label={t('detail.decrease')}
              disabled={percent === 0}
              onPress={() => onChange(Math.max(percent - PERCENT_STEP, 0))}
              className="rounded-xl bg-raised"
            />
            <IconButton
              icon={PlusSignIcon}
              label={t('detail.increase')}
              disabled={percent === DONE_PERCENT}
              onPress={() => onChange(Math.min(percent + PERCENT_STEP, DONE_PERCENT))}
              className="rounded-xl bg-raised"
            />
          </>
        )}
      </View>
      <ProgressBar label={t('fields.percent')} percent={percent} />
      {onChange && (
        <View
          role="radiogroup"
          aria-label={t('fields.percent')}
          className="flex-row flex-wrap justify-between"
        >
          {PRESET_PERCENTS.map((preset) => (
            <Chip
              key={preset}
              role="radio"
              label={formatPercent(preset)}
              selected={preset === percent}
              onPress={() => onChange(preset)}
            />
          ))}
        </View>
      )}
    </Card>
  );
}
