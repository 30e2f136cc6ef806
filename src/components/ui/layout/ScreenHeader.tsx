import ArrowLeft01Icon from '@hugeicons/core-free-icons/ArrowLeft01Icon';
import { NavigationContext } from '@react-navigation/native';
import { useContext, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from '../IconButton';
import { Text } from '../Text';

type ScreenHeaderProps = {
  title?: string;
  right?: ReactNode;
  /** Defaults to `navigation.goBack`. */ onBack?: () => void;
  backDisabled?: boolean;
};

/** The header of a pushed screen. */
export function ScreenHeader({
  title,
  right,
  onBack,
  backDisabled,
}: ScreenHeaderProps): ReactElement {
  const { t } = useTranslation('ui');
  const navigation = useContext(NavigationContext);
  return (
    <View className="min-h-14 flex-row items-center pl-1.5 pr-4 pt-2">
      <IconButton
        icon={ArrowLeft01Icon}
        label={t('back')}
        disabled={backDisabled}
        onPress={onBack ?? (() => navigation?.goBack())}
      />
      <View className="flex-1 pr-2">
        {title ? (
          <Text role="heading" variant="title" numberOfLines={2} maxFontSizeMultiplier={1.5}>
            {title}
          </Text>
        ) : null}
      </View>
      {right}
    </View>
  );
}
