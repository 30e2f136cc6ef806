import BeachIcon from '@hugeicons/core-free-icons/BeachIcon';
import CalendarBlock01Icon from '@hugeicons/core-free-icons/CalendarBlock01Icon';
import StethoscopeIcon from '@hugeicons/core-free-icons/StethoscopeIcon';

import type { IconSource } from '@/components/ui';
import type { Tone } from '@/constants/theme';
import type { LeaveKind } from '@/utils/leave';

type Appearance = { icon: IconSource; tone: Tone };

const APPEARANCES: Record<LeaveKind, Appearance> = {
  vacation: { icon: BeachIcon, tone: 'brand' },
  sick: { icon: StethoscopeIcon, tone: 'warning' },
  other: { icon: CalendarBlock01Icon, tone: 'neutral' },
};

/** `kind` is null when the reader may not know it. */
export function getLeaveAppearance(kind: LeaveKind | null): Appearance {
  return APPEARANCES[kind ?? 'other'];
}
