import Alert02Icon from '@hugeicons/core-free-icons/Alert02Icon';
import CheckmarkCircle02Icon from '@hugeicons/core-free-icons/CheckmarkCircle02Icon';
import CircleIcon from '@hugeicons/core-free-icons/CircleIcon';
import Progress03Icon from '@hugeicons/core-free-icons/Progress03Icon';

import type { IconSource } from '@/components/ui';
import type { Tone } from '@/constants/theme';
import type { TaskStatus } from '@/utils/tasks';

export const STATUS_APPEARANCES: Record<TaskStatus, { icon: IconSource; tone: Tone }> = {
  todo: { icon: CircleIcon, tone: 'neutral' },
  in_progress: { icon: Progress03Icon, tone: 'brand' },
  blocked: { icon: Alert02Icon, tone: 'danger' },
  done: { icon: CheckmarkCircle02Icon, tone: 'success' },
};
