import Alert02Icon from '@hugeicons/core-free-icons/Alert02Icon';
import Calendar03Icon from '@hugeicons/core-free-icons/Calendar03Icon';
import Clock01Icon from '@hugeicons/core-free-icons/Clock01Icon';
import Location01Icon from '@hugeicons/core-free-icons/Location01Icon';
import PencilEdit02Icon from '@hugeicons/core-free-icons/PencilEdit02Icon';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge, type IconSource } from '@/components/ui';
import { useFormat } from '@/hooks/useFormat';
import type { Schema } from '@/lib/api';

type Warning = Schema<'ReportWarning'>;

/** In the order of display: what affects the hours comes first. */
const WARNING_ICONS: Record<Warning, IconSource> = {
  over_clocked: Alert02Icon,
  under_clocked: Alert02Icon,
  open_shift: Clock01Icon,
  non_working_day: Calendar03Icon,
  corrected: PencilEdit02Icon,
  outside_location: Location01Icon,
  mock_location: Location01Icon,
  no_location: Location01Icon,
  clock_skew: Clock01Icon,
};

export function WarningBadges({ report }: { report: Schema<'WaitingReport'> }): ReactElement {
  const { t } = useTranslation(['approvals', 'clock']);
  const { formatHours } = useFormat();

  function getLabel(warning: Warning): string {
    switch (warning) {
      case 'over_clocked':
        return t('warnings.over_clocked', { hours: formatHours(report.overClockedHours) });
      case 'under_clocked':
        return t('warnings.under_clocked', { hours: formatHours(report.underClockedHours) });
      case 'open_shift':
      case 'non_working_day':
      case 'corrected':
        return t(`warnings.${warning}`);
      default:
        return t(`clock:flags.${warning}`);
    }
  }

  return (
    <View className="flex-row flex-wrap gap-1.5">
      {(Object.keys(WARNING_ICONS) as Warning[])
        .filter((warning) => report.warnings.includes(warning))
        .map((warning) => (
          <Badge
            key={warning}
            tone="warning"
            icon={WARNING_ICONS[warning]}
            label={getLabel(warning)}
          />
        ))}
    </View>
  );
}
