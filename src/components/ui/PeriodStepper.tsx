import ArrowLeft01Icon from '@hugeicons/core-free-icons/ArrowLeft01Icon';
import ArrowRight01Icon from '@hugeicons/core-free-icons/ArrowRight01Icon';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { IconButton } from './IconButton';
import { Text } from './Text';

type PeriodStepperProps = {
  title: string;
  /** Selects the labels of the arrows, such as "Previous week". */
  unit: 'day' | 'week' | 'month' | 'year' | 'period';
  onPrevious: () => void;
  onNext: () => void;
  previousDisabled?: boolean;
  nextDisabled?: boolean;
  onPressTitle?: () => void;
  badge?: ReactNode;
};

export function PeriodStepper({
  title,
  unit,
  onPrevious,
  onNext,
  previousDisabled,
  nextDisabled,
  onPressTitle,
  badge,
}: PeriodStepperProps): ReactElement {
  const { t } = useTranslation('ui');
  const titleText = (
    <Text variant="section" aria-live="polite" className="text-center">
      {title}
    </Text>
  );
  return (
    <View className="-mx-2.5 -my-1.5 flex-row items-center">
      <IconButton
        icon={ArrowLeft01Icon}
        label={t(`previous.${unit}`)}
        size={22}
        disabled={previousDisabled}
        onPress={onPrevious}
      />
      <View className="flex-1 flex-row flex-wrap items-center justify-center gap-x-2.5">
        {onPressTitle ? (
          <Pressable
            role="button"
            onPress={() => onPressTitle()}
            className="min-h-11 justify-center active:opacity-50"
          >
            {titleText}
          </Pressable>
        ) : (
          titleText
        )}
        {badge}
      </View>
      <IconButton
        icon={ArrowRight01Icon}
        label={t(`next.${unit}`)}
        size={22}
        disabled={nextDisabled}
        onPress={onNext}
      />
    </View>
  );
}
