import Coffee02Icon from '@hugeicons/core-free-icons/Coffee02Icon';
import PlayIcon from '@hugeicons/core-free-icons/PlayIcon';
import StopIcon from '@hugeicons/core-free-icons/StopIcon';

import type { IconSource } from '@/components/ui';
import type { Schema } from '@/lib/api';

export const EVENT_ICONS: Record<Schema<'ClockEventType'>, IconSource> = {
  in: PlayIcon,
  break_start: Coffee02Icon,
  break_end: PlayIcon,
  out: StopIcon,
};
