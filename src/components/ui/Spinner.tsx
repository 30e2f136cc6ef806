import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import type { ColorToken } from '@/constants/theme';

import { useThemeColors } from './theme/ThemeContext';

export function Spinner({ color = 'brand' }: { color?: ColorToken }): ReactElement {
  const { t } = useTranslation('ui');
  return <ActivityIndicator aria-label={t('loading')} color={useThemeColors()[color]} />;
}
