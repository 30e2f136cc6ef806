import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { RowGroup, SectionHeader, Text } from '@/components/ui';

const COLLAPSED_ROW_COUNT = 8;

type Props<Item> = {
  title: string;
  explanation?: string;
  items: Item[];
  /** The element needs a key. */
  renderRow(item: Item): ReactElement;
};

/** A titled group that shows its first rows until it is expanded, and nothing when it has none. */
export function RowSection<Item>({
  title,
  explanation,
  items,
  renderRow,
}: Props<Item>): ReactElement | null {
  const { t } = useTranslation('billing');
  const [isExpanded, setIsExpanded] = useState(false);
  if (items.length === 0) return null;

  const toggleAction = {
    label: isExpanded ? t('showFewer') : t('showAll', { total: items.length }),
    onPress: () => setIsExpanded(!isExpanded),
  };
  return (
    <View className="gap-2">
      <SectionHeader
        title={title}
        action={items.length > COLLAPSED_ROW_COUNT ? toggleAction : undefined}
      />
      {explanation && <Text variant="secondary">{explanation}</Text>}
      <RowGroup>
        {(isExpanded ? items : items.slice(0, COLLAPSED_ROW_COUNT)).map(renderRow)}
      </RowGroup>
    </View>
  );
}
