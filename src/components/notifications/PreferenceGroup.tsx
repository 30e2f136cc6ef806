import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { RowGroup, SectionHeader, Switch } from '@/components/ui';
import type { Schema } from '@/lib/api';
import type { NotificationKind } from '@/utils/notificationData';

import { getKindAppearance, type KIND_GROUPS } from './kindAppearance';

type Preference = Schema<'NotificationPreference'>;

type Props = {
  group: (typeof KIND_GROUPS)[number];
  /** The user's switches of every group. */
  preferences: Preference[];
  onChange(preference: Preference): void;
};

export function PreferenceGroup({ group, preferences, onChange }: Props): ReactElement | null {
  const { t } = useTranslation('notifications');
  const rows = preferences.filter(({ kind }) => getKindAppearance(kind).group === group);
  if (rows.length === 0) return null;

  const hints: Partial<Record<NotificationKind, string>> = {
    report_missing: t('hints.report_missing'),
    shift_overrun: t('hints.shift_overrun'),
    reports_waiting: t('hints.reports_waiting'),
  };
  return (
    <>
      <SectionHeader title={t(`preferences.groups.${group}`)} />
      <RowGroup>
        {rows.map(({ kind, enabled }) => (
          <Switch
            key={kind}
            icon={getKindAppearance(kind).icon}
            tone={getKindAppearance(kind).tone}
            label={t(`kinds.${kind}`)}
            description={hints[kind]}
            value={enabled}
            onValueChange={(value) => onChange({ kind, enabled: value })}
          />
        ))}
      </RowGroup>
    </>
  );
}
