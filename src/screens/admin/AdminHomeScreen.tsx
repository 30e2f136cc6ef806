import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { StaleDataBanner } from '@/components/common';
import { ADMIN_SECTIONS, type AdminRow } from '@/components/organization/adminSections';
import { FirstStepsCard } from '@/components/organization/FirstStepsCard';
import { Badge, ListRow, RowGroup, ScreenContent, SectionHeader } from '@/components/ui';
import { useAdminSummary } from '@/hooks/organization/useAdminSummary';
import { useFormat } from '@/hooks/useFormat';
import { useAppNavigation } from '@/navigation/hooks';

/** The rows work without their counts, so the screen never waits for the summary. */
export function AdminHomeScreen(): ReactElement {
  const { t } = useTranslation('organization');
  const { formatNumber } = useFormat();
  const navigation = useAppNavigation();
  const { data: summary, error, refetch } = useAdminSummary();

  function renderRow({ titleKey, icon, tone, count, openCount, open }: AdminRow): ReactElement {
    const badgeCount = summary && openCount ? summary[openCount] : 0;
    return (
      <ListRow
        key={titleKey}
        title={t(titleKey)}
        icon={icon}
        tone={tone}
        value={summary && count && formatNumber(summary[count])}
        right={
          badgeCount > 0 && (
            <Badge tone="danger" label={t('home.openCount', { count: badgeCount })} />
          )
        }
        onPress={() => open(navigation)}
      />
    );
  }

  return (
    <ScreenContent onRefresh={refetch}>
      <StaleDataBanner error={error} onRetry={() => void refetch()} />
      {summary && <FirstStepsCard summary={summary} />}
      {ADMIN_SECTIONS.map(({ titleKey, rows }) => (
        <View key={titleKey} className="gap-2">
          <SectionHeader title={t(titleKey)} />
          <RowGroup>{rows.map(renderRow)}</RowGroup>
        </View>
      ))}
    </ScreenContent>
  );
}
