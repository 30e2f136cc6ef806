import BeachIcon from '@hugeicons/core-free-icons/BeachIcon';
import Flag02Icon from '@hugeicons/core-free-icons/Flag02Icon';

import type { IconSource } from '@/components/ui';
import type { WorkDay } from '@/utils/workCalendar';

type DayOffKind = 'holiday' | 'leave';

export const DAY_OFF_ICONS: Record<DayOffKind, IconSource> = {
  holiday: Flag02Icon,
  leave: BeachIcon,
};

/** Returns null for a working day and for a regular day off, such as a weekend. */
export function getDayOffKind({ nonWorkingReason }: WorkDay): DayOffKind | null {
  return nonWorkingReason === 'holiday' || nonWorkingReason === 'leave' ? nonWorkingReason : null;
}
