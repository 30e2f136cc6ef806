import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '@/components/ui';
import type { InboxGroup } from '@/utils/approvalInbox';

export function GroupHeading({ group, count }: { group: InboxGroup; count: number }): ReactElement {
  const { t } = useTranslation('approvals');
  return (
    <View className={`-mb-1.5 flex-row items-center gap-3 ${group === 'others' ? 'mt-3' : ''}`}>
      <Text role="heading" variant="smallLabel" color="muted" className="shrink">
        {`${t(`groups.${group}`)} · ${count}`}
      </Text>
      <View className="h-px flex-1 bg-border" />
    </View>
  );
}
