import Cancel01Icon from '@hugeicons/core-free-icons/Cancel01Icon';
import Search01Icon from '@hugeicons/core-free-icons/Search01Icon';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Input } from './Input';

type SearchFieldProps = {
  value: string;
  onChangeText: (text: string) => void;
  /** Also the accessible name. */ placeholder?: string;
};

const MAX_SEARCH_LENGTH = 100;

export function SearchField({ value, onChangeText, placeholder }: SearchFieldProps): ReactElement {
  const { t } = useTranslation('ui');
  const label = placeholder ?? t('search');
  return (
    <View className="flex-row items-center rounded-[14px] bg-card pl-4">
      <Icon icon={Search01Icon} color="muted" />
      <Input
        role="searchbox"
        aria-label={label}
        placeholder={label}
        value={value}
        onChangeText={onChangeText}
        maxLength={MAX_SEARCH_LENGTH}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        className="min-h-[46px] flex-1 px-2.5 py-0"
      />
      {value !== '' && (
        <IconButton
          icon={Cancel01Icon}
          label={t('clearSearch')}
          size={18}
          color="muted"
          onPress={() => onChangeText('')}
        />
      )}
    </View>
  );
}
