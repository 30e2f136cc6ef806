import Briefcase01Icon from '@hugeicons/core-free-icons/Briefcase01Icon';
import Clock01Icon from '@hugeicons/core-free-icons/Clock01Icon';
import UserGroupIcon from '@hugeicons/core-free-icons/UserGroupIcon';

import type { IconSource } from '@/components/ui';
import type { Tone } from '@/constants/theme';
import type { Schema } from '@/lib/api';

export const ROLE_APPEARANCES: Record<Schema<'Role'>, { icon: IconSource; tone: Tone }> = {
  employee: { icon: Clock01Icon, tone: 'success' },
  manager: { icon: Briefcase01Icon, tone: 'brand' },
  hr: { icon: UserGroupIcon, tone: 'info' },
};
