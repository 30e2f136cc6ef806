import WorkHistoryIcon from '@hugeicons/core-free-icons/WorkHistoryIcon';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, ScrollView, View } from 'react-native';

import { Icon, Text } from '@/components/ui';

type Props = { descriptions: string[]; onSelect(description: string): void };

export function RecentDescriptions({ descriptions, onSelect }: Props): ReactElement | null {
  const { t } = useTranslation('timesheet');
  if (descriptions.length === 0) return null;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      className="-mx-4 grow-0"
      contentContainerClassName="gap-2 px-4"
    >
      {descriptions.map((description) => (
        <Pressable
          key={description}
          role="button"
          aria-label={t('editor.useDescription', { description })}
          onPress={() => onSelect(description)}
          className="min-h-11 justify-center active:opacity-60"
        >
          <View className="max-w-56 flex-row items-center gap-1.5 rounded-full border border-border px-3 py-1.5">
            <Icon icon={WorkHistoryIcon} size={14} color="muted" />
            <Text variant="secondary" numberOfLines={1} className="shrink">
              {description}
            </Text>
          </View>
        </Pressable>
      ))}
    </ScrollView>
  );
}
