import Alert02Icon from '@hugeicons/core-free-icons/Alert02Icon';
import AlertCircleIcon from '@hugeicons/core-free-icons/AlertCircleIcon';
import CheckmarkCircle02Icon from '@hugeicons/core-free-icons/CheckmarkCircle02Icon';
import InformationCircleIcon from '@hugeicons/core-free-icons/InformationCircleIcon';

import type { Tone } from '@/constants/theme';

import type { IconSource } from './types';

/** The default icon of each tone, so that colour is never the only signal. */
export const toneIcons: Record<Tone, IconSource> = {
  brand: InformationCircleIcon,
  success: CheckmarkCircle02Icon,
  info: InformationCircleIcon,
  warning: Alert02Icon,
  danger: AlertCircleIcon,
  neutral: InformationCircleIcon,
};
